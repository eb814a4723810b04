import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  kind: 'success' | 'error';
}

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast and announces it. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
