import { createStore } from 'zustand/vanilla';

const TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 8000;

export type Toast = { message: string; isError?: boolean; onUndo?: () => void };

export function createToastStore() {
  const { setState, ...store } = createStore(() => ({ toast: null as Toast | null }));
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function hideToast() {
    clearTimeout(timeout);
    setState({ toast: null });
  }

  function showToast(toast: Toast) {
    clearTimeout(timeout);
    timeout = setTimeout(hideToast, toast.onUndo ? UNDO_TIMEOUT_MS : TIMEOUT_MS);
    setState({ toast });
  }

  return { ...store, showToast, hideToast };
}
