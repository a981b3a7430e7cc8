import { getRandomBytes } from './randomBytes';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

it("takes every byte from the system's secure generator", () => {
  expect([...getRandomBytes(3)]).toEqual([7, 7, 7]);
});
