import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/**
 * Returns the root view of one sheet and a function that unmounts it. The library restores the portal of
 * a dismissed sheet whose owner renders at that moment, and props no longer reach that portal.
 */
export function createSheetContainer() {
  const useIsMounted = create<boolean>(() => false);

  function Container({ children }: PropsWithChildren) {
    if (!useIsMounted()) return null;
    // Keeps VoiceOver out of the screen behind. The property applies only to a view's siblings.
    return (
      <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
        {children}
      </View>
    );
  }

  return { Container, setContainerMounted: (isMounted: boolean) => useIsMounted.setState(isMounted) };
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
