import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { radius, spacing } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type StepProgressProps = { stepIndex: number; stepCount: number };

export function StepProgress({ stepIndex, stepCount }: StepProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('stepCount', { current: stepIndex + 1, total: stepCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.controlTrack },
  reachedSegment: { backgroundColor: colors.accent },
}));
