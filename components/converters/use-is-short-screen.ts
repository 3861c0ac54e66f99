import { useWindowDimensions } from 'react-native';

/** Below this height, the dimension chips, the amount, the result and the keypad do not fit together. */
const SHORT_SCREEN_HEIGHT = 660;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
