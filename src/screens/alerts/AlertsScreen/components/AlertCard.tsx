import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Chevron, IconTile, Row, Stack, Text, Touchable } from '@/components/ui';
import { type Alert, ALERT_APPEARANCES } from '@/domain/alerts';
import { joinDetails } from '@/domain/text';
import { formatInstant } from '@/domain/time';
import { useHomes } from '@/hooks/useHomes';
import { spacing } from '@/theme';

interface AlertCardProps {
  alert: Alert;
  timeZone: string;
  onPress: () => void;
}

export function AlertCard({ alert, timeZone, onPress }: AlertCardProps) {
  const { t } = useTranslation();
  const homes = useHomes();
  const homeName = homes.length > 1 && homes.find(({ id }) => id === alert.homeId)?.name;
  const isUnread = alert.readAt === null;

  return (
    <Card padded={false}>
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile {...ALERT_APPEARANCES[alert.kind]} size={44} round />
        <Stack fill gap="xxs">
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{alert.title}</Text>
          <Text variant="secondary">{alert.body}</Text>
          <Row gap="sm" style={styles.details}>
            {isUnread && <Badge label={t('alerts.unread')} tone="accent" />}
            <Text variant="caption">
              {joinDetails(formatInstant(alert.createdAt, timeZone, 'time'), homeName)}
            </Text>
          </Row>
        </Stack>
        <Stack justify="center">
          <Chevron />
        </Stack>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  // As tall as the badge, so that reading an alert does not move the list.
  details: { minHeight: 20, marginTop: spacing.xxs },
});
