import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { getRepeatsLeft } from '../../domain/scripts/scriptQueries';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { WholeWordText } from '../../shared/ui/WholeWordText';

const AVATAR_SIZE = 60;

type MedicationDetailHeadingProps = { summary: MedicationSummary };

export function MedicationDetailHeading({
  summary: { medication, currentScript },
}: MedicationDetailHeadingProps) {
  const { t } = useTranslation('medicationDetail');
  const isLargeText = useIsLargeText();
  const textWidth =
    useWindowDimensions().width -
    2 * (spacing.md + spacing.xs) -
    (isLargeText ? 0 : AVATAR_SIZE + spacing.md);
  const repeats =
    medication.isPrescription &&
    currentScript &&
    t('repeatsLeft', { count: getRepeatsLeft(currentScript) });
  return (
    <View style={styles.heading}>
      {!isLargeText && <MedicationAvatar medication={medication} size={AVATAR_SIZE} />}
      <View style={styles.text}>
        <WholeWordText role="heading" variant="title" maxWidth={textWidth}>
          {medication.name}
        </WholeWordText>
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
