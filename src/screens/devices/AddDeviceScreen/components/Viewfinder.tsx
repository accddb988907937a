import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton, Stack } from '@/components/ui';
import { radii, spacing } from '@/theme';
import { darkTheme, ThemeContext } from '@/theme/theme';

const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

interface ViewfinderProps {
  isChecking: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  children: ReactNode;
}

/** Draws the target and the torch button over a camera preview. It is dark in both color schemes. */
export function Viewfinder({ isChecking, isTorchOn, onToggleTorch, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const { text: foregroundColor } = darkTheme.colors;

  return (
    <ThemeContext value={darkTheme}>
      <Stack align="center" justify="center" style={styles.viewfinder}>
        {children}
        <View aria-hidden style={styles.target}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={foregroundColor}
              strokeWidth={1.8}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {isChecking && (
          <ActivityIndicator
            aria-label={t('addDevice.camera.checking')}
            size="large"
            color={foregroundColor}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <View style={styles.torch}>
          <IconButton
            variant={isTorchOn ? 'filled' : 'outlined'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'addDevice.camera.torchOff' : 'addDevice.camera.torchOn')}
            onPress={onToggleTorch}
          />
        </View>
      </Stack>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.surface,
  },
  target: { position: 'absolute', width: '64%', height: '80%', pointerEvents: 'none' },
  backdrop: { backgroundColor: darkTheme.colors.backdrop },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
