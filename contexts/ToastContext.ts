import { createContext, use } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<((toast: Toast) => void) | undefined>(undefined);

/** Shows a short message, and has a screen reader say it. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast needs a ToastHost above it');
  return showToast;
}
