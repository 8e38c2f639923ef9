import AsyncStorage from '@react-native-async-storage/async-storage';
import { Problem } from '@rehal/domain';

/** One JSON value kept on the device. A key for a user's own data holds that user's id. */
export function deviceSlot<T>(name: string) {
  const key = `rehal/${name}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as T | null,
    write: (value: T) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => Promise.reject(new Problem('device-full'))),
    clear: () => AsyncStorage.removeItem(key),
  };
}
