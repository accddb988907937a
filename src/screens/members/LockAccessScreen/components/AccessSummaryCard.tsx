import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { Avatar, GradientFill, Row, Stack, Text } from '@/components/ui';
import { listMembersWithAccess, type Member } from '@/domain/access';
import { useNow } from '@/hooks/useNow';
import { gradients, radii, spacing } from '@/theme';

export const SUMMARY_CARD_HEIGHT = 84;
const MAX_AVATAR_COUNT = 3;

export function AccessSummaryCard({ lock, members }: { lock: Device; members: Member[] }) {
  const { t } = useTranslation();
  const membersWithAccess = listMembersWithAccess(members, lock.id, useNow());

  return (
    <Row gap="lg" style={styles.card}>
      <GradientFill name="summary" radius={radii.card} />
      <Stack fill accessible aria-live="polite">
        <Text variant="title" color="onGradient">
          {t('members.peopleCount', { count: membersWithAccess.length })}
        </Text>
        <Text variant="secondary" color="onGradientSecondary">
          {t('members.access.summary', { lock: lock.name })}
        </Text>
      </Stack>
      <Row>
        {membersWithAccess.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
          <View key={id} style={styles.avatar}>
            <Avatar name={displayName} size={36} />
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: SUMMARY_CARD_HEIGHT, padding: spacing.lg },
  avatar: { marginLeft: -7, borderRadius: radii.pill, borderWidth: 2, borderColor: gradients.summary.to },
});
