import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PillInput } from './PillInput';
import type { DoseUnit } from '../../domain/medications/medication';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { ONE_UNIT, type Quantity } from '../../domain/quantity/quantity';
import { formatNumber } from '../format/formatQuantity';
import { minHeight, spacing } from '../theme/scales';
import type { Tone } from '../theme/themes';
import { useIsLargeText } from '../theme/useIsLargeText';

export type QuantityStepperProps = {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  unit?: DoseUnit;
  step?: Quantity;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
};

/** A number that can be stepped or typed. */
export function QuantityStepper({
  label,
  icon,
  tone,
  unit,
  step = ONE_UNIT,
  errorMessage,
  ...inputProps
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const stepCount = (parseQuantity(inputProps.value) ?? 0) / step;
  // The first press gives a whole unit: a half that nobody noticed would double the days left.
  const firstStepCount = Math.ceil(ONE_UNIT / step);
  const setStepCount = (count: number) => inputProps.onChangeText(formatNumber(count * step, unit));

  return (
    <FieldFrame errorMessage={errorMessage}>
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={[styles.label, !isLargeText && styles.growing]}>
          {icon && <Icon icon={icon} color={tone} />}
          <AppText style={styles.growing}>{label}</AppText>
        </View>
        <View style={styles.row}>
          <IconButton
            isRepeatable
            icon={Minus}
            variant="accent"
            label={t('actions.decrease', { label })}
            isDisabled={stepCount === 0}
            onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
          />
          <PillInput
            {...inputProps}
            aria-label={label}
            hasError={Boolean(errorMessage)}
            inputMode="decimal"
            placeholder="0"
            selectTextOnFocus
            containerStyle={isLargeText ? styles.growing : styles.inputContainer}
            style={styles.input}
          />
          <IconButton
            isRepeatable
            icon={Plus}
            variant="accent"
            label={t('actions.increase', { label })}
            onPress={() =>
              setStepCount(stepCount === 0 ? firstStepCount : Math.floor(stepCount) + 1)
            }
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
  inputContainer: { width: 58 },
  input: {
    minHeight: minHeight.touchTarget,
    paddingVertical: spacing.sm,
    paddingLeft: 0,
    paddingRight: 0,
    textAlign: 'center',
    fontWeight: '600',
  },
});
