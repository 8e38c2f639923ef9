import AsyncStorage from '@react-native-async-storage/async-storage';
import { Problem } from '@rehal/domain';

const KEY_PREFIX = 'rehal/';

/** One JSON value kept on the device. A key for a user's own data holds that user's id. */
export function deviceSlot<T>(name: string) {
  const key = KEY_PREFIX + name;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as T | null,
    write: (value: T) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => Promise.reject(new Problem('device-full'))),
    clear: () => AsyncStorage.removeItem(key),
  };
}

/** The names of the non-empty slots that start with `namePrefix`. */
export async function listSlotNames(namePrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX + namePrefix)).map((key) => key.slice(KEY_PREFIX.length));
}
