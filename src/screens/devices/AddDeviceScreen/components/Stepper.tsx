import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { createStyles, radii } from '@/theme';

import { getStepStatus, MARKER_SIZE, StepMarker } from './StepMarker';

const STEPS = [
  { name: 'type', icon: 'grid-outline' },
  { name: 'find', icon: 'qr-code-outline' },
  { name: 'wifi', icon: 'wifi' },
  { name: 'name', icon: 'pricetag-outline' },
] as const;

export type StepName = (typeof STEPS)[number]['name'];

export function Stepper({ currentStep }: { currentStep: StepName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.findIndex(({ name }) => name === currentStep);
  const label = t('addDevice.stepLabel', {
    number: currentIndex + 1,
    total: STEPS.length,
    name: t(`addDevice.steps.${currentStep}`),
  });

  return (
    <Row accessible role="img" aria-label={label} align="flex-start" gap="xs">
      {STEPS.map(({ name, icon }, index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={[styles.connector, index <= currentIndex && styles.completeConnector]} />
          )}
          <Stack align="center" gap="xs">
            <StepMarker icon={icon} status={getStepStatus(index, currentIndex)} />
            <Text
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              tone={index === currentIndex ? 'accent' : undefined}
              maxFontSizeMultiplier={1.4}
            >
              {t(`addDevice.steps.${name}`)}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: {
    flex: 1,
    height: 2,
    marginTop: MARKER_SIZE / 2 - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  completeConnector: { backgroundColor: colors.accent },
}));
