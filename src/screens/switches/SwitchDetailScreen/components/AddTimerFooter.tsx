import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { GuideHint } from '@/components/guides/GuideHint';
import { Button, Text } from '@/components/ui';
import { useSwitchTimers } from '@/hooks/useTimers';
import { useIsOnline } from '@/stores/connectionStore';

export function AddTimerFooter({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data } = useSwitchTimers(device);
  const isAtLimit = data !== undefined && data.timers.length >= data.maxTimerCount;
  const canAdd = isOnline && !isAtLimit;

  return (
    <>
      {canAdd && <GuideHint guide="timer" message={t('timers.guide')} />}
      {isAtLimit && (
        <Text variant="secondary" centered>
          {t('timers.limitReached', { maxTimerCount: data.maxTimerCount })}
        </Text>
      )}
      <Button
        label={t('timers.add')}
        disabled={!canAdd}
        onPress={() => navigation.navigate('TimerEditor', { deviceId: device.id })}
      />
    </>
  );
}
