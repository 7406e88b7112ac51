import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { PressableScale } from './PressableScale';
import { sumBy } from '../../domain/collections';
import { estimateTextWidth } from '../theme/estimateTextWidth';
import { minHeight, radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The segments share one row, so their labels grow only as far as it allows. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  // 0 until the first layout.
  const [trackWidth, setTrackWidth] = useState(0);
  const paddingWidth = 2 * (TRACK_PADDING + options.length * spacing.sm);
  const labelsWidth = sumBy(options, ({ label }) => estimateTextWidth(label, 'secondaryStrong'));
  const maxScale = ((trackWidth || windowWidth) - paddingWidth) / labelsWidth;

  return (
    <View
      role="tablist"
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            // iOS has no trait for this role, so the hint names it.
            accessibilityHint={t('tabPosition', { current: index + 1, total: options.length })}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <FontScaleLimit maxScale={maxScale}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </FontScaleLimit>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.card,
    backgroundColor: colors.controlTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.controlThumb, boxShadow: shadows.raised },
}));
