import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Pulse, Row, Stack, Text } from '@/components/ui';
import { BINDING_STAGES, type FlowState } from '@/domain/addDeviceFlow';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { createStyles, spacing } from '@/theme';

import { getStepStatus, MARKER_SIZE, StepMarker } from './StepMarker';

const STAGE_ICONS = { discovering: 'search', connecting: 'wifi', configuring: 'home-outline' } as const;
const STATUS_TONES = { waiting: 'neutral', running: 'accent', complete: 'green', failed: 'red' } as const;

export function StageChecklist({ state }: { state: FlowState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = BINDING_STAGES.indexOf(state.stage);
  const noun = t(`addDevice.nouns.${state.deviceType}`);
  const liveRegionProps = useLiveRegion(t(`addDevice.progress.stages.${state.stage}`, { noun }));

  return (
    <Card {...liveRegionProps}>
      {BINDING_STAGES.map((stage, index) => {
        const status =
          state.failure && index === currentIndex ? 'failed' : getStepStatus(index, currentIndex);
        const title = t(`addDevice.progress.stages.${stage}`, { noun });
        const statusText = t(`addDevice.progress.statuses.${status}`);
        return (
          <Fragment key={stage}>
            {index > 0 && <View style={[styles.line, status !== 'waiting' && styles.completeLine]} />}
            <Row
              accessible
              role="group"
              aria-label={t('addDevice.progress.stageLabel', { stage: title, status: statusText })}
              gap="md"
            >
              <Pulse active={status === 'running'}>
                <StepMarker icon={STAGE_ICONS[stage]} status={status} />
              </Pulse>
              <Stack fill>
                <Text variant="bodyMedium" color={status === 'waiting' ? 'textSecondary' : 'text'}>
                  {title}
                </Text>
                <Text variant="caption" tone={STATUS_TONES[status]}>
                  {statusText}
                </Text>
              </Stack>
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    width: 2,
    height: spacing.md,
    marginVertical: spacing.xxs,
    marginLeft: MARKER_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
  completeLine: { backgroundColor: colors.accent },
}));
