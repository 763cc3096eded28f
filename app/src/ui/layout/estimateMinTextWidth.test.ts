import { expect, test } from 'vitest';
import { estimateMinTextWidth } from './estimateMinTextWidth';

test.each(['Iga Wojciechowska', 'Sikora-Wojciechowska', 'Iga\nWojciechowska'])(
  '%j needs only the width of its longest word',
  (text) => {
    expect(estimateMinTextWidth(text, 16)).toBe(estimateMinTextWidth('Wojciechowska', 16));
  },
);

test('words joined by a no-break space count as one', () => {
  expect(estimateMinTextWidth('10\u00a0sty', 16)).toBeGreaterThan(estimateMinTextWidth('10 sty', 16));
});
