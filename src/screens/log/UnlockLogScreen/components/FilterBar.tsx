import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home, UnlockEvent } from '@/api/types';
import { Avatar, Badge, Chip, ChipRow } from '@/components/ui';
import { METHOD_ICONS, RESULT_TONES } from '@/domain/eventText';
import { hasActiveFilters, type LogFilters } from '@/domain/logFilters';
import { useLogFilterOptions } from '@/hooks/useUnlockEvents';
import { spacing } from '@/theme';

import { DateFilter } from './DateFilter';
import { LockFilter } from './LockFilter';
import { MultiSelectFilter } from './MultiSelectFilter';

const METHODS = Object.keys(METHOD_ICONS) as UnlockEvent['method'][];
const RESULTS = [
  { value: 'success', icon: 'lock-open' },
  { value: 'denied', icon: 'close-circle' },
  { value: 'unconfirmed', icon: 'hourglass' },
] as const;

interface FilterBarProps {
  home: Home;
  filters: LogFilters;
  onChange: (changes: LogFilters) => void;
  onClear: () => void;
}

export function FilterBar({ home, filters, onChange, onClear }: FilterBarProps) {
  const { t } = useTranslation();
  const { locks = [], members = [] } = useLogFilterOptions(home).data ?? {};
  const isFiltered = hasActiveFilters(filters);

  return (
    <View style={{ paddingHorizontal: spacing.lg }}>
      {/* Wrapping keeps every active filter in view. */}
      <ChipRow wrap={isFiltered}>
        <LockFilter
          locks={locks}
          selectedId={filters.deviceId}
          onChange={(deviceId) => onChange({ deviceId })}
        />
        <MultiSelectFilter
          title={t('log.filters.method')}
          options={METHODS.map((value) => ({
            value,
            title: t(`events.methods.${value}`),
            icon: METHOD_ICONS[value],
          }))}
          selectedValues={filters.method}
          onChange={(method) => onChange({ method })}
        />
        <MultiSelectFilter
          title={t('log.filters.member')}
          options={members.map(({ userId, displayName, isFormer }) => ({
            value: userId,
            title: displayName,
            leading: <Avatar name={displayName} size={32} />,
            badge: isFormer && <Badge label={t('log.filters.formerMember')} />,
          }))}
          selectedValues={filters.actorUserId}
          onChange={(actorUserId) => onChange({ actorUserId })}
        />
        <DateFilter range={filters} timeZone={home.timeZone} onChange={onChange} />
        <MultiSelectFilter
          title={t('log.filters.result')}
          options={RESULTS.map(({ value, icon }) => ({
            value,
            icon,
            iconTone: RESULT_TONES[value],
            title: t(`events.results.${value}`),
          }))}
          selectedValues={filters.result}
          onChange={(result) => onChange({ result })}
        />
        {isFiltered && <Chip icon="close" label={t('log.filters.clear')} onPress={onClear} />}
      </ChipRow>
    </View>
  );
}
