import { useWindowDimensions } from 'react-native';

const MIN_WINDOW_WIDTH = 320;
/** The window height that one unit of font scale needs for a footer to stay within a quarter of it. */
const WINDOW_HEIGHT_PER_SCALE = 420;

/** The `FontScaleLimit` values for this window. Neither restricts a phone of 390 × 844. */
export function useMaxFontScales() {
  const { width, height } = useWindowDimensions();
  return {
    /** For labels in fixed columns, which fill the narrowest window at their standard size. */
    columnLabel: width / MIN_WINDOW_WIDTH,
    /** For text that takes its height from the main content, such as a pinned header or footer. */
    bar: height / WINDOW_HEIGHT_PER_SCALE,
  };
}
