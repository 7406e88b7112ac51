import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PillInput, type PillInputProps } from './PillInput';
import { spacing } from '../theme/scales';

export type TextFieldProps = FieldFrameProps &
  Omit<PillInputProps, 'hasError'> & {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    /** The unit after the value, such as "tablets". */
    suffix?: string;
  };

export function TextField({
  label,
  status,
  hint,
  errorMessage,
  suffix,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const suffixText = suffix ? (
    <AppText variant="secondary" color="textSecondary" style={styles.suffix}>
      {suffix}
    </AppText>
  ) : null;
  return (
    <FieldFrame label={label} status={status} hint={hint} errorMessage={errorMessage}>
      <PillInput
        aria-label={label}
        hasError={Boolean(errorMessage)}
        trailing={trailing ?? suffixText}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ suffix: { paddingLeft: spacing.xs, paddingRight: spacing.lg } });
