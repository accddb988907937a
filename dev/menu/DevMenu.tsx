import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Chip, ChipRow } from '@/components/ui';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme';
import { darkTheme, ThemeContext } from '@/theme/theme';

import { DemoSignIn } from './DemoSignIn';
import { DeviceControls } from './DeviceControls';
import { EnrollmentControl } from './EnrollmentControl';
import { NotificationControls } from './NotificationControls';
import { ScanningControls } from './ScanningControls';

export function DevMenu() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ThemeContext value={darkTheme}>
      <SafeAreaView edges={['bottom']} style={styles.menu}>
        {isSignedIn ? (
          <ChipRow>
            <Chip
              icon="flask"
              label="Simulator"
              trailingIcon={isExpanded ? 'chevron-down' : 'chevron-up'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            <EnrollmentControl />
          </ChipRow>
        ) : (
          <DemoSignIn />
        )}
        {isSignedIn && isExpanded && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            <DeviceControls />
            <ScanningControls />
            <NotificationControls />
          </ScrollView>
        )}
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: spacing.lg, backgroundColor: '#030712' },
  panel: { maxHeight: 220, marginHorizontal: -spacing.lg },
  panelContent: { paddingHorizontal: spacing.lg },
});
