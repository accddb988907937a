import { useEffect, useEffectEvent } from 'react';

import type { PhoneMessage } from './types';

const listeners = new Set<(message: PhoneMessage) => void>();

export function publishSocketMessage(message: PhoneMessage): void {
  listeners.forEach((listener) => listener(message));
}

/** Calls `onMessage` for each socket message of `type` while the component is mounted. */
export function useSocketMessage<Type extends PhoneMessage['type']>(
  type: Type,
  onMessage: (message: PhoneMessage & { type: Type }) => void,
): void {
  const handleMessage = useEffectEvent((message: PhoneMessage) => {
    if (message.type === type) onMessage(message as PhoneMessage & { type: Type });
  });

  useEffect(() => {
    const listener = (message: PhoneMessage) => handleMessage(message);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
