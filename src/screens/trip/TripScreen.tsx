import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalendarDate, getLaterDate } from '../../domain/calendar/calendarDate';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/session/sessionSelectors';
import { EmptyState } from '../../shared/ui/EmptyState';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { TripDateRow } from '../../widgets/trip/TripDateRow';
import { TripPlan } from '../../widgets/trip/TripPlan';

export function TripScreen() {
  const { t } = useTranslation('trip');
  const today = useAppSelector(selectToday);
  const ownerLabel = useOwnerLabel(useAppSelector(selectActiveProfileId));
  const [chosenStartDate, setStartDate] = useState<CalendarDate | null>(null);
  const [chosenEndDate, setEndDate] = useState<CalendarDate | null>(null);

  // Midnight can pass while the screen is open, and a later departure can overtake the return.
  const startDate = chosenStartDate && getLaterDate(chosenStartDate, today);
  const minEndDate = startDate ?? today;
  const endDate = chosenEndDate && chosenEndDate >= minEndDate ? chosenEndDate : null;

  return (
    <Screen title={t('title')} subtitle={ownerLabel}>
      <RowGroup>
        <TripDateRow
          icon={PlaneTakeoff}
          label={t('startDate')}
          date={startDate}
          minDate={today}
          onSelect={setStartDate}
        />
        <TripDateRow
          icon={House}
          label={t('endDate')}
          date={endDate}
          minDate={minEndDate}
          onSelect={setEndDate}
        />
      </RowGroup>
      {startDate && endDate ? (
        <TripPlan startDate={startDate} endDate={endDate} ownerLabel={ownerLabel} />
      ) : (
        <EmptyState icon={Luggage} hue="teal" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}
