import AsyncStorage from '@react-native-async-storage/async-storage';

/** One corner of the phone's storage. Entries are apart, since Android cannot read one above 2 MB. */
export function storageArea(prefix: string) {
  const ownKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    setItem: (key: string, value: string) =>
      AsyncStorage.setItem(prefix + key, value),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
    isEmpty: async () => (await ownKeys()).length === 0,
    async entries() {
      const entries = await AsyncStorage.multiGet(await ownKeys());
      return entries.flatMap(([key, value]): [string, string][] =>
        value === null ? [] : [[key.slice(prefix.length), value]],
      );
    },
    async clear() {
      const keys = await ownKeys();
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
