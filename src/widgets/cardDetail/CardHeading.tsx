import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { getRepeatsLeft } from '../../domain/scripts/scriptQueries';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';

/** A longer name takes the smaller style, so that one long word fits a narrow phone. */
const MAX_TITLE_LENGTH = 16;

type CardHeadingProps = { summary: MedicationSummary };

export function CardHeading({ summary: { medication, currentScript } }: CardHeadingProps) {
  const { t } = useTranslation('cardDetail');
  const isLargeText = useIsLargeText();
  const repeats =
    medication.isPrescription &&
    currentScript &&
    t('repeatsLeft', { count: getRepeatsLeft(currentScript) });
  return (
    <View style={styles.heading}>
      {!isLargeText && <MedicationAvatar medication={medication} size={60} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={medication.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {medication.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(medication.strength, repeats)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
