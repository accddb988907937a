import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';

interface PreferencesState {
  selectedHomeId: string | null;
  selectedLockId: string | null;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (): PreferencesState => ({ selectedHomeId: null, selectedLockId: null }),
    createPersistOptions('preferences', (state) => state),
  ),
);

export function selectHome(selectedHomeId: string): void {
  usePreferencesStore.setState({ selectedHomeId });
}

export function selectLock(selectedLockId: string): void {
  usePreferencesStore.setState({ selectedLockId });
}
