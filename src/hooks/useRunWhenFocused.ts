import { useNavigation } from '@react-navigation/native';

/**
 * For navigation that follows a reply. The returned function runs `action` at once if the screen has focus,
 * defers it while another screen covers this one, and drops it if this screen has closed.
 */
export function useRunWhenFocused(): (action: () => void) => void {
  const navigation = useNavigation();

  return (action) => {
    if (navigation.isFocused()) return action();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      action();
    });
  };
}
