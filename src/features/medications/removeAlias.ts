import { requireSummary } from './medicationSelectors';
import { putRecord } from '../../domain/records/recordChange';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function removeAlias(medicationId: string, alias: string): CommitThunk {
  return commitChanges('aliasRemoved', state => {
    const { medication } = requireSummary(state, medicationId);
    const aliases = medication.aliases.filter(other => other !== alias);
    return [putRecord('medications', { ...medication, aliases })];
  });
}
