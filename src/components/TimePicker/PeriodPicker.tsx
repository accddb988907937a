import { useTranslation } from 'react-i18next';

import { Chip, Stack } from '@/components/ui';

interface PeriodPickerProps {
  isPm: boolean;
  onChange: (isPm: boolean) => void;
}

export function PeriodPicker({ isPm, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  return (
    <Stack role="radiogroup" aria-label={t('timers.picker.period')}>
      <Chip role="radio" label={t('timers.picker.am')} selected={!isPm} onPress={() => onChange(false)} />
      <Chip role="radio" label={t('timers.picker.pm')} selected={isPm} onPress={() => onChange(true)} />
    </Stack>
  );
}
