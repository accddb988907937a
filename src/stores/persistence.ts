import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** A change to a persisted shape needs a new `version` and a `migrate` function. */
export function createPersistOptions<State, Persisted>(
  name: string,
  partialize: (state: State) => Persisted,
): PersistOptions<State, Persisted> {
  return {
    name: `porchlight.${name}`,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize,
  };
}
