import { expect, test } from 'vitest';
import { dateCodec, timeCodec } from './textCodecs';

test.each(['11.05.2018', '11,5,2018', '11/05/2018', '11052018', '2018-05-11'])(
  '"%s" is 11 May 2018',
  (text) => {
    expect(dateCodec.parseText(text)).toBe('2018-05-11');
  },
);

test.each([
  ['17:30', '17:30'],
  ['17.30', '17:30'],
  ['1730', '17:30'],
  ['930', '09:30'],
  ['9', '09:00'],
])('"%s" is the time %s', (text, expected) => {
  expect(timeCodec.parseText(text)).toBe(expected);
});
