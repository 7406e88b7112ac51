import { BillingError, type BillingErrorCode } from '../../services/BillingService';
import { TimeoutError } from '../../utils/withTimeout';

/** Why a request to the store ended without a subscription. */
export type BillingProblem = BillingErrorCode | 'timeout' | 'nothingToRestore';

export function getBillingProblem(error: unknown): BillingProblem {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  return error instanceof BillingError ? error.code : 'failed';
}
