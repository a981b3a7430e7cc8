import { estimateSpeed, getRangeLength } from './rangeSizing';

it.each([
  [1000, 64 * 1024],
  [250_000, 500_000],
  [50_000_000, 1.75 * 1024 * 1024],
])('at %d bytes per second, requests %d bytes', (bytesPerSecond, expectedLength) => {
  expect(getRangeLength(bytesPerSecond)).toBe(expectedLength);
});

it('takes the speed of the first range as it is', () => {
  expect(estimateSpeed(null, 1000, 500)).toBe(2000);
});

it('moves only part of the way to the speed of a later range', () => {
  expect(estimateSpeed(1000, 2000, 1000)).toBe(1400);
});
