import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions, View } from 'react-native';

import { listCoverageTiles } from './listCoverageTiles';
import { sumBy } from '../../domain/collections';
import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { useAppSelector } from '../../store/hooks';

/** The window width that each character of the values needs in the `heading` variant, with padding. */
const HEADING_WIDTH_PER_CHARACTER = 13.5;

export function CoverageTiles() {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const tiles = listCoverageTiles(
    useAppSelector(selectProfileSummaries),
    useAppSelector(selectToday),
  );
  const characterCount = sumBy(tiles, tile => tile.value.length);
  const isWide = width / fontScale >= characterCount * HEADING_WIDTH_PER_CHARACTER;

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {tiles.map(({ label, value, isAlert }, index) => {
        const color = isAlert ? 'danger' : 'onBrand';
        return (
          <View
            key={label}
            accessible
            style={[
              styles.tile,
              index > 0 && styles.shrinking,
              isLargeText && styles.inlineTile,
              isAlert && styles.alertTile,
            ]}
          >
            <View style={styles.label}>
              {isAlert && <Icon icon={CircleAlert} color={color} size={14} />}
              <AppText
                variant={isAlert ? 'captionStrong' : 'caption'}
                color={color}
                style={styles.shrinking}
              >
                {label}
              </AppText>
            </View>
            <AppText variant={isWide ? 'heading' : 'bodyStrong'} color={color}>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.inset,
    backgroundColor: colors.brandTile,
  },
  inlineTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  alertTile: { backgroundColor: tints.danger },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
}));
