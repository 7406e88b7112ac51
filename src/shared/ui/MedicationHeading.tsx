import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { MedicationAvatar } from './MedicationAvatar';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../format/formatText';
import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

type MedicationHeadingProps = { medication: Medication; subtitle?: string };

/** The avatar, name and strength at the top of a card that is about one medication. */
export function MedicationHeading({ medication, subtitle }: MedicationHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <MedicationAvatar medication={medication} />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatMedicationName(medication)}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
