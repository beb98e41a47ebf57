import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services';

// With a context, a removed media file is a lookup miss and not a build error.
const mediaContext = require.context('./assets/media', true, /\.(webp|mp4)$/);
const mediaKeys = new Set(mediaContext.keys());

function findMediaSource(mediaPath: string): number | null {
  const key = `./${mediaPath}`;
  return mediaKeys.has(key) ? mediaContext<number>(key) : null;
}

/** The services that both entry points start from. */
export const deviceServices: Omit<Services, 'billing'> = {
  keyValueStorage: AsyncStorage,
  getCurrentTime: () => new Date(),
  random: Math.random,
  createUuid: randomUUID,
  findMediaSource,
};
