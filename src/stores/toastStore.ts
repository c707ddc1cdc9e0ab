import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  variant: 'success' | 'info' | 'error';
  message: string;
}

export interface ToastState {
  /** Oldest first. The first one is on screen. */
  toasts: readonly Toast[];
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toasts: [],
    showToast: (toast) =>
      setState(({ toasts }) => ({
        toasts: toasts.some(({ message }) => message === toast.message)
          ? toasts
          : [...toasts, toast],
      })),
    dismissToast: () => setState(({ toasts }) => ({ toasts: toasts.slice(1) })),
  }));
}
