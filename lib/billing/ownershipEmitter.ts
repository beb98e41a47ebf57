import type { Billing, Ownership } from './types';

export interface OwnershipEmitter {
  emitOwnership: (ownership: Ownership) => void;
  subscribeToOwnership: Billing['subscribeToOwnership'];
}

export function createOwnershipEmitter(): OwnershipEmitter {
  const listeners = new Set<(ownership: Ownership) => void>();

  return {
    emitOwnership(ownership) {
      listeners.forEach((listener) => listener(ownership));
    },
    subscribeToOwnership(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
