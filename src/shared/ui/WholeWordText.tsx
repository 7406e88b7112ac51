import { type TextProps, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { sumBy } from '../../domain/collections';
import { getMaxFontScale, type TextVariant, typography } from '../theme/scales';
import type { ColorName } from '../theme/themes';

// Upper estimates of a bold glyph's width, in ems.
const WIDE_GLYPH_PATTERN = /[A-Zmw%]/;
const WIDE_GLYPH_WIDTH = 0.86;
const GLYPH_WIDTH = 0.56;

function estimateWordWidth(word: string): number {
  return sumBy([...word], glyph =>
    WIDE_GLYPH_PATTERN.test(glyph) ? WIDE_GLYPH_WIDTH : GLYPH_WIDTH,
  );
}

type WholeWordTextProps = Pick<TextProps, 'role' | 'numberOfLines' | 'style'> & {
  variant: TextVariant;
  color?: ColorName;
  /** The width of the longest line that the layout allows. */
  maxWidth: number;
  children: string;
};

/** Wraps only between words: it is at least as wide as its longest word, which shrinks to fit `maxWidth`. */
export function WholeWordText({
  variant,
  maxWidth,
  style,
  children,
  ...textProps
}: WholeWordTextProps) {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typography[variant];
  const wordWidth = fontSize * Math.max(...children.split(/[ -]/).map(estimateWordWidth));
  const fittingScale = Math.max(maxWidth / wordWidth, typography.caption.fontSize / fontSize);
  const scale = Math.min(fontScale, getMaxFontScale(variant), fittingScale);

  return (
    <AppText
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[
        {
          minWidth: Math.min(wordWidth * scale, maxWidth),
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        style,
      ]}
    >
      {children}
    </AppText>
  );
}
