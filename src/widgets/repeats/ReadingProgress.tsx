import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type ReadingProgressProps = { readCount: number; totalCount: number };

export function ReadingProgress({ readCount, totalCount }: ReadingProgressProps) {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const label = t('repeats.reading', { current: readCount + 1, total: totalCount });
  // The link that is being read counts as half, so the bar is never empty or full.
  const percentage = ((readCount + 0.5) / totalCount) * 100;
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={readCount}
      style={styles.container}
    >
      <AppText variant="secondaryStrong" color="accent" align="center">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm, padding: spacing.sm },
  track: { borderRadius: radius.pill, backgroundColor: colors.controlTrack },
  bar: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
