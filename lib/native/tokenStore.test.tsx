import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a written token is read back', async () => {
  await tokenStore.writeToken('token');
  expect(await tokenStore.readToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await tokenStore.writeToken('token');
  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test('the token stays on this device', async () => {
  await tokenStore.writeToken('token');
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall![2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
