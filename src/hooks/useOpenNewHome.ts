import { StackActions, useNavigation } from '@react-navigation/native';

import { selectHome } from '@/stores/preferencesStore';

import { useRunWhenFocused } from './useRunWhenFocused';

/** The returned function shows the Home tab of a home that the user has created or joined. */
export function useOpenNewHome(): (homeId: string) => void {
  const navigation = useNavigation();
  const runWhenFocused = useRunWhenFocused();

  return (homeId) =>
    runWhenFocused(() => {
      selectHome(homeId);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    });
}
