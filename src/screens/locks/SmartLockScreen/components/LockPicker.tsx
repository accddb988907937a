import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import type { Device } from '@/api/types';
import { Chip, ChipRow } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { selectLock } from '@/stores/preferencesStore';

/** Leaves the end of the previous chip visible. */
const SCROLL_MARGIN = 48;

/** Keeps the selected chip in view, because nothing else names the lock that the dial opens. */
export function LockPicker({ locks, selectedLockId }: { locks: Device[]; selectedLockId: string }) {
  const { t } = useTranslation();

  const rowRef = useRef<ScrollView>(null);
  const [offsetsByLockId, setOffsetsByLockId] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByLockId[selectedLockId] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN), animated: false });
  }, [selectedOffset]);

  function storeOffset(lockId: string, offset: number): void {
    setOffsetsByLockId((offsets) => ({ ...offsets, [lockId]: offset }));
  }

  return (
    <ChipRow ref={rowRef}>
      {locks.map((lock) => {
        const status = getLockStatus(lock);
        return (
          <View key={lock.id} onLayout={({ nativeEvent }) => storeOffset(lock.id, nativeEvent.layout.x)}>
            <Chip
              role="radio"
              label={lock.name}
              accessibilityLabel={`${lock.name}, ${t(`lock.statuses.${status}`)}`}
              icon={LOCK_APPEARANCES[status].icon}
              iconTone={LOCK_APPEARANCES[status].tone}
              selected={lock.id === selectedLockId}
              onPress={() => selectLock(lock.id)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}
