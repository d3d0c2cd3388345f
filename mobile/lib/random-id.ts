import { getRandomBytes } from 'expo-crypto';

/** Not `randomUUID`, which a browser withholds from a page opened by its address on the local network. */
export function randomId(): string {
  return getRandomBytes(16).join('-');
}
