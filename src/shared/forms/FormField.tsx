import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/scales';
import { DateField, type DateFieldProps } from '../ui/DateField';
import { QuantityStepper, type QuantityStepperProps } from '../ui/QuantityStepper';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';
import { TextField, type TextFieldProps } from '../ui/TextField';

// The kit's inputs, bound to one field of a react-hook-form form.

export type Binding<Values extends FieldValues, Output, FieldValue> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, FieldValue>;
};

type Unbound<Props> = Omit<Props, 'value' | 'onChangeText' | 'errorMessage' | 'ref'>;

export function useTextBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output, string>,
) {
  const { field, fieldState } = useController(binding);
  return {
    ref: field.ref,
    value: field.value as string,
    onChangeText: field.onChange,
    errorMessage: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output, string> & Unbound<TextFieldProps>) {
  return <TextField {...props} {...useTextBinding({ control, name })} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output, string> & Unbound<DateFieldProps>) {
  return <DateField {...props} {...useTextBinding({ control, name })} />;
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output, string> & Unbound<QuantityStepperProps>) {
  return <QuantityStepper {...props} {...useTextBinding({ control, name })} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output, boolean> &
  Omit<SwitchRowProps, 'isOn' | 'onChange'> &
  Partial<Pick<SwitchRowProps, 'onChange'>>) {
  const { field } = useController({ control, name });
  return (
    <View style={styles.switchRow}>
      <SwitchRow onChange={field.onChange} {...props} isOn={field.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, since a form already spaces its fields.
  switchRow: { marginVertical: -spacing.md },
});
