import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { PressableScale } from './PressableScale';
import { WrapRow } from './WrapRow';
import { radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type SwatchPickerProps<Value> = {
  label: string;
  options: { value: Value; label: string; swatch: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A radio group of named colours or shapes. */
export function SwatchPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SwatchPickerProps<Value>) {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <WrapRow role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.selected]}
          >
            {option.swatch}
            <AppText
              variant="gridLabel"
              color={option.value === value ? 'accent' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </PressableScale>
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  group: { gap: 0 },
  option: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.cell,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
