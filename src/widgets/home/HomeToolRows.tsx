import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Luggage from 'lucide-react-native/icons/luggage';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import {
  selectActiveSummaries,
  selectArchivedSummaries,
} from '../../features/medications/medicationSelectors';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { PauseProfileRow } from '../pauses/PauseProfileRow';
import { CountAllRow } from '../stock/CountAllRow';

type HomeToolRowsProps = { hasMedications: boolean };

/** The rows after the last medication. */
export function HomeToolRows({ hasMedications }: HomeToolRowsProps) {
  const { t } = useTranslation(['home', 'pharmacyRun']);
  const navigation = useNavigation();
  const archivedCount = useAppSelector(state => selectArchivedSummaries(state).length);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  // The run covers every profile, and is a task while anything is due.
  const hasIdleRun = useAppSelector(
    state =>
      selectActiveSummaries(state).length > 0 && selectPharmacyRun(state).dueItems.length === 0,
  );
  if (!hasMedications && !hasIdleRun && archivedCount === 0) {
    return null;
  }

  return (
    <RowGroup>
      {hasMedications && !isReadOnly && <CountAllRow />}
      {hasMedications && (
        <ListRow
          icon={Luggage}
          title={t('trip.title')}
          subtitle={t('trip.subtitle')}
          onPress={() => navigation.navigate('Trip')}
        />
      )}
      {hasMedications && !isReadOnly && <PauseProfileRow />}
      {hasIdleRun && (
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
