import { createContext } from 'react';

/** Counts a sheet as open until the returned function is called. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);
SheetHostContext.displayName = 'SheetHostContext';

/** True inside a sheet, whose text fields have to report their focus to it. */
export const IsInSheetContext = createContext(false);
