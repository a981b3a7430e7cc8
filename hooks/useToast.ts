import { ToastContext, type ToastContent } from '@/context/ToastContext';

import { useRequiredContext } from './useRequiredContext';

/** Returns `showToast`, which shows a brief message and announces it to screen readers. */
export function useToast(): (content: ToastContent) => void {
  return useRequiredContext(ToastContext);
}
