import { omit } from 'es-toolkit/object';

import { selectDamageReports } from './damageSelectors';
import { planCheckCompletion, planReportDeletion } from '../../domain/damage/damageChanges';
import { putRecord } from '../../domain/records/recordChange';
import { AS_NEEDED_REGIMEN, findLatestSchedule } from '../../domain/schedules/regimen';
import { planDoseChange } from '../../domain/schedules/scheduleChanges';
import { requireSummary } from '../medications/medicationSelectors';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function confirmCode(medicationId: string): CommitThunk {
  return commitChanges('codeConfirmed', state =>
    planCheckCompletion(selectDamageReports(state), [{ medicationId, kind: 'code' }]),
  );
}

/** Accepts the regimen that is shown. With no readable schedule, that stores "as needed". */
export function confirmDose(medicationId: string): CommitThunk {
  return commitChanges('doseConfirmed', (state, { today }) => {
    const { records } = requireSummary(state, medicationId);
    const schedule = findLatestSchedule(records.schedules);
    if (schedule) {
      return [
        putRecord('schedules', omit(schedule, ['hasStrengthConflict'])),
        ...planCheckCompletion(selectDamageReports(state), [{ medicationId, kind: 'dose' }]),
      ];
    }
    return planDoseChange(medicationId, records, { ...AS_NEEDED_REGIMEN, startDate: today }, today);
  });
}

export function dismissDamageNotice(table: string): CommitThunk {
  return commitChanges('damageNoticeDismissed', state =>
    selectDamageReports(state)
      .filter(report => report.table === table && report.pendingChecks.length === 0)
      .map(planReportDeletion),
  );
}
