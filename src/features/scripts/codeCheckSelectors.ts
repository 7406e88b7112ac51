import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import { type CodeCheck, findCodeCheck } from '../../domain/scripts/codeCheck';
import { normalizeCode } from '../../domain/scripts/script';
import type { RootState } from '../../store/types';

export function selectCodeChecks(state: RootState): readonly CodeCheck[] {
  return listOwnedRecords(state.records, 'codeChecks', ROOT_OWNER_ID);
}

export function selectCodeCheck(state: RootState, code: string | null): CodeCheck | null {
  return findCodeCheck(selectCodeChecks(state), code && normalizeCode(code));
}
