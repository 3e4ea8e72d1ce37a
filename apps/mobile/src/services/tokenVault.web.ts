import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'cotiza.session';

/** A browser has no secure store. */
export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
