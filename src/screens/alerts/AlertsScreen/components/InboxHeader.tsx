import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PermissionHint } from '@/components/alerts/PermissionHint';
import { Icon, Row, Stack, Text, TextButton } from '@/components/ui';
import type { AlertPage } from '@/domain/alerts';
import { useMarkAlertsRead } from '@/hooks/useAlerts';
import { useIsOnline } from '@/stores/connectionStore';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

export function InboxHeader({ firstPage }: { firstPage?: AlertPage }) {
  const newestAlert = firstPage?.items[0];
  return (
    <Stack gap="xs" style={styles.header}>
      <PermissionHint />
      {newestAlert && <UnreadSummary count={firstPage.unreadCount} newestAlertId={newestAlert.id} />}
    </Stack>
  );
}

function UnreadSummary({ count, newestAlertId }: { count: number; newestAlertId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const markAlertsRead = useMarkAlertsRead();

  return (
    <Row gap="sm" style={styles.summary}>
      {count === 0 && <Icon name="checkmark-circle" tone="green" size={18} />}
      <Stack fill>
        <Text variant="secondary">
          {count === 0 ? t('alerts.allRead') : t('alerts.unreadCount', { count })}
        </Text>
      </Stack>
      {count > 0 && isOnline && (
        <TextButton label={t('alerts.markAllRead')} onPress={() => markAlertsRead.mutate(newestAlertId)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  summary: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.xs },
});
