import { useTranslation } from 'react-i18next';

import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Card, Icon, Row, Stack, Text, Touchable } from '@/components/ui';

import { StepScreen } from '../components/StepScreen';
import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

const DEVICE_TYPES = ['lock', 'switch'] as const;

export function TypeStep({ flow }: { flow: AddDeviceFlow }) {
  const { t } = useTranslation();
  const illustrationSize = useIsShortScreen() ? 88 : 112;

  return (
    <StepScreen step="type" title={t('addDevice.type.title')} hint={t('addDevice.type.hint')}>
      {DEVICE_TYPES.map((deviceType) => (
        <Touchable
          key={deviceType}
          aria-label={t(`addDevice.type.${deviceType}.title`)}
          onPress={() => flow.dispatch({ type: 'selectType', deviceType })}
        >
          <Card raised>
            <Row gap="lg">
              <DeviceIllustration type={deviceType} size={illustrationSize} />
              <Row fill gap="xs">
                <Stack fill gap="xs">
                  <Text variant="heading">{t(`addDevice.type.${deviceType}.title`)}</Text>
                  <Text variant="secondary">{t(`addDevice.type.${deviceType}.message`)}</Text>
                </Stack>
                <Icon name="chevron-forward" size={18} />
              </Row>
            </Row>
          </Card>
        </Touchable>
      ))}
      <Text variant="secondary" centered>
        {t('addDevice.type.compatibility')}
      </Text>
    </StepScreen>
  );
}
