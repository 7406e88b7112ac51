import Luggage from 'lucide-react-native/icons/luggage';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatTripDates } from '../../features/trip/formatTrip';
import { selectPastTrips } from '../../features/trip/tripSelectors';
import { deleteTrip } from '../../features/trip/tripThunks';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

export function PastTripList() {
  const { t } = useTranslation('trip');
  const today = useAppSelector(selectToday);
  const trips = useAppSelector(selectPastTrips);
  const { runUndoableAction } = useAction();
  if (trips.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('pastTrips')} />
      <RowGroup>
        {trips.map(trip => (
          <ListRow
            key={trip.id}
            icon={Luggage}
            tone="neutral"
            title={formatTripDates(trip, today)}
            actions={
              <IconButton
                icon={Trash}
                label={t('deleteNamed', { dates: formatTripDates(trip, today) })}
                onPress={() => runUndoableAction(deleteTrip(trip.id), t('deleted'))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
