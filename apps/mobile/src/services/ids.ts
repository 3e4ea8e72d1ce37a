import { getRandomValues } from 'expo-crypto';

/** For idempotency keys and added rows. A browser has no `randomUUID` on plain http. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
