import type { ResolvedScript } from './script';
import { getScript } from './scriptQueries';
import { RuleError } from '../RuleError';

/** Throws if the script or a later supply was dispensed, even if no pickup of it is recorded. */
export function getUnusedScript(
  scripts: readonly ResolvedScript[],
  scriptId: string,
): ResolvedScript {
  const script = getScript(scripts, scriptId);
  if (script.isUsed) {
    throw new RuleError('scriptAlreadyDispensed', `script ${scriptId} has state ${script.state}`);
  }
  return script;
}
