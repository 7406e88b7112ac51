import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { formatItemCounts } from '../../features/pharmacyRun/describePharmacyRun';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { selectHasSeveralProfiles } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { joinDetails } from '../../shared/format/formatText';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

export function PharmacyRunTask() {
  const { t } = useTranslation('pharmacyRun');
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { dueItems } = useAppSelector(selectPharmacyRun);
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  return dueItems.length === 0 ? null : (
    <TaskRow
      tone="accent"
      icon={ShoppingBag}
      title={t('tileTitle')}
      message={joinDetails(hasSeveralProfiles && t('everyone'), formatItemCounts(dueItems, today))}
      onPress={() => navigation.navigate('PharmacyRun')}
    />
  );
}
