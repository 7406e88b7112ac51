import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { selectIsLockEnabled } from '../../features/lock/lockSelectors';
import { setLockEnabled } from '../../features/lock/lockThunks';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useAppSelector } from '../../store/hooks';

export function LockSettingsRow() {
  const { t } = useTranslation('lock', { keyPrefix: 'settings' });
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const { runAction } = useAction();

  return (
    <SwitchRow
      icon={FingerprintPattern}
      title={t('title')}
      subtitle={t('subtitle')}
      isOn={isLockEnabled}
      onChange={isOn => runAction(setLockEnabled(isOn))}
    />
  );
}
