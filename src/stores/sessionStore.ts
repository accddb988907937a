import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { User } from '@/api/types';

import { createPersistOptions } from './persistence';

interface SessionState {
  /** Persisted by the token store, never in AsyncStorage. */
  token: string | null;
  user: User | null;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ token: null, user: null }),
    createPersistOptions('session', ({ user }) => ({ user })),
  ),
);
