import { BottomSheetBackdrop, type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

function BaseBackdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

/** Closes the sheet when it is tapped. */
export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const label = t('common.closeSheet');
  return (
    <BaseBackdrop {...props}>
      {/* Without an action, a screen reader taps the backdrop's center, where a tall sheet has controls. */}
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={() => close()}
        onAccessibilityTap={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BaseBackdrop>
  );
}

export function InertSheetBackdrop(props: BottomSheetBackdropProps) {
  return <BaseBackdrop {...props} pressBehavior="none" />;
}
