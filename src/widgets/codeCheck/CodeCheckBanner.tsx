import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { formatCodeCheck } from './formatCodeCheck';
import {
  type CodeCheck,
  isConfirmedStatus,
  isUnusableStatus,
} from '../../domain/scripts/codeCheck';
import type { ScriptPageErrorCode } from '../../services/ScriptPageService';
import { Banner } from '../../shared/ui/Banner';

type CodeCheckBannerProps = {
  check: CodeCheck | null;
  /** Why the request that the user has just made failed. */
  errorCode?: ScriptPageErrorCode | null;
};

/** Says what eRx last reported of a code, or why it could not be asked. */
export function CodeCheckBanner({ check, errorCode }: CodeCheckBannerProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'check' });
  if (check && isUnusableStatus(check.status)) {
    return <Banner tone="danger" message={formatCodeCheck(check)} />;
  }
  if (errorCode === 'network') {
    return <Banner tone="warning" icon={WifiOff} message={t('offline')} />;
  }
  if (errorCode && check?.status !== 'refused') {
    return <Banner tone="warning" message={t('failed')} />;
  }
  return (
    check && (
      <Banner
        tone={isConfirmedStatus(check.status) ? 'success' : 'warning'}
        message={formatCodeCheck(check)}
      />
    )
  );
}
