import { createContext, use } from 'react';

import type { Billing } from './billing/types';
import type { RandomSource } from './random';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** The dependencies that an entry point or a test supplies. */
export interface Services {
  billing: Billing;
  keyValueStorage: KeyValueStorage;
  getCurrentTime: () => Date;
  random: RandomSource;
  createUuid: () => string;
  /** Returns the bundled asset for a path below `assets/media/`, or null when it is missing. */
  findMediaSource: (mediaPath: string) => number | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
