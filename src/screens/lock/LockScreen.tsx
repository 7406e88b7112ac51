import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';

import { selectAuthenticationMethod, selectUnlockStatus } from '../../features/lock/lockSelectors';
import { unlockApp } from '../../features/lock/lockThunks';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { HeroScreen } from '../../shared/ui/HeroScreen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function LockScreen() {
  const { t } = useTranslation('lock', { keyPrefix: 'screen' });
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(selectUnlockStatus) === 'failed';
  const isPasscodeOnly = useAppSelector(selectAuthenticationMethod) === 'passcode';

  return (
    <HeroScreen
      title={t('title')}
      footer={
        // Enabled during an attempt too, so that a prompt that never answers cannot block the app.
        <Button
          label={t(isPasscodeOnly ? 'unlockWithPasscode' : 'unlock')}
          icon={isPasscodeOnly ? LockKeyholeOpen : FingerprintPattern}
          onPress={() => dispatch(unlockApp())}
        />
      }
    >
      {isPasscodeOnly && <Banner tone="warning" message={t('biometricsUnavailable')} />}
      {hasFailed && <Banner tone="danger" message={t('failed')} />}
      {!isPasscodeOnly && !hasFailed && (
        <AppText color="textSecondary" align="center">
          {t('instruction')}
        </AppText>
      )}
    </HeroScreen>
  );
}
