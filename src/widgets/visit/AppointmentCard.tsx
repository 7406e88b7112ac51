import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Visit } from '../../domain/visit/prepareVisit';
import { useAction } from '../../features/actions/useAction';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { setAppointmentDate } from '../../features/visit/visitThunks';
import { formatDateWithDistance } from '../../shared/format/formatDate';
import { Button } from '../../shared/ui/Button';
import { Calendar } from '../../shared/ui/Calendar';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

type AppointmentCardProps = { profileId: string; visit: Visit };

export function AppointmentCard({
  profileId,
  visit: { appointmentDate, today },
}: AppointmentCardProps) {
  const { t } = useTranslation('visit', { keyPrefix: 'appointment' });
  const ownerLabel = useOwnerLabel(profileId);
  const { runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function saveDate(date: CalendarDate | null) {
    runAction(setAppointmentDate(profileId, date), { onSuccess: closeSheet });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarIcon}
          label={t('label')}
          title={appointmentDate ? formatDateWithDistance(appointmentDate, today) : t('choose')}
          subtitle={appointmentDate ? undefined : t('hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={t('sheetTitle')}
        subtitle={ownerLabel}
        onClose={closeSheet}
      >
        <Calendar value={appointmentDate} minDate={today} onSelect={saveDate} />
        {appointmentDate && (
          <Button label={t('clear')} variant="neutral" onPress={() => saveDate(null)} />
        )}
      </Sheet>
    </>
  );
}
