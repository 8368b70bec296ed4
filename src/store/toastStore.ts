import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

export interface ToastRequest {
  message: string;
  tone?: 'neutral' | 'error';
  /** Shows an undo button. */
  onUndo?: () => void;
  /** Runs when the toast times out without an undo. */
  onExpire?: () => void;
}

export interface Toast extends ToastRequest {
  id: number;
  timer: ReturnType<typeof setTimeout>;
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 0;

function removeToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function showToast(request: ToastRequest): void {
  const id = nextToastId++;
  const timer = setTimeout(() => {
    removeToast(id);
    request.onExpire?.();
  }, TOAST_DURATION_MS);
  useToastStore.setState(({ toasts }) => ({ toasts: [...toasts, { ...request, id, timer }] }));
}

export function undoToast(toast: Toast): void {
  clearTimeout(toast.timer);
  removeToast(toast.id);
  toast.onUndo?.();
}

/** Removes every toast without running its callbacks, which belong to the closing account. */
export function clearToasts(): void {
  useToastStore.getState().toasts.forEach((toast) => clearTimeout(toast.timer));
  useToastStore.setState({ toasts: [] });
}
