import { useNavigation } from '@react-navigation/native';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/trip/trip';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { describeTripStatus } from '../../features/trip/describeTrip';
import { formatTripDates } from '../../features/trip/formatTrip';
import { selectCurrentTrips } from '../../features/trip/tripSelectors';
import { useTripItems } from '../../features/trip/useTripItems';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

export function TripTasks() {
  return useAppSelector(selectCurrentTrips).map(trip => <TripRow key={trip.id} trip={trip} />);
}

type TripRowProps = { trip: Trip };

/** A trip that has not ended, with the headline of its plan. */
function TripRow({ trip }: TripRowProps) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { tone, title } = describeTripStatus(useTripItems(trip), trip, today);
  return (
    <TaskRow
      icon={PlaneTakeoff}
      tone={tone}
      title={t('rowTitle', { dates: formatTripDates(trip, today) })}
      message={title}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    />
  );
}
