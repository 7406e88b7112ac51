import { useContext } from 'react';
import { type TextProps, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { LimitedFontScaleContext } from './FontScaleLimit';
import { bindNumbers } from '../format/formatText';
import { estimateTextWidth } from '../theme/estimateTextWidth';
import { getMaxFontScale, getScaledSize, type TextVariant, typography } from '../theme/scales';
import type { ColorName } from '../theme/themes';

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
  const { fontScale: systemScale } = useWindowDimensions();
  const fontScale = useContext(LimitedFontScaleContext) ?? systemScale;
  const { fontSize } = typography[variant];
  const words = bindNumbers(children).split(/[ -]/);
  const wordWidth = Math.max(...words.map(word => estimateTextWidth(word, variant)));
  const fittingScale = Math.max(maxWidth / wordWidth, typography.caption.fontSize / fontSize);
  const scale = Math.min(fontScale, getMaxFontScale(variant), fittingScale);

  return (
    <AppText
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={[
        { minWidth: Math.min(wordWidth * scale, maxWidth) },
        getScaledSize(variant, scale),
        style,
      ]}
    >
      {children}
    </AppText>
  );
}
