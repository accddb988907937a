import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/calendar/Calendar';
import { Chip, ChipGroup, Sheet } from '@/components/ui';
import { type DateRange, formatDateRange, listDatePresets, selectRangeDate } from '@/domain/logFilters';
import { useToday } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import { FilterChip, FilterSheetButtons } from './FilterControls';

interface DateFilterProps {
  range: Partial<DateRange>;
  timeZone: string;
  onChange: (range: Partial<DateRange>) => void;
}

export function DateFilter({ range: { startDate, endDate }, timeZone, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const today = useToday(timeZone);
  const rangeText = startDate && endDate && formatDateRange({ startDate, endDate }, today);
  const rangeHint = startDate === endDate ? t('log.filters.pickLastDay', { date: rangeText }) : rangeText;

  function selectPreset(preset: DateRange): void {
    onChange(preset);
    sheet.close();
  }

  return (
    <>
      <FilterChip title={t('log.filters.dates')} value={rangeText} onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={t('log.filters.dates')}
        message={rangeText ? rangeHint : t('log.filters.pickFirstDay')}
      >
        {/* The margin fits the four presets on one line of a 360-point screen. */}
        <ChipGroup justify="center" style={{ marginHorizontal: -spacing.sm }}>
          {listDatePresets(today).map((preset) => {
            const label = formatDateRange(preset, today);
            return (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={label === rangeText}
                onPress={() => selectPreset(preset)}
              />
            );
          })}
        </ChipGroup>
        <Calendar
          today={today}
          maxDate={today}
          startDate={startDate}
          endDate={endDate}
          onSelectDate={(date) => onChange(selectRangeDate({ startDate, endDate }, date))}
        />
        <FilterSheetButtons
          onClear={() => onChange({ startDate: undefined, endDate: undefined })}
          onClose={sheet.close}
        />
      </Sheet>
    </>
  );
}
