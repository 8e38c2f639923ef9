import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

// Native modules that the Expo preset does not cover, each with its own library's mock where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'id' }] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
}));

const dialogLeftOpen = { open: () => new Promise(() => undefined), dismiss: () => Promise.resolve(true) };
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  NativeModules[`RNC${name}`] = dialogLeftOpen;

// Node's fetch parses outside Jest's sandbox, and Firestore does not recognise arrays from there.
Response.prototype.json = async function (this: Response) {
  return JSON.parse(await this.text());
};
