import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, radii, shadows, spacing } from '@/theme';

import { TAB_HEADER_HEIGHT } from './Header';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', tone: 'green', durationMs: 3000 },
  info: { icon: 'information-circle', tone: 'accent', durationMs: 3000 },
  error: { icon: 'alert-circle', tone: 'red', durationMs: 5000 },
} as const;

type ToastType = keyof typeof APPEARANCES;

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: APPEARANCES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ type, message, isVisible }: { type: ToastType; message: string; isVisible: boolean }) {
  const styles = useStyles();
  const { icon, tone } = APPEARANCES[type];

  return (
    <Row accessible role="alert" aria-hidden={!isVisible} gap="md" style={styles.card}>
      <IconTile round icon={icon} tone={tone} />
      <Text variant="bodyMedium">{message}</Text>
    </Row>
  );
}

const renderToast: ToastConfig[string] = ({ type, text1, isVisible }) =>
  text1 ? <ToastCard type={type as ToastType} message={text1} isVisible={isVisible} /> : null;

const TOAST_CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Shows toasts below the header. Touches pass through them. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TAB_HEADER_HEIGHT} swipeable={false} />;
}

const useStyles = createStyles(({ colors, tones, isDark }) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: isDark ? tones.neutral.tint : colors.surface,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
}));
