import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/navigation/types';

/** The returned function opens the Home tab without asking about the flow's entries. */
export function useExitFlow(): () => void {
  const navigation = useNavigation<ScreenProps<'AddDevice'>['navigation']>();
  return () => navigation.popTo('Tabs', { screen: 'Home' });
}
