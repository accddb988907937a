import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInitialKeyboardHeight } from '@/hooks/useInitialKeyboardHeight';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refreshable?: boolean;
  /** `form` has wider margins. `custom` neither scrolls nor pads, for a virtualized list. */
  layout?: 'list' | 'form' | 'custom';
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and the offline banner. */
export function Screen({ header, footer, refreshable, layout = 'list', children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const initialKeyboardHeight = useInitialKeyboardHeight();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = viewportHeight > 0 && contentHeight > viewportHeight + spacing.xl;
  const paddingHorizontal = layout === 'form' ? spacing.xl : spacing.lg;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the padding below already includes.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top, marginBottom: initialKeyboardHeight }]}
    >
      <OfflineBanner />
      {header}
      {layout === 'custom' ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onLayout={footer ? ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height) : undefined}
          onContentSizeChange={footer ? (_, height) => setContentHeight(height) : undefined}
          refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal, paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            hasOverflow && styles.footerOverContent,
            { paddingHorizontal, paddingBottom: spacing.lg + bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.background },
  footerOverContent: { borderColor: colors.border },
}));
