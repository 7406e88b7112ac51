import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Columns } from './Columns';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PillInput, type PillInputProps } from './PillInput';
import type { DoseUnit } from '../../domain/medications/medication';
import { formatUnit } from '../format/formatQuantity';
import { estimateTextWidth } from '../theme/estimateTextWidth';
import { minHeight, spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

/** The padding of the screen, a card and the input, on both sides. */
const HORIZONTAL_PADDING = 2 * (spacing.md + spacing.xl + spacing.lg);

export type TextFieldProps = FieldFrameProps &
  Omit<PillInputProps, 'hasError'> & {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    /** Makes this a quantity field, with the decimal keypad and the unit's name as `suffix`. */
    doseUnit?: DoseUnit;
    /** The text after the value, such as "days". */
    suffix?: string;
    /** Puts the label and the hint beside the input, for the first field of a card. */
    isInline?: boolean;
  };

export function TextField({
  label,
  status,
  hint,
  errorMessage,
  doseUnit,
  suffix = doseUnit && formatUnit(doseUnit),
  trailing,
  isInline,
  placeholder,
  ...inputProps
}: TextFieldProps) {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const trailingWidth = trailing
    ? minHeight.touchTarget
    : estimateTextWidth(suffix ?? '', 'secondary') * fontScale;
  const inputWidth = width - HORIZONTAL_PADDING - trailingWidth;
  // A placeholder cannot make its input grow, so one that would be clipped joins the hint instead.
  const isPlaceholderInHint =
    isLargeText &&
    !inputProps.value &&
    estimateTextWidth(placeholder ?? '', 'body') * fontScale > inputWidth;
  const fullHint = isPlaceholderInHint ? [placeholder, hint].filter(Boolean).join('. ') : hint;
  const suffixText = suffix ? (
    <AppText variant="secondary" color="textSecondary" style={styles.suffix}>
      {suffix}
    </AppText>
  ) : null;
  const input = (
    <PillInput
      aria-label={label}
      hasError={Boolean(errorMessage)}
      inputMode={doseUnit ? 'decimal' : undefined}
      placeholder={isPlaceholderInHint ? undefined : placeholder}
      trailing={trailing ?? suffixText}
      {...inputProps}
    />
  );

  if (isInline && !isLargeText) {
    return (
      <FieldFrame errorMessage={errorMessage}>
        <Columns>
          <View style={styles.inlineLabel}>
            <AppText variant="subheading">{label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          </View>
          {input}
        </Columns>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame label={label} status={status} hint={fullHint} errorMessage={errorMessage}>
      {input}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  suffix: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
  inlineLabel: { justifyContent: 'center', minHeight: minHeight.input },
});
