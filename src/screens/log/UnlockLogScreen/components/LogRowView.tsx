import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventGap, UnlockEvent } from '@/api/types';
import { EventRow } from '@/components/events/EventRow';
import { IconTile, ListRow, SectionHeader } from '@/components/ui';
import type { LogRow } from '@/domain/logRows';
import { type DateKey, formatRelativeDate, formatTimestamp } from '@/domain/time';
import { createStyles, radii, spacing } from '@/theme';

interface LogRowViewProps {
  row: LogRow;
  timeZone: string;
  today: DateKey;
  showsLockName: boolean;
  isHighlighted: boolean;
  onOpenEvent: (event: UnlockEvent) => void;
}

/** The rows of a day together form one card. */
export function LogRowView({
  row,
  timeZone,
  today,
  showsLockName,
  isHighlighted,
  onOpenEvent,
}: LogRowViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (row.type === 'day') {
    const detail = row.eventCount ? t('log.eventCount', { count: row.eventCount }) : undefined;
    return (
      <View style={styles.heading}>
        <SectionHeader title={formatRelativeDate(row.date, today, 'long')} detail={detail} />
      </View>
    );
  }
  return (
    <View
      testID="log-row"
      style={[
        styles.entry,
        row.isFirstOfDay && styles.firstEntry,
        row.isLastOfDay && styles.lastEntry,
        isHighlighted && styles.highlightedEntry,
      ]}
    >
      {row.type === 'event' ? (
        <EventRow event={row.event} timeZone={timeZone} showsLockName={showsLockName} onPress={onOpenEvent} />
      ) : (
        <GapRow gap={row.gap} timeZone={timeZone} />
      )}
    </View>
  );
}

function GapRow({ gap, timeZone }: { gap: EventGap; timeZone: string }) {
  const { t } = useTranslation();
  const formatBound = (time: string) => formatTimestamp(time, timeZone, Date.parse(gap.endAt));

  return (
    <ListRow
      leading={<IconTile round icon="warning" tone="amber" />}
      title={
        gap.lostEventCount === null
          ? t('log.gap.unknownCount')
          : t('log.gap.title', { count: gap.lostEventCount })
      }
      titleTone="amber"
      subtitle={t('log.gap.detail', {
        name: gap.deviceName,
        start: formatBound(gap.startAt),
        end: formatBound(gap.endAt),
      })}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.background },
  entry: {
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlightedEntry: { backgroundColor: tones.accent.tint },
  firstEntry: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastEntry: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
