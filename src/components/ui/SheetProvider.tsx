import { BottomSheetModalProvider, useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The mounted sheets, from the bottom to the top. */
const useSheetStore = create<{ sheetNames: string[] }>(() => ({ sheetNames: [] }));

/** Returns a function that removes the sheet again. */
function registerSheet(name: string): () => void {
  useSheetStore.setState(({ sheetNames }) => ({ sheetNames: [...sheetNames, name] }));
  return () =>
    useSheetStore.setState(({ sheetNames }) => ({
      sheetNames: sheetNames.filter((sheetName) => sheetName !== name),
    }));
}

export function useHasOpenSheet(): boolean {
  return useSheetStore(({ sheetNames }) => sheetNames.length > 0);
}

/** Android has no modal view, so each layer under the top sheet hides itself from TalkBack. */
function getAccessibilityImportance(isCovered: boolean) {
  return isCovered ? 'no-hide-descendants' : 'auto';
}

/** Shows the sheets above `children`, and below whatever follows it. */
export function SheetProvider({ children }: PropsWithChildren) {
  // Without `collapsable={false}`, Fabric omits a layout-only view, and `zIndex` would apply beyond it.
  return (
    <View collapsable={false} style={styles.fill}>
      <BottomSheetModalProvider>
        <ScreenLayer>{children}</ScreenLayer>
      </BottomSheetModalProvider>
    </View>
  );
}

function ScreenLayer({ children }: PropsWithChildren) {
  const isCovered = useHasOpenSheet();
  return (
    <View
      // Otherwise each change of `isCovered` would move the native screens to another parent.
      collapsable={false}
      importantForAccessibility={getAccessibilityImportance(isCovered)}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

/** The root view of the sheet called `name`. */
export function SheetLayer({
  name,
  isDismissible,
  children,
}: PropsWithChildren<{ name: string; isDismissible: boolean }>) {
  const { dismiss } = useBottomSheetModal();
  const zIndex = useSheetStore(({ sheetNames }) => sheetNames.indexOf(name) + 1);
  const isCovered = useSheetStore(({ sheetNames }) => sheetNames.at(-1) !== name);

  useLayoutEffect(() => registerSheet(name), [name]);

  return (
    <View
      // Keeps VoiceOver out of this view's siblings, which are the other layers.
      accessibilityViewIsModal={!isCovered}
      importantForAccessibility={getAccessibilityImportance(isCovered)}
      onAccessibilityEscape={() => isDismissible && dismiss(name)}
      style={[StyleSheet.absoluteFill, styles.sheetLayer, { zIndex }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sheetLayer: { pointerEvents: 'box-none' } });
