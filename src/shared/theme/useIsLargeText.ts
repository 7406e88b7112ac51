import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** True when the text is so large for the window that side-by-side content must stack. */
export function useIsLargeText(minWindowWidth = MIN_SIDE_BY_SIDE_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWindowWidth;
}
