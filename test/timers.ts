import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, performAction, press } from './actions';
import { renderApp } from './renderApp';

/** Renders the app and opens the timer whose route is `tabName`. */
export async function openTimer(tabName, options = {}) {
  const app = await renderApp(options);
  await press('home-tile-timers', `tab-${tabName}`);
  return app;
}

/** Taps each of the stopwatch's buttons, which respond to a gesture and not to a press. */
export async function tapButtons(...testIds) {
  for (const testId of testIds) {
    await performAction(() => fireGestureHandler(getByGestureTestId(testId)));
  }
}

/** Delivers a touch that landed `latencyMs` ago. */
export async function touchPad(testId, latencyMs = 0) {
  const nativeEvent = { timestamp: performance.now() - latencyMs };
  fireEvent(screen.getByTestId(testId), 'responderStart', { nativeEvent });
  await advanceTime(0);
}

/** While the phone is locked, the wall clock advances and the monotonic clock does not. */
export async function lockPhone(app, durationMs) {
  await app.setAppState('background');
  app.services.clock.shiftWallTime(durationMs);
  await app.setAppState('active');
}
