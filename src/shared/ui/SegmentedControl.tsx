import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { minHeight, radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            // iOS has no trait for this role, so the hint names it.
            accessibilityHint={t('tabPosition', { current: index + 1, total: options.length })}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: colors.controlTrack,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.controlThumb, boxShadow: shadows.raised },
}));
