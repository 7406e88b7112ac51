import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type OptionRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> & {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={
        <View style={[styles.indicator, styles[rowProps.role], isSelected && styles.selected]}>
          {isSelected && <Icon icon={Check} color="textInverse" size={16} />}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
