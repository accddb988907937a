import { useTranslation } from 'react-i18next';

import { Chip, FieldMessage, Row, Stack, Text } from '@/components/ui';
import type { MethodList } from '@/domain/unlockMethods';
import { useCurrentUser } from '@/hooks/useSession';
import { spacing } from '@/theme';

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
      <Row wrap role="radiogroup" aria-label={t('methods.form.holder')} style={{ columnGap: spacing.sm }}>
        {options.map(({ userId, displayName }) => (
          <Chip
            key={userId}
            role="radio"
            label={userId === user.id ? t('methods.form.you', { name: displayName }) : displayName}
            selected={userId === value}
            onPress={() => onChange(userId)}
          />
        ))}
      </Row>
      <FieldMessage
        error={error}
        hint={t(value === null ? 'methods.form.noHolderHint' : 'methods.form.holderHint')}
      />
    </Stack>
  );
}
