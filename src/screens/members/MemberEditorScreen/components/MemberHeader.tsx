import { useTranslation } from 'react-i18next';

import { RoleBadge } from '@/components/members/RoleBadge';
import { Avatar, Card, Row, Stack, Text } from '@/components/ui';
import type { Member } from '@/domain/access';
import { formatCalendarDate, getDateKey } from '@/domain/time';
import { useToday } from '@/hooks/useNow';

export function MemberHeader({ member, timeZone }: { member: Member; timeZone: string }) {
  const { t } = useTranslation();
  const date = formatCalendarDate(getDateKey(member.createdAt, timeZone), useToday(timeZone));

  return (
    <Card raised>
      <Row gap="md">
        <Avatar name={member.displayName} size={56} />
        <Stack fill>
          <Text role="heading" variant="sheetTitle">
            {member.displayName}
          </Text>
          <Text variant="secondary">{t('members.editor.joined', { date })}</Text>
        </Stack>
        <RoleBadge role={member.role} />
      </Row>
    </Card>
  );
}
