import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { CloudStorage } from 'react-native-cloud-storage';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createCloudAccount } from './cloudAccount';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native-cloud-storage', () => ({ CloudStorage: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

/** The keychain holds items with and without `cloudSync` apart, and resolves with `false` for a missing one. */
function mockICloud({ accountSecrets, checkAvailability, listeners }) {
  const deviceSecrets = new Map();
  const selectSecrets = ({ cloudSync }) => (cloudSync ? accountSecrets : deviceSecrets);
  getGenericPassword.mockImplementation(async (options) => {
    const password = selectSecrets(options).get(options.service);
    return password !== undefined && { password };
  });
  setGenericPassword.mockImplementation(async (_username, password, options) => {
    selectSecrets(options).set(options.service, password);
  });
  CloudStorage.mockImplementation(() => ({
    isCloudAvailable: checkAvailability,
    subscribeToCloudAvailability: (listener) => listeners.add(listener),
    unsubscribeFromCloudAvailability: (listener) => listeners.delete(listener),
  }));
}

function mockBlockStore({ accountSecrets, checkAvailability }) {
  requireNativeModule.mockReturnValue({
    isAvailableAsync: checkAvailability,
    readSecretAsync: async (name) => accountSecrets.get(name) ?? null,
    writeSecretAsync: async (name, secret) => void accountSecrets.set(name, secret),
  });
}

let system;

beforeEach(() => {
  system = { accountSecrets: new Map(), checkAvailability: jest.fn(), listeners: new Set() };
  Platform.select({ ios: mockICloud, android: mockBlockStore })(system);
});

it.each([true, false])('reports the availability %s', async (isAvailable) => {
  system.checkAvailability.mockResolvedValue(isAvailable);

  expect(await createCloudAccount().isAvailable()).toBe(isAvailable);
});

it('reads null before a secret is written', async () => {
  expect(await createCloudAccount().readSecret()).toBeNull();
});

it('keeps the secret in the account', async () => {
  await createCloudAccount().writeSecret('secret');

  expect([...system.accountSecrets.values()]).toEqual(['secret']);
  expect(await createCloudAccount().readSecret()).toBe('secret');
});

it('rejects a failed read instead of reporting no secret', async () => {
  system.accountSecrets.get = () => {
    throw new Error('The store is locked');
  };

  await expect(createCloudAccount().readSecret()).rejects.toThrow('The store is locked');
});

it('listens for account changes on iOS until it is unsubscribed', () => {
  const unsubscribe = createCloudAccount().subscribe(jest.fn());
  expect(system.listeners.size).toBe(Platform.select({ ios: 1, android: 0 }));

  unsubscribe();

  expect(system.listeners.size).toBe(0);
});
