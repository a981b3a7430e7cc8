import { createContext } from 'react';

/** Counts a sheet as open until the returned function is called. */
export const SheetHostContext = createContext<(() => () => void) | null>(null);
SheetHostContext.displayName = 'SheetHostContext';

export interface SheetBaseProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The enclosing sheet, or `null` outside one. */
export const SheetContext = createContext<SheetBaseProps | null>(null);
SheetContext.displayName = 'SheetContext';
