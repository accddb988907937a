import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Chip, ChipRow } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { selectLock } from '@/stores/preferencesStore';

export function LockPicker({ locks, selectedLockId }: { locks: Device[]; selectedLockId: string }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {locks.map((lock) => {
        const status = getLockStatus(lock);
        return (
          <Chip
            key={lock.id}
            role="radio"
            label={lock.name}
            accessibilityLabel={`${lock.name}, ${t(`lock.statuses.${status}`)}`}
            icon={LOCK_APPEARANCES[status].icon}
            iconTone={LOCK_APPEARANCES[status].tone}
            selected={lock.id === selectedLockId}
            onPress={() => selectLock(lock.id)}
          />
        );
      })}
    </ChipRow>
  );
}
