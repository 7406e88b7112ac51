import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { selectSyncStaleness } from '../../features/sync/syncSelectors';
import { Banner } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

/** Shown with a code while this device may not know of another device's pickup. */
export function CodeSyncWarning() {
  const { t } = useTranslation('sync', { keyPrefix: 'codeWarning' });
  const staleness = useAppSelector(selectSyncStaleness);
  return (
    staleness && (
      <Banner tone="warning" icon={CloudAlert} title={t(staleness)} message={t('message')} />
    )
  );
}
