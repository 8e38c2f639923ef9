import { getRandomValues } from 'expo-crypto';

/** Made on the phone, so that sending a record twice stores it once. It holds no `_`, which joins ids. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
