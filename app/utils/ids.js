import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

// crypto.randomUUID is missing on plain http; getRandomValues is not.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
