import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import { type CodeCheck, type CodeStatus, findCodeCheck } from '../../domain/scripts/codeCheck';
import type { RootState } from '../../store/types';

export function selectCodeChecks(state: RootState): readonly CodeCheck[] {
  return listOwnedRecords(state.records, 'codeChecks', ROOT_OWNER_ID);
}

export function selectCodeStatus(state: RootState, code: string | null): CodeStatus | undefined {
  return findCodeCheck(selectCodeChecks(state), code)?.status;
}
