import { sortBy } from 'es-toolkit/array';

import type { Script } from './script';
import { groupBy } from '../collections';
import { putRecord, type RecordChange } from '../records/recordChange';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';

/**
 * A medication that was entered on two devices is two records, and a pickup dispenses the code of
 * only one. So a code stays with the medication that collected it, or else that saved it first.
 */
export function planDuplicateCodeSupersession(index: RecordIndex): RecordChange[] {
  const scripts = listAllRecords(index, 'scripts').filter(
    script => script.code !== null && script.savedState !== 'superseded',
  );
  const isUncollected = ({ medicationId, code }: Script) =>
    !listOwnedRecords(index, 'stockEvents', medicationId).some(
      event => event.kind === 'pickup' && event.code === code,
    );
  return [...groupBy(scripts, script => script.code).values()]
    .filter(copies => copies.length > 1)
    .flatMap(copies => {
      const [keptScript] = sortBy(copies, [isUncollected, 'activatedAt', 'id']);
      return copies.filter(script => script.medicationId !== keptScript?.medicationId);
    })
    .map(script => putRecord('scripts', { ...script, savedState: 'superseded' }));
}
