import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type ToastContent = { text: string } | { error: unknown };

interface OverlayState {
  /** The mounted hosts. The last one is in the topmost dialog and renders the overlays. */
  hostIds: string[];
  toast: ToastContent | null;
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ hostIds: [], toast: null, confirmation: null }));

export function showToast(text: string): void {
  useOverlayStore.setState({ toast: { text } });
}

export function showErrorToast(error: unknown): void {
  useOverlayStore.setState({ toast: { error } });
}

export function declineConfirmation(): void {
  useOverlayStore.getState().confirmation?.resolve(false);
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  declineConfirmation();
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useOverlayStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}
