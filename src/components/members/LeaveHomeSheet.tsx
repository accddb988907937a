import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { ConfirmSheet } from '@/components/ui';
import { useLeaveHome, useMembers } from '@/hooks/useMembers';
import { useCurrentUser } from '@/hooks/useSession';
import type { SheetControlProps } from '@/hooks/useSheet';

export function LeaveHomeSheet({ home, ...sheetProps }: SheetControlProps & { home: Home }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const member = useMembers(home.id).data?.find(({ userId }) => userId === user.id);
  const leaveHome = useLeaveHome();

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="exit-outline"
      title={t('members.leave.title', { home: home.name })}
      message={t('members.leave.message')}
      confirmLabel={t('members.leave.confirm')}
      loading={!member || leaveHome.isPending}
      onConfirm={() => member && leaveHome.mutate(member, { onSuccess: sheetProps.onClose })}
    />
  );
}
