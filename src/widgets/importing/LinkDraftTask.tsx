import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { selectLinkDrafts } from '../../features/importing/linkDraftSelectors';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

export function LinkDraftTask() {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  const navigation = useNavigation();
  const count = useAppSelector(state => selectLinkDrafts(state).length);
  if (count === 0) {
    return null;
  }

  return (
    <TaskRow
      tone="accent"
      icon={Link}
      title={t('waiting', { count })}
      message={t('bannerMessage', { count })}
      onPress={() => navigation.navigate('Link')}
    />
  );
}
