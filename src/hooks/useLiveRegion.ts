import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// Without `collapsable: false`, Fabric omits the view or moves its children out of it.
const LIVE_REGION_PROPS = { 'aria-live': 'polite', collapsable: false } as const;

/**
 * Returns the props of a view whose changes a screen reader announces. iOS has no live regions, so there
 * each new `message` is announced instead, unless another screen has the focus.
 */
export function useLiveRegion(message: string | undefined, { announcesOnMount = false } = {}) {
  // Undefined in a sheet, which is rendered outside its screen.
  const navigation = useContext(NavigationContext);
  const previousMessageRef = useRef(announcesOnMount ? undefined : message);

  useEffect(() => {
    if (message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    if (Platform.OS === 'ios' && message && (navigation?.isFocused() ?? true))
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);

  return LIVE_REGION_PROPS;
}
