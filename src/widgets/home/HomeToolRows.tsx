import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Luggage from 'lucide-react-native/icons/luggage';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { selectArchivedSummaries } from '../../features/medications/medicationSelectors';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { selectCurrentTrips } from '../../features/trip/tripSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { PauseProfileRow } from '../pauses/PauseProfileRow';
import { CountAllRow } from '../stock/CountAllRow';
import { SavedTripRow } from '../trip/SavedTripRow';

type HomeToolRowsProps = { hasMedications: boolean };

/** The rows after the last card. */
export function HomeToolRows({ hasMedications }: HomeToolRowsProps) {
  const { t } = useTranslation(['home', 'pharmacyRun']);
  const isPharmacyRunDue = useAppSelector(selectPharmacyRun).dueItems.length > 0;
  const navigation = useNavigation();
  const archivedCount = useAppSelector(state => selectArchivedSummaries(state).length);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const trips = useAppSelector(selectCurrentTrips);
  if (!hasMedications && archivedCount === 0 && trips.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {hasMedications && !isReadOnly && <CountAllRow />}
      {trips.map(trip => (
        <SavedTripRow key={trip.id} trip={trip} />
      ))}
      {hasMedications && (
        <ListRow
          icon={Luggage}
          title={t('trip.title')}
          subtitle={t('trip.subtitle')}
          onPress={() => navigation.navigate('Trip')}
        />
      )}
      {hasMedications && <PauseProfileRow />}
      {hasMedications && !isPharmacyRunDue && (
        <ListRow
          icon={ShoppingBag}
          title={t('pharmacyRun:tileTitle')}
          subtitle={t('pharmacyRun:counts.none')}
          onPress={() => navigation.navigate('PharmacyRun')}
        />
      )}
      {archivedCount > 0 && (
        <ListRow
          icon={Archive}
          title={t('archive.title')}
          subtitle={t('archive.count', { count: archivedCount })}
          onPress={() => navigation.navigate('Archive')}
        />
      )}
    </RowGroup>
  );
}
