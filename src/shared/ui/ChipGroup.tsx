import type { LucideIcon } from 'lucide-react-native';

import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { WrapRow } from './WrapRow';

type ChipGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => void;
  errorMessage?: string;
};

/** A labelled single choice. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  errorMessage,
}: ChipGroupProps<Value>) {
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <WrapRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            isStretched
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}
