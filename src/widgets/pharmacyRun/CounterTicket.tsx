import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { findUsableScript } from '../../domain/scripts/scriptQueries';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { CodeTicket } from '../showCode/CodeTicket';
import { NoCodeTicket } from '../showCode/NoCodeTicket';
import { Ticket } from '../showCode/Ticket';

type CounterTicketProps = { line: CounterLine };

/** What to hold up or ask for, for one item. */
export function CounterTicket({ line: { draft, summary, isRecorded } }: CounterTicketProps) {
  const { t } = useTranslation('pharmacyRun');
  const today = useAppSelector(selectToday);
  const { medication } = summary;
  const ownerLabel = useOwnerLabel(medication.profileId);
  const owing = summary.openOwings.find(({ id }) => id === draft.owingId);
  const script = findUsableScript(summary.scripts);
  useAnnouncement(joinDetails(formatMedicationName(medication), ownerLabel));

  const renderNotice = (notice: ComponentProps<typeof EmptyState>) => (
    <Ticket medication={medication} subtitle={ownerLabel}>
      <EmptyState {...notice} />
    </Ticket>
  );

  if (isRecorded) {
    return renderNotice({
      icon: CircleCheck,
      hue: 'teal',
      title: t('counter.recorded'),
      message: t('counter.recordedMessage'),
    });
  }
  if (owing) {
    return renderNotice({
      icon: Hourglass,
      hue: 'violet',
      title: t('counter.owingTitle', { quantity: formatSupply(owing.quantity, medication) }),
      message: t('counter.owingMessage', { date: formatDate(owing.date, today) }),
    });
  }
  if (!medication.isPrescription) {
    return renderNotice({
      icon: Store,
      title: t('readiness.nonPrescription'),
      message: t('counter.nonPrescriptionMessage'),
    });
  }
  return script ? (
    <CodeTicket medication={medication} script={script} />
  ) : (
    <NoCodeTicket summary={summary} />
  );
}
