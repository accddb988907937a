import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, Chip } from '@/components/ui';
import { useIsOnline } from '@/stores/connectionStore';

/** Leaves room for a second chip beside a long name. */
const MAX_CHIP_WIDTH = 200;

interface FilterChipProps {
  title: string;
  /** Describes the selection of an active filter. */
  value?: string;
  /** The label of an inactive filter. Defaults to `title`. */
  placeholder?: string;
  onPress: () => void;
}

export function FilterChip({ title, value, placeholder = title, onPress }: FilterChipProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={{ maxWidth: MAX_CHIP_WIDTH }}>
      <Chip
        label={value ?? placeholder}
        accessibilityLabel={value ? t('log.filters.chipLabel', { filter: title, value }) : placeholder}
        selected={value !== undefined}
        disabled={!isOnline}
        trailingIcon="chevron-down"
        onPress={onPress}
      />
    </View>
  );
}

export function FilterSheetButtons({ onClear, onClose }: { onClear: () => void; onClose: () => void }) {
  const { t } = useTranslation();

  function handleClear(): void {
    onClear();
    onClose();
  }

  return (
    <ButtonRow>
      <Button variant="secondary" label={t('log.filters.clear')} onPress={handleClear} />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
}
