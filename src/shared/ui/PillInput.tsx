import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { getMaxFontScale, minHeight, radius, spacing, typography } from '../theme/scales';
import { createThemedStyles, useTheme } from '../theme/useTheme';

export type PillInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

/** The bare text input. Screens use `TextField`, which adds its label and error. */
export function PillInput({
  hasError,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: PillInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <View style={[styles.container, containerStyle]}>
      <View
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          hasError && styles.errorOutline,
        ]}
      />
      <Input
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          Boolean(trailing) && styles.inputBeforeTrailing,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.inputBackground,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: radius.sheet, pointerEvents: 'none' },
  focusedOutline: { borderWidth: 2, borderColor: colors.accent },
  errorOutline: { borderWidth: 2, borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeight.input,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: minHeight.input * 2, textAlignVertical: 'top' },
  inputBeforeTrailing: { paddingRight: 0 },
}));
