import type { ReactNode } from 'react';

import { Chip } from '../../shared/ui/Chip';
import { WrapRow } from '../../shared/ui/WrapRow';

type ValueChipsProps = {
  accessibleName: string;
  options: readonly string[];
  value: string | null;
  onChange: (value: string) => void;
  /** Further chips, after `options`. */
  children?: ReactNode;
};

/** The likely values of a text field, each one tap away. */
export function ValueChips({
  accessibleName,
  options,
  value,
  onChange,
  children,
}: ValueChipsProps) {
  if (options.length === 0) {
    return null;
  }
  return (
    <WrapRow role="radiogroup" aria-label={accessibleName}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          isStretched
          isCompact
          label={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
      {children}
    </WrapRow>
  );
}
