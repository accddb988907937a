import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { Badge, Icon, Row, Text, Toggle, Touchable } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { getDateKey } from '@/domain/time';
import { formatTimeOfDay } from '@/domain/timeOfDay';
import type { Timer } from '@/domain/timerRuns';
import { getTimerStatus } from '@/domain/timerStatus';
import { formatActivePeriod, formatRepeat } from '@/domain/timerText';
import { differsFromPhoneTime, getTimeZoneCity } from '@/domain/timeZones';
import { useCurrentHome } from '@/hooks/useHomes';
import { useNow } from '@/hooks/useNow';
import { useSetTimerEnabled } from '@/hooks/useTimers';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

export function TimerRow({ device, timer }: { device: Device; timer: Timer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const home = useCurrentHome();
  const isOnline = useIsOnline();
  const setEnabled = useSetTimerEnabled(device, timer.id);

  const { action, timeZone } = timer;
  const enabled = setEnabled.isPending ? setEnabled.variables : timer.enabled;
  const { hasEnded, labels } = getTimerStatus({ ...timer, enabled }, now);
  const isActive = enabled && !hasEnded;
  const time = formatTimeOfDay(timer.timeOfDay);
  const showsTimeZone = timeZone !== home.timeZone || differsFromPhoneTime(timeZone, now);
  const scheduleText = joinDetails(
    formatRepeat(timer),
    formatActivePeriod(timer, getDateKey(now, timeZone)),
    showsTimeZone && t('common.timeZone.cityTime', { city: getTimeZoneCity(timeZone) }),
  );
  const name = `${t(`timers.names.${action}`, { time })}, ${scheduleText}`;

  return (
    <Row gap="md" style={styles.row}>
      <Touchable
        aria-label={[name, ...labels.map(({ text }) => text)].join(', ')}
        disabled={!device.canManage}
        onPress={() => navigation.navigate('TimerEditor', { deviceId: device.id, timerId: timer.id })}
        style={styles.pressable}
      >
        <Row gap="sm" wrap>
          <Text variant="title" color={isActive ? 'text' : 'textSecondary'} tabular>
            {time}
          </Text>
          <Badge
            label={t(`timers.badges.${action}`)}
            tone={isActive && action === 'on' ? 'amber' : 'neutral'}
          />
        </Row>
        <Text variant="secondary" color={isActive ? 'text' : 'textSecondary'}>
          {scheduleText}
        </Text>
        <Row wrap style={styles.labels}>
          {labels.map(({ icon, tone, text }) => (
            <Row key={icon} gap="xs">
              <Icon name={icon} tone={tone} size={14} />
              <Text variant="caption" tone={tone}>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      </Touchable>
      {device.canManage && (
        <Toggle label={name} value={isActive} disabled={!isOnline || hasEnded} onChange={setEnabled.mutate} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  pressable: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 10 },
  labels: { columnGap: spacing.md, marginVertical: spacing.xxs },
});
