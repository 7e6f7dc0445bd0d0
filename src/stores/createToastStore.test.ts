import { createToastStore } from './createToastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hides a toast after 4 seconds', () => {
  const store = createToastStore();
  store.showToast({ message: 'Saved' });

  jest.advanceTimersByTime(4000);

  expect(store.getState().toast).toBeNull();
});

test('keeps a toast with Undo past 4 seconds', () => {
  const store = createToastStore();
  store.showToast({ message: 'Deleted', onUndo: jest.fn() });

  jest.advanceTimersByTime(7999);

  expect(store.getState().toast.message).toBe('Deleted');
});

test('restarts the timeout for a new toast', () => {
  const store = createToastStore();
  store.showToast({ message: 'First' });
  jest.advanceTimersByTime(3000);

  store.showToast({ message: 'Second' });
  jest.advanceTimersByTime(3000);

  expect(store.getState().toast.message).toBe('Second');
});
