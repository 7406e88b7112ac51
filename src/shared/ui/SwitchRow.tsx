import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from '../theme/useTheme';

export type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A tap anywhere on the row toggles the switch. Only the switch is a control for assistive technology. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={rowProps.isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.controlOutline, true: colors.accent }}
          ios_backgroundColor={colors.controlOutline}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}
