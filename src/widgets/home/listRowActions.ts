import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import {
  getScriptReadiness,
  type ScriptReadiness,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import { findFinishedDate } from '../../domain/schedules/finishedCourse';
import { findAsNeededAmount } from '../../domain/schedules/regimen';
import { isBookByDateNear } from '../../domain/visit/bookByDate';

export type RowAction =
  | 'collected'
  | 'count'
  | 'confirmDose'
  | 'check'
  | 'showCode'
  | 'addScript'
  | 'openTrip'
  | 'collectOwing'
  | 'deferRenewal'
  | 'planVisit'
  | 'archive'
  | 'usedOne';

/** These change no record, so a read-only profile keeps them. */
export const VIEWING_ACTIONS: readonly RowAction[] = ['check', 'showCode', 'openTrip', 'planVisit'];

/** Any other script needs nothing from the app at the counter, so only its pickup is left to record. */
const REORDER_ACTIONS: Partial<Record<ScriptReadiness, RowAction>> = {
  codeReady: 'showCode',
  awaitingCode: 'addScript',
  newScriptNeeded: 'planVisit',
};

function listAttentionActions(summary: MedicationSummary, today: CalendarDate): RowAction[] {
  const [reason] = summary.attentionReasons;
  if (!reason) {
    return findFinishedDate(summary.regimen, today) ? ['archive'] : [];
  }
  switch (reason) {
    case 'unsupplied':
      return ['collected', 'count'];
    case 'missedDose':
      return ['confirmDose'];
    case 'damage':
      return ['check'];
    case 'supplyGap':
      return ['count'];
    case 'reorder':
      return [REORDER_ACTIONS[getScriptReadiness(summary)] ?? 'collected'];
    case 'trip':
      return ['openTrip'];
    case 'owing':
      return ['collectOwing'];
    case 'expiry':
    case 'repeatsOut':
      return isBookByDateNear(summary, today) ? ['planVisit'] : ['deferRenewal', 'planVisit'];
  }
}

/** Returns what deals with the medication's most urgent reason for attention, then "Used one". */
export function listRowActions(summary: MedicationSummary, today: CalendarDate): RowAction[] {
  const actions = listAttentionActions(summary, today);
  const canUseOne = findAsNeededAmount(summary.regimen) !== null && summary.totalQuantity > 0;
  return canUseOne ? [...actions, 'usedOne'] : actions;
}
