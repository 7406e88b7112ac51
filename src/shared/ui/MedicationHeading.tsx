import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MedicationAvatar } from './MedicationAvatar';
import { Subtitle } from './Subtitle';
import { WholeWordText } from './WholeWordText';
import type { Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../format/formatText';
import { spacing } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';

const AVATAR_SIZE = 48;

type MedicationHeadingProps = { medication: Medication; subtitle?: string };

/** The avatar, name and strength at the top of a card that is about one medication. */
export function MedicationHeading({ medication, subtitle }: MedicationHeadingProps) {
  const isLargeText = useIsLargeText();
  const textWidth =
    useWindowDimensions().width -
    2 * (spacing.md + spacing.xl) -
    (isLargeText ? 0 : AVATAR_SIZE + spacing.md);
  return (
    <View style={styles.row}>
      {!isLargeText && <MedicationAvatar medication={medication} size={AVATAR_SIZE} />}
      <View style={styles.text}>
        <WholeWordText role="heading" variant="heading" maxWidth={textWidth}>
          {formatMedicationName(medication)}
        </WholeWordText>
        <Subtitle text={subtitle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
