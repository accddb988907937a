import { useTranslation } from 'react-i18next';

import type { LogLock } from '@/api/types';
import { Badge, ListGroup, OptionRow, Sheet } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';
import { useHomeStore } from '@/stores/homeStore';

import { FilterChip } from './FilterControls';

interface LockFilterProps {
  locks: LogLock[];
  selectedId?: string;
  onChange: (lockId: string | undefined) => void;
}

export function LockFilter({ locks, selectedId, onChange }: LockFilterProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  // The snapshot has the name before the filter options have loaded, unless the lock was removed.
  const boundLockName = useHomeStore((state) => selectedId && state.devicesById[selectedId]?.name);
  const selectedName = boundLockName ?? locks.find(({ id }) => id === selectedId)?.name;

  function handleSelect(lockId: string | undefined): void {
    onChange(lockId);
    sheet.close();
  }

  return (
    <>
      <FilterChip
        title={t('log.filters.lock')}
        placeholder={t('log.filters.allLocks')}
        value={selectedName}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('log.filters.lock')}>
        <ListGroup>
          <OptionRow
            icon="home"
            title={t('log.filters.allLocks')}
            selected={selectedId === undefined}
            onPress={() => handleSelect(undefined)}
          />
          {locks.map(({ id, name, removedAt }) => (
            <OptionRow
              key={id}
              icon="lock-closed"
              iconTone={removedAt ? 'neutral' : 'accent'}
              title={name}
              badge={removedAt !== null && <Badge label={t('log.filters.removedLock')} />}
              selected={id === selectedId}
              onPress={() => handleSelect(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
