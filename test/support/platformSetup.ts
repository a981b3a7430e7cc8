import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fakes/bottomSheet'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// Screen tests talk to the fault server over real HTTP.
Object.assign(globalThis, globalThis.nodeGlobals);

// React Query's five-minute cache timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Real HTTP and SQLite update the screen at any time, so tests wait with `findBy` instead of wrapping updates in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
