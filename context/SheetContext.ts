import { createContext } from 'react';

interface SheetHost {
  topSheetId: string | undefined;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet: (sheetId: string) => () => void;
}

export const SheetHostContext = createContext<SheetHost | null>(null);
SheetHostContext.displayName = 'SheetHostContext';

export interface SheetBaseProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The enclosing sheet, or `null` outside one. */
export const SheetContext = createContext<SheetBaseProps | null>(null);
SheetContext.displayName = 'SheetContext';
