import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Device } from '@/api/types';
import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Card, Chevron, Row, Stack, Text, Touchable } from '@/components/ui';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';

import { StepScreen } from '../components/StepScreen';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';

const DEVICE_TYPES = ['lock', 'switch'] as const;

export function TypeStep({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  return (
    <StepScreen step="type" title={t('addDevice.type.title')} hint={t('addDevice.type.hint')}>
      {DEVICE_TYPES.map((deviceType) => (
        <TypeCard
          key={deviceType}
          type={deviceType}
          onPress={() => flow.dispatch({ type: 'selectType', deviceType })}
        />
      ))}
      <Text variant="secondary" centered>
        {t('addDevice.type.compatibility')}
      </Text>
    </StepScreen>
  );
}

function TypeCard({ type, onPress }: { type: Device['type']; onPress: () => void }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const title = t(`addDevice.type.${type}.title`);

  return (
    <Touchable aria-label={title} onPress={onPress} style={styles.target}>
      <Card raised style={[styles.card, isShortScreen && styles.horizontalCard]}>
        <Stack align="center">
          <DeviceIllustration type={type} size={isShortScreen ? 96 : 132} />
        </Stack>
        <Row fill={isShortScreen} gap="xs">
          <Stack fill gap="xxs">
            <Text variant="heading" centered={!isShortScreen}>
              {title}
            </Text>
            <Text variant="secondary" centered={!isShortScreen}>
              {t(`addDevice.type.${type}.message`)}
            </Text>
          </Stack>
          {isShortScreen && <Chevron />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  horizontalCard: { flexDirection: 'row', alignItems: 'center' },
});
