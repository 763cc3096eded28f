import type { TextInput } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

const DOCUMENT_POSITION_FOLLOWING = 4;

interface InputEntry {
  inputId: string;
  input: TextInput;
}

/** The mounted text inputs of a form, in the order in which they are displayed. */
export type InputOrder = StoreApi<InputEntry[]>;

export function createInputOrder(): InputOrder {
  return createStore<InputEntry[]>(() => []);
}

/** Inserts `entry` by position, since a field can mount above others. Returns the function that removes it. */
export function registerInput(order: InputOrder, entry: InputEntry): () => void {
  const entries = order.getState();
  const followingEntries = entries.filter(
    ({ input }) => entry.input.compareDocumentPosition(input) & DOCUMENT_POSITION_FOLLOWING,
  );
  const precedingEntries = entries.filter((other) => !followingEntries.includes(other));
  order.setState([...precedingEntries, entry, ...followingEntries], true);
  return () => order.setState((currentEntries) => currentEntries.filter((other) => other !== entry), true);
}

export function findNextInput(entries: InputEntry[], inputId: string): TextInput | undefined {
  const index = entries.findIndex((entry) => entry.inputId === inputId);
  return index === -1 ? undefined : entries[index + 1]?.input;
}
