import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Wraps a request that creates a resource. A body keeps its `requestId` until a request succeeds, so a retry
 * after a lost reply returns the resource that the first request created.
 */
export function useIdempotentRequest<Body extends { requestId?: string | null }, Result>(
  sendRequest: (body: Body) => Promise<Result>,
): (body: Body) => Promise<Result> {
  const requestIdsRef = useRef(new Map<string, string>());

  return async (body) => {
    const bodyHash = hashKey([body]);
    const requestId = requestIdsRef.current.get(bodyHash) ?? randomUUID();
    requestIdsRef.current.set(bodyHash, requestId);
    const result = await sendRequest({ ...body, requestId });
    requestIdsRef.current.delete(bodyHash);
    return result;
  };
}
