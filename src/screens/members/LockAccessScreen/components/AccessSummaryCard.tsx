import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Avatar, GradientCard, Row } from '@/components/ui';
import { listMembersWithAccess, type Member } from '@/domain/access';
import { useNow } from '@/hooks/useNow';
import { gradients, radii } from '@/theme';

const MAX_AVATAR_COUNT = 3;

export function AccessSummaryCard({ lock, members }: { lock: Device; members: Member[] }) {
  const { t } = useTranslation();
  const membersWithAccess = listMembersWithAccess(members, lock.id, useNow());

  return (
    <GradientCard
      title={t('members.peopleCount', { count: membersWithAccess.length })}
      detail={t('members.access.summary', { lock: lock.name })}
      trailing={
        <Row>
          {membersWithAccess.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
            <View key={id} style={styles.avatar}>
              <Avatar name={displayName} size={36} />
            </View>
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: { marginLeft: -7, borderRadius: radii.pill, borderWidth: 2, borderColor: gradients.summary.to },
});
