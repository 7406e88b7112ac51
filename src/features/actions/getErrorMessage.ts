import { isDiskFullError } from '../../domain/errors/errorCauses';
import { MAX_FREE_MEDICATIONS, MAX_PROFILES } from '../../domain/limits';
import { MAX_QUANTITY } from '../../domain/quantity/quantity';
import { RuleError } from '../../domain/RuleError';
import { formatNumber } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';
import { TimeoutError } from '../../utils/withTimeout';

/** Returns the user's message for a rejected action. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof RuleError) {
    return i18n.t(`errors.${error.code}`, {
      maxMedications: MAX_FREE_MEDICATIONS,
      maxProfiles: MAX_PROFILES,
      maxUnits: formatNumber(MAX_QUANTITY),
    });
  }
  if (isDiskFullError(error)) {
    return i18n.t('errors.diskFull');
  }
  return i18n.t(error instanceof TimeoutError ? 'errors.timeout' : 'errors.saveFailed');
}
