import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

const MOST_AT_ONCE = 2;
let lastId = 0;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function toast(
  message: string,
  options?: Pick<Toast, 'tone' | 'action'>,
): void {
  useToasts.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter(shown => shown.message !== message),
      { id: ++lastId, message, ...options },
    ].slice(-MOST_AT_ONCE),
  }));
}

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.filter(shown => shown.id !== id),
  }));
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const toastError = (error: unknown): void =>
  toast(messageOf(error), { tone: 'danger' });
