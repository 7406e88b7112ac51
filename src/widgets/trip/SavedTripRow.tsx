import { useNavigation } from '@react-navigation/native';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../domain/trip/trip';
import { selectToday } from '../../features/session/sessionSelectors';
import { describeTripStatus } from '../../features/trip/describeTrip';
import { formatTripDates } from '../../features/trip/formatTrip';
import { useTripItems } from '../../features/trip/useTripItems';
import { ListRow } from '../../shared/ui/ListRow';
import { useAppSelector } from '../../store/hooks';

type SavedTripRowProps = { trip: Trip };

/** A trip that has not ended, with the headline of its plan. */
export function SavedTripRow({ trip }: SavedTripRowProps) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { tone, title } = describeTripStatus(useTripItems(trip), trip, today);
  return (
    <ListRow
      icon={PlaneTakeoff}
      tone={tone}
      title={t('rowTitle', { dates: formatTripDates(trip, today) })}
      subtitle={title}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    />
  );
}
