import type { FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ValueChips } from './ValueChips';
import type { ReviewValues } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useTextBinding } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { TextField, type TextFieldProps } from '../../shared/ui/TextField';

type ChipTextFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  name: FieldPathByValue<ReviewValues, string>;
  options: readonly string[];
  /** Names the group of chips for a screen reader. */
  optionsName: string;
};

/** A text field with chips that fill it. */
export function ChipTextField({ name, options, optionsName, ...fieldProps }: ChipTextFieldProps) {
  const binding = useTextBinding({ control: useReviewFormContext().control, name });
  return (
    <View style={styles.container}>
      <TextField {...fieldProps} {...binding} />
      <ValueChips
        accessibleName={optionsName}
        options={options}
        value={binding.value}
        onChange={binding.onChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
