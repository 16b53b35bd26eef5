import { expect, it, jest } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './tokenStore';

it('keeps a token until it is cleared', async () => {
  await tokenStore.write('secret');
  expect(await tokenStore.read()).toBe('secret');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

it('uses a key that the store accepts, and keeps the token on this phone', async () => {
  await tokenStore.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'secret',
    { keychainAccessible: 'this device only' },
  );
});

it('reads a token that cannot be decrypted as none', async () => {
  await tokenStore.write('secret');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await tokenStore.read()).toBeNull();
});
