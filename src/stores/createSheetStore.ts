import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';

/** A closed sheet stays in the stack until its exit animation ends. */
type StackedSheet = { id: number; element: ReactElement; isOpen: boolean };

export function createSheetStore() {
  const { setState, ...store } = createStore(() => ({ stack: [] as StackedSheet[] }));
  let nextId = 0;

  return {
    ...store,
    openSheet(element: ReactElement) {
      const sheet = { id: nextId++, element, isOpen: true };
      setState(({ stack }) => ({ stack: [...stack, sheet] }));
    },
    closeSheet(id: number) {
      setState(({ stack }) => ({
        stack: stack.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
      }));
    },
    removeSheet(id: number) {
      setState(({ stack }) => ({ stack: stack.filter((sheet) => sheet.id !== id) }));
    },
    removeAllSheets() {
      setState({ stack: [] });
    },
  };
}
