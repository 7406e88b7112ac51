import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { PauseRow } from './PauseRow';
import { selectIsPauseReviewDue } from '../../features/pauses/selectIsPauseReviewDue';
import { selectProfilePauses } from '../../features/pauses/selectProfilePauses';
import {
  selectActiveProfileId,
  selectIsActiveProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';

export function ProfilePauseCard() {
  const { t } = useTranslation('medicationList', { keyPrefix: 'pauseReview' });
  const navigation = useNavigation();
  const profileId = useAppSelector(selectActiveProfileId);
  const isReviewDue = useAppSelector(selectIsPauseReviewDue);
  const pauses = useAppSelector(selectProfilePauses);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  if (pauses.length === 0 && !isReviewDue) {
    return null;
  }
  return (
    <RowGroup>
      {isReviewDue && (
        <ListRow
          icon={ListChecks}
          title={t('title')}
          subtitle={t('offer')}
          onPress={() => navigation.navigate('PauseReview', { profileId })}
        />
      )}
      {pauses.map(pause => (
        <PauseRow key={pause.id} pause={pause} isEditable={!isReadOnly} />
      ))}
    </RowGroup>
  );
}
