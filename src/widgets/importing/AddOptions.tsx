import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import type { AddScriptParams } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';

export function AddOptions(params: AddScriptParams) {
  const { t } = useTranslation('importing', { keyPrefix: 'options' });
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={Link}
        title={t('link.title')}
        subtitle={t('link.subtitle')}
        onPress={() => navigation.navigate('Link', params)}
      />
      <ListRow
        icon={ScanLine}
        title={t('scan.title')}
        subtitle={t('scan.subtitle')}
        onPress={() => navigation.navigate('Scan', params)}
      />
      <ListRow
        icon={SquarePen}
        title={t('manual.title')}
        subtitle={t(params.medicationId ? 'manual.scriptSubtitle' : 'manual.subtitle')}
        onPress={() => navigation.navigate('Review', { mode: 'add', ...params })}
      />
    </RowGroup>
  );
}
