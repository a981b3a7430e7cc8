import { createContext } from 'react';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Keeps the toast until its action is pressed or another one replaces it. */
  isPersistent?: boolean;
}

export const ToastContext = createContext<((content: ToastContent) => void) | null>(null);
ToastContext.displayName = 'ToastContext';
