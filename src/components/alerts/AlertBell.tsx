import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useUnreadAlertCount } from '@/hooks/useAlerts';
import { createStyles, radii, spacing } from '@/theme';

const MAX_DISPLAYED_COUNT = 9;

export function AlertBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useUnreadAlertCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('alerts.bellLabel', { count }) : t('alerts.title')}
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" tabular centered allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? t('alerts.cappedCount', { count: MAX_DISPLAYED_COUNT }) : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: tones.red.text,
    pointerEvents: 'none',
  },
}));
