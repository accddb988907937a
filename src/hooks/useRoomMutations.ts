import { useMutation, useMutationState } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import type { Room } from '@/api/types';
import { applyRoomMove, type RoomMove } from '@/domain/roomSections';

import { useRefreshSnapshot } from './useHomes';

const MOVE_MUTATION_ID = 'moveRoom';

/** Pass `handledErrors` from a form, which shows the error of the name under its field. */
export function useCreateRoom(homeId: string, handledErrors?: 'fields') {
  const api = useApi();
  return useMutation({
    meta: { handledErrors },
    mutationFn: (name: string) =>
      unwrapResponse(api.POST('/homes/{id}/rooms', { params: { path: { id: homeId } }, body: { name } })),
    onSuccess: useRefreshSnapshot(),
  });
}

export function useRenameRoom(roomId: string) {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'fields' },
    mutationFn: (name: string) =>
      unwrapResponse(api.PATCH('/rooms/{id}', { params: { path: { id: roomId } }, body: { name } })),
    onSuccess: useRefreshSnapshot(),
  });
}

export function useDeleteRoom(roomId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/rooms/{id}', { params: { path: { id: roomId } } })),
    onSuccess: useRefreshSnapshot(),
  });
}

/** Moves are sent one at a time. `orderedRooms` shows each at once, and rolls back one that fails. */
export function useRoomOrder(rooms: Room[]) {
  const api = useApi();
  const { mutate: moveRoom } = useMutation({
    mutationKey: [MOVE_MUTATION_ID],
    scope: { id: MOVE_MUTATION_ID },
    mutationFn: ({ roomId, sortOrder }: RoomMove) =>
      unwrapResponse(api.PATCH('/rooms/{id}', { params: { path: { id: roomId } }, body: { sortOrder } })),
    onSuccess: useRefreshSnapshot(),
  });
  const pendingMoves = useMutationState({
    filters: { mutationKey: [MOVE_MUTATION_ID], status: 'pending' },
    select: ({ state }) => state.variables as RoomMove,
  });
  return { orderedRooms: pendingMoves.reduce(applyRoomMove, rooms), moveRoom };
}
