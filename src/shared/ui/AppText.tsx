import { StyleSheet, Text, type TextProps } from 'react-native';

import { getMaxFontScale, type TextVariant, typography } from '../theme/scales';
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
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
