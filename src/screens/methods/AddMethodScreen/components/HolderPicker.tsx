import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FieldMessage, Stack, Text } from '@/components/ui';
import type { MethodList } from '@/domain/unlockMethods';
import { useCurrentUser } from '@/hooks/useSession';

interface HolderPickerProps {
  holders: MethodList['holders'];
  value: string | null;
  error?: string;
  onChange: (holderUserId: string | null) => void;
}

export function HolderPicker({ holders, value, error, onChange }: HolderPickerProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const options = [...holders, { userId: null, displayName: t('methods.form.someoneElse') }];

  return (
    <Stack gap="xxs">
      <Text variant="label">{t('methods.form.holder')}</Text>
      <ChipGroup role="radiogroup" aria-label={t('methods.form.holder')}>
        {options.map(({ userId, displayName }) => (
          <Chip
            key={userId}
            role="radio"
            label={userId === user.id ? t('members.you', { name: displayName }) : displayName}
            selected={userId === value}
            onPress={() => onChange(userId)}
          />
        ))}
      </ChipGroup>
      <FieldMessage
        error={error}
        hint={t(value === null ? 'methods.form.noHolderHint' : 'methods.form.holderHint')}
      />
    </Stack>
  );
}
