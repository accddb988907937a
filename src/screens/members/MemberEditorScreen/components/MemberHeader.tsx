import { useTranslation } from 'react-i18next';

import { RoleBadge } from '@/components/members/RoleBadge';
import { Avatar, ListGroup, ListRow } from '@/components/ui';
import type { Member } from '@/domain/access';
import { formatCalendarDate, getDateKey } from '@/domain/time';
import { useToday } from '@/hooks/useNow';

export function MemberHeader({ member, timeZone }: { member: Member; timeZone: string }) {
  const { t } = useTranslation();
  const date = formatCalendarDate(getDateKey(member.createdAt, timeZone), useToday(timeZone));

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={member.displayName} size={56} />}
        title={member.displayName}
        badge={<RoleBadge role={member.role} />}
        subtitle={t('members.editor.joined', { date })}
      />
    </ListGroup>
  );
}
