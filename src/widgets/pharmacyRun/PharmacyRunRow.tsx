import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { MedicationCheckRow } from './MedicationCheckRow';
import { ReadinessBadge } from './ReadinessBadge';
import { getItemResumeDate } from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { useAction } from '../../features/actions/useAction';
import {
  formatItemDetails,
  formatLastPickup,
} from '../../features/pharmacyRun/describePharmacyRun';
import { snoozeItems } from '../../features/pharmacyRun/pharmacyRunThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatMedicationName } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Badge } from '../../shared/ui/Badge';
import { Button } from '../../shared/ui/Button';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';

type PharmacyRunRowProps = { item: PharmacyRunItem; isSelected: boolean; onPress: () => void };

export function PharmacyRunRow({ item, ...rowProps }: PharmacyRunRowProps) {
  const { t } = useTranslation('pharmacyRun');
  const today = useAppSelector(selectToday);
  const { runUndoableAction } = useAction();
  const { summary, owing } = item;
  const nextSupplyDate = owing ? null : summary.nextSupplyDate;
  const hasSupplyGap = summary.attentionReasons.includes('supplyGap');
  const resumeDate = getItemResumeDate(item);
  const lastPickupText = formatLastPickup(item, today);

  return (
    <MedicationCheckRow
      medication={summary.medication}
      subtitle={formatItemDetails(item, today)}
      {...rowProps}
    >
      <WrapRow>
        <ReadinessBadge summary={summary} isOwing={owing !== null} />
        {nextSupplyDate && (
          <Badge
            icon={CalendarClock}
            tone={hasSupplyGap ? 'danger' : 'neutral'}
            label={t(hasSupplyGap ? 'supplyGap' : 'notBefore', {
              date: formatDate(nextSupplyDate, today),
            })}
          />
        )}
        {resumeDate && (
          <Badge
            icon={BellOff}
            tone="neutral"
            label={t('snoozedBadge', { date: formatShortDate(resumeDate, today) })}
          />
        )}
      </WrapRow>
      {lastPickupText ? (
        <AppText variant="secondary" color="textSecondary">
          {lastPickupText}
        </AppText>
      ) : null}
      {resumeDate && (
        <WrapRow>
          <Button
            isSmall
            variant="secondary"
            label={t('snooze.resume')}
            accessibleName={`${t('snooze.resume')}, ${formatMedicationName(summary.medication)}`}
            onPress={() => runUndoableAction(snoozeItems([item], null), t('snooze.resumed'))}
          />
        </WrapRow>
      )}
    </MedicationCheckRow>
  );
}
