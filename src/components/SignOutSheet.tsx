import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/hooks/useSession';
import type { SheetControlProps } from '@/hooks/useSheet';

import { ConfirmSheet } from './ui';

export function SignOutSheet(props: SheetControlProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      {...props}
      icon="log-out-outline"
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  );
}
