import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { findUsableScript } from '../../domain/scripts/scriptQueries';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { CodeTicket } from '../showCode/CodeTicket';
import { NoCodeTicket } from '../showCode/NoCodeTicket';
import { Ticket } from '../showCode/Ticket';

type CounterTicketProps = { line: CounterLine; isBrightened: boolean };

/** The code of one item, unless it was used or became unusable after the visit began. */
export function CounterTicket({ line: { summary, isRecorded }, isBrightened }: CounterTicketProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'counter' });
  const { medication } = summary;
  const ownerLabel = useOwnerLabel(medication.profileId);
  const script = findUsableScript(summary.scripts);
  useAnnouncement(joinDetails(formatMedicationName(medication), ownerLabel));

  if (isRecorded) {
    return (
      <Ticket medication={medication} subtitle={ownerLabel}>
        <EmptyState
          icon={CircleCheck}
          hue="teal"
          title={t('recorded')}
          message={t('recordedMessage')}
        />
      </Ticket>
    );
  }
  return script ? (
    <CodeTicket medication={medication} script={script} isBrightened={isBrightened} />
  ) : (
    <NoCodeTicket summary={summary} />
  );
}
