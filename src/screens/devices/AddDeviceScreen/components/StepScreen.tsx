import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Screen } from '@/components/Screen';
import { type IconName, Intro, Stack, StackHeader } from '@/components/ui';
import { TRANSITION_DURATION_MS } from '@/config/timings';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme';

import { type StepName, Stepper } from './Stepper';

interface StepScreenProps {
  step: StepName;
  title: string;
  hint: string;
  icon?: IconName;
  /** Replaces `icon` above the title. */
  illustration?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, title, hint, icon, illustration, footer, children }: StepScreenProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  // The steps share one route, so a screen reader would not notice a change of step.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen layout="form" header={<StackHeader isModal title={t('addDevice.title')} />} footer={footer}>
      <Stack gap={isShortScreen ? 'md' : 'xl'} style={!isShortScreen && styles.introduction}>
        <Stepper currentStep={step} />
        {illustration && <Stack align="center">{illustration}</Stack>}
        <Intro icon={isShortScreen ? undefined : icon} title={title} message={hint} />
      </Stack>
      <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)} style={styles.content}>
        {children}
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg },
});
