import * as SecureStore from 'expo-secure-store';

const KEY = 'cotiza.session';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token: string) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
