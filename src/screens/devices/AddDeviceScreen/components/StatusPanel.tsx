import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, type IconName, Intro } from '@/components/ui';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { spacing, type Tone } from '@/theme';

import type { StepAction } from './StepFooter';

interface StatusPanelProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: StepAction;
  children: ReactNode;
}

/** Replaces the viewfinder or the list of nearby devices. */
export function StatusPanel({ icon, tone = 'amber', action, children, ...texts }: StatusPanelProps) {
  const isShortScreen = useIsShortScreen();
  const liveRegionProps = useLiveRegion(texts.title, { announcesOnMount: true });
  return (
    <Card {...liveRegionProps} style={styles.panel}>
      <Intro compact {...texts} icon={isShortScreen ? undefined : icon} tone={tone} />
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg } });
