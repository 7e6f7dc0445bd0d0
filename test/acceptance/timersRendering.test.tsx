import * as screenModule from '../../src/components/common/Screen';
import { Text } from '../../src/components/common/Text';
import { advanceTime, press } from '../actions';
import { openTimer, tapButtons } from '../timers';

const renderScreen = jest.spyOn(screenModule, 'Screen');
// The `type` of a memoized component is its render function.
const renderText = jest.spyOn(Text, 'type');

function listRenderedTexts() {
  return renderText.mock.calls.map(([props]) => props.children);
}

test('a stopwatch tick re-renders only the digits of the total and the lap', async () => {
  await openTimer('Stopwatch');
  await tapButtons('lane-1-main');
  await advanceTime(5000);
  await tapButtons('lane-1-main');
  await advanceTime(1000);
  renderText.mockClear();

  await advanceTime(1000);

  expect(listRenderedTexts()).toEqual(['0:07.00', '0:02.00']);
});

test('a countdown tick updates the digits without re-rendering the screen', async () => {
  await openTimer('RepeatTimer');
  await press('repeat-start', 'run-skip');
  renderScreen.mockClear();

  await advanceTime(1000);

  expect(listRenderedTexts()).toContain('0:59');
  expect(renderScreen).not.toHaveBeenCalled();
});
