import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton, Sheet, showToast } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useCurrentUser } from '@/hooks/useSession';
import type { SheetControlProps } from '@/hooks/useSheet';

import { RevocationForm } from './RevocationForm';

interface LeaveHomeFormProps {
  home: Home;
  onClose: () => void;
  onLeft?: () => void;
}

export function LeaveHomeSheet({ home, onLeft, ...sheetProps }: SheetControlProps & LeaveHomeFormProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      icon="exit-outline"
      tone="red"
      title={t('members.leave.title', { home: home.name })}
      message={t('members.leave.message')}
    >
      <LeaveHomeForm home={home} onClose={sheetProps.onClose} onLeft={onLeft} />
    </Sheet>
  );
}

function LeaveHomeForm({ home, onClose, onLeft }: LeaveHomeFormProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const membersQuery = useMembers(home.id);
  const member = membersQuery.data?.find(({ userId }) => userId === user.id);

  function handleRevoked(): void {
    onClose();
    onLeft?.();
    showToast('success', t('members.leave.done', { home: home.name }));
  }

  return (
    <QueryView inline query={membersQuery} skeleton={<ListSkeleton rowCount={1} />}>
      {() =>
        member && (
          <RevocationForm member={member} variant="leave" onCancel={onClose} onRevoked={handleRevoked} />
        )
      }
    </QueryView>
  );
}
