import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from './useRequiredContext';
import { useStores } from './useStores';

export const SheetIdContext = createContext<number | null>(null);

/** Returns the id of the sheet containing the calling component. */
export function useSheetId(): number {
  return useRequiredContext(SheetIdContext, 'SheetIdContext');
}

/**
 * Returns `openSheet(element)`, which renders a `Sheet` above the navigator. The props of `element`
 * are fixed when it opens, so a sheet reads changing data from the stores.
 */
export function useOpenSheet() {
  return useStores().sheets.openSheet;
}

/** Returns a function that closes the sheet containing the calling component. */
export function useCloseSheet() {
  const id = useSheetId();
  const { closeSheet } = useStores().sheets;
  return () => closeSheet(id);
}

export function useTopSheetId(): number | null {
  return useStore(
    useStores().sheets,
    ({ stack }) => stack.findLast((sheet) => sheet.isOpen)?.id ?? null,
  );
}
