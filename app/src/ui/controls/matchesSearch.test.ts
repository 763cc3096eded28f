import { expect, test } from 'vitest';
import { matchesSearch } from './matchesSearch';

test.each([
  ['', true],
  ['MOKOTOW', true],
  ['mokotów balet', true],
  ['balet wola', false],
  ['null', false],
])('the search "%s" matches the group Balet in Mokotów: %s', (search, expected) => {
  expect(matchesSearch(search, 'Balet', null, 'Mokotów')).toBe(expected);
});
