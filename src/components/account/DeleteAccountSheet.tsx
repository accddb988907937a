import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, Icon, Row, Stack, Text } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useSession';
import type { SheetControlProps } from '@/hooks/useSheet';

const EFFECTS = [
  { name: 'homes', icon: 'home-outline' },
  { name: 'methods', icon: 'finger-print' },
  { name: 'email', icon: 'mail-outline' },
  { name: 'log', icon: 'time-outline' },
] as const;

export function DeleteAccountSheet(props: SheetControlProps) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();

  return (
    <ConfirmSheet
      {...props}
      icon="trash-outline"
      title={t('me.deleteAccount.title')}
      message={t('me.deleteAccount.message')}
      confirmLabel={t('me.deleteAccount.confirm')}
      loading={deleteAccount.isPending}
      onConfirm={() => deleteAccount.mutate()}
    >
      <Card>
        <Stack gap="md">
          {EFFECTS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon name={icon} />
              <Text variant="secondary" color="text">
                {t(`me.deleteAccount.effects.${name}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Card>
    </ConfirmSheet>
  );
}
