import { useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { LimitedFontScaleContext } from './FontScaleLimit';
import { bindNumbers } from '../format/formatText';
import { getMaxFontScale, getScaledSize, type TextVariant, typography } from '../theme/scales';
import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const limitedScale = useContext(LimitedFontScaleContext);
  return (
    <Text
      allowFontScaling={limitedScale === null}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles[variant],
        limitedScale !== null && getScaledSize(variant, limitedScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    >
      {/* Text that can be copied keeps its ordinary spaces. */}
      {typeof children === 'string' && !props.selectable ? bindNumbers(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create(typography);
