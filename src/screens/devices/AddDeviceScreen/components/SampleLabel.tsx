import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { createStyles, radii, spacing, useTheme } from '@/theme';

/** A picture of a device's label that marks where its code is printed. */
export function SampleLabel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Stack aria-hidden align="center" style={styles.background}>
      <Card raised padded={false} style={styles.label}>
        <Row gap="md">
          <Icon name="qr-code" size={56} color={colors.text} />
          <Stack gap="xs">
            <Text variant="caption" allowFontScaling={false}>
              {t('addDevice.code.exampleCaption')}
            </Text>
            <View style={styles.highlight}>
              <Text variant="bodyStrong" tabular allowFontScaling={false}>
                {t('addDevice.code.example')}
              </Text>
            </View>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  background: { paddingVertical: spacing.xl, borderRadius: radii.card, backgroundColor: tones.accent.tint },
  label: { padding: spacing.md, transform: [{ rotate: '-3deg' }] },
  highlight: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
