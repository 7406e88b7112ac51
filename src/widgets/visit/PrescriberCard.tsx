import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RenewalRow } from './RenewalRow';
import {
  isDueBeforeAppointment,
  type PrescriberGroup,
  type Visit,
} from '../../domain/visit/prepareVisit';
import { formatPrescriber } from '../../features/visit/formatRenewal';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';

type PrescriberCardProps = { group: PrescriberGroup; visit: Visit };

export function PrescriberCard({ group: { prescriber, renewals }, visit }: PrescriberCardProps) {
  const { t } = useTranslation('visit');
  const flaggedCount = renewals.filter(renewal => isDueBeforeAppointment(renewal, visit)).length;

  return (
    <>
      <SectionTitle
        title={joinDetails(
          formatPrescriber(prescriber),
          t('scriptCount', { count: renewals.length }),
        )}
      />
      <Card style={styles.card}>
        <RowGroup isPlain>
          {renewals.map(renewal => (
            <RenewalRow key={renewal.summary.medication.id} renewal={renewal} visit={visit} />
          ))}
        </RowGroup>
        {flaggedCount > 0 && (
          <View style={styles.banner}>
            <Banner tone="warning" message={t('dueBeforeAppointment', { count: flaggedCount })} />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  banner: { marginHorizontal: -spacing.xs, marginBottom: spacing.sm },
});
