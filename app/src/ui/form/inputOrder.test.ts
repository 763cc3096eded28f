import type { TextInput } from 'react-native';
import { expect, test } from 'vitest';
import { createInputOrder, findNextInput, registerInput } from './inputOrder';

/** Registers one input for each of `positions`, in that order. An input's id is its position. */
function registerInputs(positions: number[]) {
  const order = createInputOrder();
  const unregisterFunctions = positions.map((position) => {
    const input = {
      position,
      compareDocumentPosition: (other: { position: number }) => (other.position > position ? 4 : 2),
    };
    return registerInput(order, { inputId: String(position), input: input as unknown as TextInput });
  });
  return { order, unregisterFunctions };
}

test('an input that mounts between two others comes between them', () => {
  const { order } = registerInputs([0, 2, 1]);

  expect(findNextInput(order.getState(), '0')).toMatchObject({ position: 1 });
});

test('an unmounted input is skipped', () => {
  const { order, unregisterFunctions } = registerInputs([0, 1, 2]);

  unregisterFunctions[1]!();

  expect(findNextInput(order.getState(), '0')).toMatchObject({ position: 2 });
});
