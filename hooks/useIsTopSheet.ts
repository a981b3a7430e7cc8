import { useEffect, useId } from 'react';

import { SheetHostContext } from '@/context/SheetContext';

import { useRequiredContext } from './useRequiredContext';

/** Registers a sheet while it is mounted. Returns false while another sheet covers it. */
export function useIsTopSheet(): boolean {
  const { topSheetId, registerSheet } = useRequiredContext(SheetHostContext);
  const sheetId = useId();

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  return topSheetId === sheetId;
}
