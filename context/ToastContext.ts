import { createContext } from 'react';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((content: ToastContent) => void) | null>(null);
ToastContext.displayName = 'ToastContext';
