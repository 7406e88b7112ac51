import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The scale that replaces the system's, or null while the system's is within the limit. */
export const LimitedFontScaleContext = createContext<number | null>(null);

type FontScaleLimitProps = {
  /** A value below 1 counts as 1: text never shrinks below its standard size. */
  maxScale: number;
  children: ReactNode;
};

/** Limits the growth of each `AppText` inside, for a bar or a row that can neither scroll nor wrap. */
export function FontScaleLimit({ maxScale, children }: FontScaleLimitProps) {
  const { fontScale } = useWindowDimensions();
  const limit = Math.max(maxScale, 1);
  return (
    <LimitedFontScaleContext value={fontScale > limit ? limit : null}>
      {children}
    </LimitedFontScaleContext>
  );
}
