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

function removeToast(toast: Toast): void {
  clearTimeout(toast.timer);
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

function expireToast(toast: Toast): void {
  removeToast(toast);
  toast.onExpire?.();
}

export function showToast(request: ToastRequest): void {
  const id = nextToastId++;
  const toast: Toast = {
    ...request,
    id,
    timer: setTimeout(() => expireToast(toast), TOAST_DURATION_MS),
  };
  useToastStore.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
}

export function undoToast(toast: Toast): void {
  removeToast(toast);
  toast.onUndo?.();
}

/** Ends every toast early, as if it had timed out. */
export function expireToasts(): void {
  useToastStore.getState().toasts.forEach(expireToast);
}

/** Removes every toast without running its callbacks, which belong to the closing account. */
export function clearToasts(): void {
  useToastStore.getState().toasts.forEach(removeToast);
}
