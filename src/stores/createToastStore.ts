import { createStore } from 'zustand/vanilla';

export type Toast = { message: string; isError?: boolean; onUndo?: () => void };

export function createToastStore() {
  const { setState, ...store } = createStore(() => ({ toast: null as Toast | null }));
  return {
    ...store,
    showToast: (toast: Toast) => setState({ toast }),
    hideToast: () => setState({ toast: null }),
  };
}
