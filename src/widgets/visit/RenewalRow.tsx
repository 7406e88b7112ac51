import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Renewal } from '../../domain/visit/assessRenewal';
import {
  isBookingOverdue,
  isDueBeforeAppointment,
  type Visit,
} from '../../domain/visit/prepareVisit';
import { listDoseLines } from '../../features/documents/listDoseLines';
import { formatBookBy, listRenewalReasons } from '../../features/visit/formatRenewal';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { MedicationRow } from '../../shared/ui/MedicationRow';

type RenewalRowProps = { renewal: Renewal; visit: Visit };

export function RenewalRow({ renewal, visit }: RenewalRowProps) {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { medication } = renewal.summary;
  const doseLines = listDoseLines(renewal.summary, visit.today);
  const name = formatMedicationName(medication);
  const reasons = listRenewalReasons(renewal, visit.today);
  const details = joinDetails(
    ...reasons,
    formatBookBy(renewal, visit),
    isDueBeforeAppointment(renewal, visit) && t('beforeAppointment'),
  );

  return (
    <MedicationRow
      aria-label={joinDetails(name, details, ...doseLines)}
      medication={medication}
      subtitle={[...doseLines, ...(isLargeText ? [details] : reasons)].join('\n')}
      trailing={isLargeText ? undefined : <BookByLabel renewal={renewal} visit={visit} />}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
    />
  );
}

function BookByLabel({ renewal, visit }: RenewalRowProps) {
  const { t } = useTranslation('visit');
  if (!renewal.bookByDate) {
    return null;
  }
  if (isBookingOverdue(renewal, visit)) {
    return (
      <View style={styles.label}>
        <Icon icon={CircleAlert} color="danger" size={16} />
        <AppText variant="secondaryStrong" color="danger">
          {t('bookNow')}
        </AppText>
      </View>
    );
  }
  const isFlagged = isDueBeforeAppointment(renewal, visit);
  return (
    <View style={styles.label}>
      <AppText variant="caption" color="textSecondary">
        {t('bookByLabel')}
      </AppText>
      <View style={styles.date}>
        {isFlagged && <Icon icon={TriangleAlert} color="warning" size={14} />}
        <AppText variant="bodyStrong" color={isFlagged ? 'warning' : 'text'}>
          {formatShortDate(renewal.bookByDate, visit.today)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end' },
  date: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
