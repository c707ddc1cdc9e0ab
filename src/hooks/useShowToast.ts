import type { ToastState } from '../stores/toastStore';
import { useAppStore } from './useAppStore';

export function useShowToast(): ToastState['showToast'] {
  return useAppStore('toasts', ({ showToast }) => showToast);
}
