import { parseIntegerInput } from './digits';

it.each(['37', '٣٧', '۳۷', ' 37 ', '\u200F٣7'])('parses %j as 37', (input) => {
  expect(parseIntegerInput(input)).toBe(37);
});

it.each(['', 'abc', '3.7', '-3', '1e2', '3 7'])('rejects %j', (input) => {
  expect(parseIntegerInput(input)).toBeNull();
});
