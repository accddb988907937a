import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetControlProps } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import { Intro, type IntroProps } from './Intro';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';

export interface SheetProps extends SheetControlProps, IntroProps {
  /** Replaces `icon` above the title. */
  illustration?: ReactNode;
  /** Mounted only while the sheet is open, so its state resets each time. */
  children?: ReactNode;
}

export function Sheet({ visible, onClose, illustration, children, ...introProps }: SheetProps) {
  const insets = useSafeAreaInsets();

  return (
    <SheetModal visible={visible} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack
          role="dialog"
          aria-modal
          aria-label={introProps.title}
          collapsable={false}
          gap="lg"
          style={{
            padding: spacing.xl,
            paddingTop: spacing.sm,
            paddingBottom: insets.bottom + spacing.xl,
          }}
        >
          {illustration && <Stack align="center">{illustration}</Stack>}
          <Intro {...introProps} compact />
          {children}
          {/* Takes the second press of a double tap, which would repeat the action while the sheet closes. */}
          {!visible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </Stack>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
