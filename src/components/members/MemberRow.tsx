import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { Member } from '@/domain/access';
import { useCurrentUser } from '@/hooks/useSession';

import { RoleBadge } from './RoleBadge';

interface MemberRowProps extends Pick<ListRowProps, 'subtitle' | 'badge' | 'trailing' | 'onPress'> {
  member: Member;
}

/** `badge` replaces the role badge. */
export function MemberRow({ member, ...rowProps }: MemberRowProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = member.displayName;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.userId === user.id ? t('members.you', { name }) : name}
      badge={<RoleBadge role={member.role} />}
      {...rowProps}
    />
  );
}
