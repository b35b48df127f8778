import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const NARROW_LAYOUT_WIDTH = 330;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_LAYOUT_WIDTH;
}
