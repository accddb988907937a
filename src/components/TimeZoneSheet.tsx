import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinDetails } from '@/domain/text';
import { formatInstant } from '@/domain/time';
import { formatUtcOffset, getPhoneTimeZone, getTimeZoneCity } from '@/domain/timeZones';
import { searchTimeZones, type TimeZoneOption } from '@/domain/timeZoneSearch';
import { useNow } from '@/hooks/useNow';
import type { SheetControlProps } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import { Intro, OptionRow, Stack, Text, TextField } from './ui';
import { SheetModal } from './ui/SheetModal';

interface TimeZoneListProps {
  value: string;
  onSelect: (timeZone: string) => void;
}

/** Closes itself after a selection. */
export function TimeZoneSheet({ value, onSelect, ...sheetProps }: TimeZoneListProps & SheetControlProps) {
  function handleSelect(timeZone: string): void {
    onSelect(timeZone);
    sheetProps.onClose();
  }

  return (
    <SheetModal {...sheetProps} fullHeight>
      <TimeZoneList value={value} onSelect={handleSelect} />
    </SheetModal>
  );
}

function TimeZoneList({ value, onSelect }: TimeZoneListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchTimeZones(query, [value, getPhoneTimeZone()]), [query, value]);

  return (
    <Stack fill role="dialog" aria-modal aria-label={t('common.timeZone.label')}>
      <Stack gap="md" style={{ paddingHorizontal: spacing.xl, paddingVertical: spacing.sm }}>
        <Intro compact title={t('common.timeZone.label')} />
        <TextField
          label={t('common.timeZone.search')}
          icon="search"
          placeholder={t('homeSettings.timeZonePlaceholder')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
        {options.length === 0 && <Text variant="secondary">{t('common.timeZone.noMatches')}</Text>}
      </Stack>
      <BottomSheetFlatList<TimeZoneOption>
        data={options}
        keyExtractor={({ timeZone }: TimeZoneOption) => timeZone}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: insets.bottom }}
        renderItem={({ item: { timeZone, name, country } }: { item: TimeZoneOption }) => (
          <OptionRow
            title={name}
            subtitle={joinDetails(
              country,
              name === getTimeZoneCity(timeZone)
                ? formatUtcOffset(timeZone, now)
                : t('common.timeZone.cityTime', { city: getTimeZoneCity(timeZone) }),
              formatInstant(now, timeZone, 'time'),
            )}

            selected={timeZone === value}
            onPress={() => onSelect(timeZone)}
          />
        )}
      />
    </Stack>
  );
}
