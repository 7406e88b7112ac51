import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { describeProblem } from './describeSync';
import { isTransientProblem } from '../../domain/sync/SyncError';
import { selectSyncFailure } from '../../features/sync/syncSelectors';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

export function SyncProblemTask() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const problem = useAppSelector(state => selectSyncFailure(state)?.problem);
  if (!problem || isTransientProblem(problem)) {
    return null;
  }
  return (
    <TaskRow
      tone="warning"
      icon={CloudAlert}
      title={t('banner.title')}
      message={describeProblem(problem).title}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
