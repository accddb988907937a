import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { DaySummary } from '@/api/types';
import { Text, Touchable } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { describeDay } from '@/domain/daySummary';
import { type DateKey, formatDate } from '@/domain/time';
import { useIsOnline } from '@/stores/connectionStore';
import { createStyles, radii, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 50;
const MIN_BAR_HEIGHT = 3;
const MIN_COLUMN_WIDTH = 20;
const MAX_DAYS_WITH_WEEKDAY_LABELS = 14;

interface DayChartProps {
  days: DaySummary[];
  today: DateKey;
  selectedDate?: DateKey;
  onPressDate: (date: DateKey) => void;
}

/** One bar of unlocks a day, with a marker for denied or unanswered attempts. A long range scrolls. */
export function DayChart({ days, today, selectedDate, onPressDate }: DayChartProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const maxCount = Math.max(1, ...days.map((day) => day.successCount));
  const labelFormat = days.length <= MAX_DAYS_WITH_WEEKDAY_LABELS ? 'weekdayInitial' : 'dayOfMonth';
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  // Keeps the selected bar of a scrolling chart near the middle.
  useEffect(() => {
    const firstIndex = Math.max(0, selectedIndex - MAX_DAYS_WITH_WEEKDAY_LABELS / 2);
    if (selectedIndex >= 0) scrollRef.current?.scrollTo({ x: firstIndex * MIN_COLUMN_WIDTH });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chart}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {days.map((day) => {
        const isHighlighted = day.date === (selectedDate ?? today);
        return (
          <Touchable
            key={day.date}
            role="checkbox"
            aria-checked={day.date === selectedDate}
            aria-label={describeDay(day)}
            disabled={!isOnline}
            onPress={() => onPressDate(day.date)}
            style={styles.column}
          >
            <View style={styles.plot}>
              {day.deniedCount + day.unconfirmedCount > 0 && (
                <View style={[styles.marker, day.deniedCount > 0 && styles.deniedMarker]} />
              )}
              <Bar fraction={day.successCount / maxCount} isHighlighted={isHighlighted} />
            </View>
            <Text variant={isHighlighted ? 'captionStrong' : 'caption'} maxFontSizeMultiplier={1.2}>
              {formatDate(day.date, labelFormat)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

function Bar({ fraction, isHighlighted }: { fraction: number; isHighlighted: boolean }) {
  const styles = useStyles();
  const height = MIN_BAR_HEIGHT + fraction * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View
      style={[
        styles.bar,
        fraction === 0 && styles.emptyBar,
        isHighlighted && styles.highlightedBar,
        heightStyle,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  chart: { flexGrow: 1 },
  column: { flexGrow: 1, width: MIN_COLUMN_WIDTH, alignItems: 'center', gap: spacing.xs },
  plot: {
    width: '70%',
    maxWidth: 40,
    height: MAX_BAR_HEIGHT + 10,
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  bar: { borderRadius: 5, backgroundColor: colors.accentMuted },
  emptyBar: { backgroundColor: colors.border },
  highlightedBar: { backgroundColor: colors.accent },
  marker: { height: 5, borderRadius: radii.pill, backgroundColor: tones.amber.icon },
  deniedMarker: { backgroundColor: tones.red.icon },
}));
