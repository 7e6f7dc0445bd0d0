import { screen } from '@testing-library/react-native';
import { press } from './actions';
import { renderApp } from './renderApp';

/** Renders the app and opens the Records tab whose route is `tabName`. */
export async function openRecords(tabName, options = {}) {
  const app = await renderApp(options);
  await press('home-tile-records', `tab-${tabName}`);
  return app;
}

/** Asserts that the rows with `testId` match `patterns`, in order. */
export function expectRows(testId, patterns) {
  const rows = screen.queryAllByTestId(testId);
  expect(rows).toHaveLength(patterns.length);
  patterns.forEach((pattern, index) => expect(rows[index]).toHaveTextContent(pattern));
}
