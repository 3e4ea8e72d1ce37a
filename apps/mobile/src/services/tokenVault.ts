import * as SecureStore from 'expo-secure-store';
import { storageArea } from './deviceStorage';

const KEY = 'cotiza.session';

export const tokenVault = {
  /** iOS's keychain outlives an uninstall, so a token with nothing else stored may be the last owner's. */
  async read() {
    if (await storageArea('cotiza/').isEmpty()) await tokenVault.clear();
    return SecureStore.getItemAsync(KEY);
  },
  // Kept out of iOS's backups, so that a restored phone signs in for itself.
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
