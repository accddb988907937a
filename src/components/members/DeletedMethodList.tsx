import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Stack, Text } from '@/components/ui';
import { METHOD_ICONS } from '@/domain/eventText';
import type { MemberMethod } from '@/hooks/useMembers';

/** The member's own methods that the change being confirmed deletes. */
export function DeletedMethodList({ methods }: { methods: MemberMethod[] }) {
  const { t } = useTranslation();
  if (methods.length === 0) return null;

  return (
    <Stack gap="sm">
      <Text variant="labelStrong">{t('members.methods.held')}</Text>
      <ListGroup>
        {methods.map(({ id, kind, label, deviceName }) => (
          <ListRow key={id} icon={METHOD_ICONS[kind]} iconTone="red" title={label} subtitle={deviceName} />
        ))}
      </ListGroup>
    </Stack>
  );
}
