import {
  type CodeCheck,
  type CodeStatus,
  findCodeCheck,
  hashCode,
  isUnusableStatus,
} from './codeCheck';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getTimestampAfter } from '../records/recordVersion';

/** A pharmacy can reverse a supply, so an unusable code recovers, but only on the status `active`. */
export function planCodeCheck(
  checks: readonly CodeCheck[],
  code: string,
  status: CodeStatus,
  { today, timestamp, createId }: ChangeContext,
): RecordChange[] {
  const lastCheck = findCodeCheck(checks, code);
  const isConclusive = status === 'active' || isUnusableStatus(status);
  if (isUnusableStatus(lastCheck?.status) && !isConclusive) {
    return [];
  }
  return [
    putRecord('codeChecks', {
      id: lastCheck?.id ?? createId(),
      codeHash: hashCode(code),
      status,
      date: today,
      checkedAt: getTimestampAfter(timestamp, lastCheck ? [lastCheck.checkedAt] : []),
    }),
  ];
}
