import type { SliceContext } from './SliceContext';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export interface ToastSlice {
  toast: Toast | null;
  showToast: (kind: Toast['kind'], message: string) => void;
  hideToast: () => void;
}

export function createToastSlice({ set }: SliceContext): ToastSlice {
  return {
    toast: null,
    showToast: (kind, message) => set({ toast: { kind, message } }),
    hideToast: () => set({ toast: null }),
  };
}
