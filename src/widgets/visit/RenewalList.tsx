import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrescriberCard } from './PrescriberCard';
import type { Visit } from '../../domain/visit/prepareVisit';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';

type RenewalListProps = { visit: Visit };

export function RenewalList({ visit }: RenewalListProps) {
  const { t } = useTranslation('visit');
  const { appointmentDate, prescriberGroups, renewalCount, unassessedSummaries } = visit;

  if (renewalCount === 0) {
    return unassessedSummaries.length > 0 ? null : (
      <EmptyState
        icon={CircleCheck}
        hue="teal"
        title={t('nothingToRenew.title')}
        message={t(appointmentDate ? 'nothingToRenew.message' : 'nothingToRenew.messageToday')}
      />
    );
  }
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t(appointmentDate ? 'renewalCount' : 'renewalCountToday', { count: renewalCount })}
      </AppText>
      {prescriberGroups.map(group => (
        <PrescriberCard key={group.prescriber} group={group} visit={visit} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.sm },
});
