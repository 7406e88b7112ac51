import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const CORNER_SIZE = 40;
const CORNER_WIDTH = 4;

type FrameGuideProps = { isReading: boolean };

/** Corner marks over the camera image, and the progress of reading a photo. */
export function FrameGuide({ isReading }: FrameGuideProps) {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(isReading ? t('camera.reading') : undefined);

  return (
    <View style={[styles.container, isReading && styles.dimmed]}>
      <View style={styles.frame}>
        {CORNERS.map(corner => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
        {isReading && (
          <View style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <AppText variant="bodyStrong" style={styles.progressText}>
              {t('camera.reading')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, padding: spacing.lg },
  dimmed: { backgroundColor: colors.scrim },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.cell,
    borderColor: colors.onBrand,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  progressText: { flexShrink: 1 },
}));
