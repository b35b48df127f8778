import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True at the text sizes where decoration must yield its space to the text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
