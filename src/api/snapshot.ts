import { replaceEqualDeep } from '@tanstack/react-query';

import { beginSnapshot } from '@/stores/homeStore';
import { useSessionStore } from '@/stores/sessionStore';

import { type ApiClient, unwrapResponse } from './client';
import { ApiError } from './errors';
import type { Home } from './types';

/** Returns null for a home that the user lost after it was listed. */
async function fetchHomeContents(api: ApiClient, home: Home) {
  const params = { path: { id: home.id } };
  try {
    const [rooms, devices] = await Promise.all([
      unwrapResponse(api.GET('/homes/{id}/rooms', { params })),
      unwrapResponse(api.GET('/homes/{id}/devices', { params })),
    ]);
    return { home, rooms: rooms.items, devices: devices.items };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

/** Fetches the user and all of their homes, rooms and devices into the stores. */
export async function refreshSnapshot(api: ApiClient): Promise<void> {
  const commitSnapshot = beginSnapshot();
  const initialUser = useSessionStore.getState().user;
  const [user, homes] = await Promise.all([
    unwrapResponse(api.GET('/me')),
    unwrapResponse(api.GET('/homes')),
  ]);
  const results = await Promise.all(homes.items.map((home) => fetchHomeContents(api, home)));
  const contents = results.filter((result) => result !== null);

  const isCommitted = commitSnapshot({
    homes: contents.map(({ home }) => home),
    rooms: contents.flatMap(({ rooms }) => rooms),
    devices: contents.flatMap(({ devices }) => devices),
  });
  // A name that was saved during the fetch is newer than the fetched one.
  if (isCommitted && useSessionStore.getState().user === initialUser)
    useSessionStore.setState({ user: replaceEqualDeep(initialUser, user) });
}
