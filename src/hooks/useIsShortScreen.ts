import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 740;

/** On a short screen, pictures shrink or are omitted so that the controls stay in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
