import { useTranslation } from 'react-i18next';

import { IconList } from '@/components/IconList';
import { ConfirmSheet } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useSession';
import type { SheetControlProps } from '@/hooks/useSheet';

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
      <IconList
        items={[
          { icon: 'home-outline', text: t('me.deleteAccount.effects.homes') },
          { icon: 'finger-print', text: t('me.deleteAccount.effects.methods') },
          { icon: 'mail-outline', text: t('me.deleteAccount.effects.email') },
          { icon: 'time-outline', text: t('me.deleteAccount.effects.log') },
        ]}
      />
    </ConfirmSheet>
  );
}
