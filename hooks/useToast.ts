import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ToastContext, type ToastContent } from '@/context/ToastContext';

import { useRequiredContext } from './useRequiredContext';

/** Returns `showToast`, which shows a brief message and announces it to screen readers. */
export function useToast(): (content: ToastContent) => void {
  return useRequiredContext(ToastContext);
}

type UndoOperation = () => Promise<unknown>;

/** Returns `showUndoToast`, which reports a completed change and offers to undo it. */
export function useUndoToast(): (message: string, undoChange: UndoOperation) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate } = useMutation({ mutationFn: (undoChange: UndoOperation) => undoChange() });

  return (message, undoChange) =>
    showToast({ message, action: { label: t('actions.undo'), onPress: () => mutate(undoChange) } });
}
