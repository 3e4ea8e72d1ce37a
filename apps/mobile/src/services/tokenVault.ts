import * as SecureStore from 'expo-secure-store';

const KEY = 'cotiza.session';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  // Kept out of iOS's backups, so that a restored phone signs in for itself.
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
