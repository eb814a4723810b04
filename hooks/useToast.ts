import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  kind: 'success' | 'error';
}

type ShowToast = (content: ToastContent | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast and announces it, or removes it when given null. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
