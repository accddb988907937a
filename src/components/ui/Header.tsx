import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_LABEL_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TAB_HEADER_HEIGHT = 64;

interface StackHeaderProps {
  title?: string;
  /** Names the device that the screen is about. */
  subtitle?: string;
  action?: ReactNode;
  /** Shows Close instead of Back, for an editor or a flow. */
  isModal?: boolean;
}

export function StackHeader({ title, subtitle, action, isModal }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap="sm" style={styles.stackHeader}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <Stack fill>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" centered numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Stack style={styles.action}>{action}</Stack>
    </Row>
  );
}

export function TabHeader({ title, action }: { title: ReactNode; action?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Stack fill>
        {typeof title === 'string' ? (
          <Text role="heading" variant="display" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 56, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  tabHeader: {
    minHeight: TAB_HEADER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  action: { minWidth: MIN_TARGET_SIZE },
});
