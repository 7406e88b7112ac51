import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { PauseRow } from './PauseRow';
import { selectIsPauseReviewDue, selectProfilePauses } from '../../features/pauses/pauseSelectors';
import {
  selectActiveProfileId,
  selectIsActiveProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

export function PauseTasks() {
  const { t } = useTranslation('medicationList', { keyPrefix: 'pauseReview' });
  const navigation = useNavigation();
  const profileId = useAppSelector(selectActiveProfileId);
  const isReviewDue = useAppSelector(selectIsPauseReviewDue);
  const pauses = useAppSelector(selectProfilePauses);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  return (
    <>
      {isReviewDue && (
        <TaskRow
          tone="accent"
          icon={ListChecks}
          title={t('title')}
          message={t('offer')}
          onPress={() => navigation.navigate('PauseReview', { profileId })}
        />
      )}
      {pauses.map(pause => (
        <PauseRow isTask key={pause.id} pause={pause} isEditable={!isReadOnly} />
      ))}
    </>
  );
}
