import { create } from 'zustand';

export interface PaymentSelection {
  /** Only displayed. The server computes the amount from the charges. */
  amount: number;
  /** Defaults to every open charge. */
  chargeIds?: string[];
}

export const usePayDialogStore = create<{ selection: PaymentSelection | null }>(() => ({ selection: null }));

export function openPayDialog(selection: PaymentSelection): void {
  usePayDialogStore.setState({ selection });
}

export function closePayDialog(): void {
  usePayDialogStore.setState({ selection: null });
}
