import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Binding, useTextBinding } from './FormField';
import type { Quantity } from '../../domain/quantity/quantity';
import {
  formatContainer,
  formatQuantityInput,
  formatSupplyHint,
  formatUnit,
  getContainerSize,
  parseSupply,
  type SupplyUnits,
} from '../format/formatQuantity';
import { Button } from '../ui/Button';
import { TextField, type TextFieldProps } from '../ui/TextField';

type FormQuantityFieldProps = Pick<
  TextFieldProps,
  'label' | 'aria-label' | 'hint' | 'placeholder' | 'status' | 'isInline'
> & {
  medication: SupplyUnits;
};

/**
 * A quantity for `allowContainers`. The decimal keypad has no letters, so a button switches the
 * unit, and the form's value then ends with the containers' name: "25 pens".
 */
export function FormQuantityField<Values extends FieldValues, Output>({
  control,
  name,
  medication,
  hint,
  ...props
}: Binding<Values, Output, string> & FormQuantityFieldProps) {
  const { t } = useTranslation('stock');
  const { value, onChangeText, ...binding } = useTextBinding({ control, name });
  const [isContainerChosen, setIsContainerChosen] = useState(false);
  const containerSize = getContainerSize(medication);
  const unitName = formatUnit(medication.unit);
  const containerName = formatContainer(medication.form);
  const suffix = ` ${containerName}`;
  // The form can replace the value with one in dose units.
  const isInContainers = isContainerChosen && (value === '' || value.endsWith(suffix));
  const text = isInContainers ? value.slice(0, -suffix.length) : value;
  const [current, other] = isInContainers ? [containerName, unitName] : [unitName, containerName];
  const addSuffix = (amount: string) => (amount.trim() ? amount + suffix : '');

  /** A number that is not whole containers was typed before the switch, and counts containers. */
  function switchUnit(size: Quantity) {
    const quantity = parseSupply(value, medication);
    setIsContainerChosen(!isInContainers);
    onChangeText(
      isInContainers
        ? formatQuantityInput(quantity, medication.unit) || text
        : addSuffix(quantity && quantity % size === 0 ? String(quantity / size) : text),
    );
  }

  return (
    <TextField
      {...props}
      {...binding}
      value={text}
      onChangeText={typedText => onChangeText(isInContainers ? addSuffix(typedText) : typedText)}
      hint={[(value || !hint) && formatSupplyHint(value, medication), hint]
        .filter(Boolean)
        .join('. ')}
      selectTextOnFocus
      doseUnit={medication.unit}
      trailing={
        containerSize ? (
          <Button
            isSmall
            variant="plain"
            icon={ArrowLeftRight}
            label={current}
            accessibleName={t('supply.switchUnit', {
              current,
              other,
              label: props['aria-label'] ?? props.label,
            })}
            onPress={() => switchUnit(containerSize)}
          />
        ) : undefined
      }
    />
  );
}
