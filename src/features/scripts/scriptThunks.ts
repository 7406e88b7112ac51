import { selectCodeChecks } from './codeCheckSelectors';
import { assertCodeReusable } from '../../domain/medications/assertCodeReusable';
import type { CodeStatus } from '../../domain/scripts/codeCheck';
import { planCodeCheck } from '../../domain/scripts/planCodeCheck';
import type { Script } from '../../domain/scripts/script';
import { planScriptReactivation } from '../../domain/scripts/scriptChanges';
import { planScriptMove, planScriptMoveWithPickups } from '../../domain/scripts/scriptMove';
import { planScriptRemoval } from '../../domain/scripts/scriptRemoval';
import { requireSummary, selectAllSummaries } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function reactivateScript(medicationId: string, scriptId: string): CommitThunk {
  return commitChanges('scriptReactivated', (state, context) => {
    const summary = requireSummary(state, medicationId);
    assertCodeReusable(selectAllSummaries(state), summary, scriptId);
    return planScriptReactivation(summary.scripts, scriptId, context);
  });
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
    const source = requireSummary(state, medicationId);
    assertCodeReusable(selectAllSummaries(state), source, id);
    return planMove(source, id, requireSummary(state, targetMedicationId), context);
  });
}

export function recordCodeCheck(code: string, status: CodeStatus): CommitThunk {
  return commitChanges('codeChecked', (state, context) =>
    planCodeCheck(selectCodeChecks(state), code, status, context),
  );
}
