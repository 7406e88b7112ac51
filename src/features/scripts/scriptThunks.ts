import { selectCodeChecks } from './codeCheckSelectors';
import type { CodeStatus } from '../../domain/scripts/codeCheck';
import { planCodeCheck } from '../../domain/scripts/planCodeCheck';
import type { Script } from '../../domain/scripts/script';
import { planScriptReactivation } from '../../domain/scripts/scriptChanges';
import { planScriptMove, planScriptMoveWithPickups } from '../../domain/scripts/scriptMove';
import { planScriptRemoval } from '../../domain/scripts/scriptRemoval';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function reactivateScript(medicationId: string, scriptId: string): CommitThunk {
  return commitChanges('scriptReactivated', (state, context) =>
    planScriptReactivation(requireSummary(state, medicationId).scripts, scriptId, context),
  );
}

export function deleteScript({ id, medicationId }: Script): CommitThunk {
  return commitChanges('scriptDeleted', (state, context) =>
    planScriptRemoval(requireSummary(state, medicationId), id, context),
  );
}

export function moveScript(
  { id, medicationId }: Script,
  targetMedicationId: string,
  { shouldMovePickups = false } = {},
): CommitThunk {
  const planMove = shouldMovePickups ? planScriptMoveWithPickups : planScriptMove;
  return commitChanges('scriptMoved', (state, context) => {
    const target = requireSummary(state, targetMedicationId);
    return planMove(requireSummary(state, medicationId), id, target, context);
  });
}

export function recordCodeCheck(code: string, status: CodeStatus): CommitThunk {
  return commitChanges('codeChecked', (state, context) =>
    planCodeCheck(selectCodeChecks(state), code, status, context),
  );
}
