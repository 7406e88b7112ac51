import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';

export function CountAllRow() {
  const { t } = useTranslation('stock', { keyPrefix: 'countAll' });
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Hash}
      title={t('title')}
      subtitle={t('rowSubtitle')}
      onPress={() => navigation.navigate('CountAll')}
    />
  );
}
