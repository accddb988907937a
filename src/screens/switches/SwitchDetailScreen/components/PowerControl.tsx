import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Device } from '@/api/types';
import { Card, GradientFill, Icon, Row, Stack, Text, Toggle, Touchable } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { joinDetails } from '@/domain/text';
import { formatTimestamp } from '@/domain/time';
import { differsFromPhoneTime, getTimeZoneCity } from '@/domain/timeZones';
import { useSwitchPower } from '@/hooks/useDeviceCommands';
import { useCurrentHome } from '@/hooks/useHomes';
import { useNow } from '@/hooks/useNow';
import { useNextRunText } from '@/hooks/useTimers';
import { createStyles, radii, spacing, useTheme } from '@/theme';

const LAMP_SIZE = 172;

export function PowerControl({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useNow();
  const { timeZone } = useCurrentHome();
  const { status, canToggle, setPower } = useSwitchPower(device);
  const isOn = status === 'on';
  const glowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOn ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  const nextRunText = useNextRunText(device, 'long');
  const changeTime = formatTimestamp(device.switchState?.updatedAt ?? now, timeZone, now);
  const detail = joinDetails(
    device.online
      ? (nextRunText ?? t('device.since', { time: changeTime }))
      : t('device.lastSeen', { time: formatTimestamp(device.lastSeenAt, timeZone, now) }),
    differsFromPhoneTime(timeZone, now) && t('common.timeZone.cityTime', { city: getTimeZoneCity(timeZone) }),
  );

  return (
    <>
      <Touchable
        aria-label={t(isOn ? 'device.turnOff' : 'device.turnOn', { name: device.name })}
        disabled={!canToggle}
        onPress={() => setPower(!isOn)}
        style={styles.lamp}
      >
        <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
          <GradientFill name="lamp" radius={radii.pill} />
        </Animated.View>
        <Icon name={isOn ? 'bulb' : 'bulb-outline'} size={68} color={isOn ? colors.onGradient : undefined} />
      </Touchable>
      <Card style={styles.card}>
        <Row gap="md">
          <Stack fill>
            <Text variant="title">{t(`device.${status}`)}</Text>
            <Text variant="secondary">{detail}</Text>
          </Stack>
          <Toggle label={device.name} value={isOn} disabled={!canToggle} onChange={setPower} />
        </Row>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  lamp: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: LAMP_SIZE,
    height: LAMP_SIZE,
    marginTop: spacing.xxl,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  card: { paddingVertical: spacing.md },
}));
