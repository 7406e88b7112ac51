import { parseCodeField, type ScriptValues } from './scriptValues';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { MAX_REPEATS } from '../../domain/limits';
import type { ScriptIdentity } from '../../domain/scripts/findSamePrescription';
import { getDefaultExpiryDate, type ScriptDetails } from '../../domain/scripts/script';
import { createIntegerInput } from '../../shared/forms/inputSchemas';

/** Reads the Script section while it is being typed. A blank or invalid field has its default. */
export function readScriptIdentity(
  values: ScriptValues,
  baseScript: Partial<ScriptDetails>,
  today: CalendarDate,
): ScriptIdentity {
  const { code, link } = parseCodeField(values.code);
  const scriptDate = parseCalendarDate(values.scriptDate) ?? today;
  return {
    source: link ? 'link' : (baseScript.source ?? 'manual'),
    code,
    scriptDate,
    expiryDate: parseCalendarDate(values.expiryDate) ?? getDefaultExpiryDate(scriptDate),
    repeatsLeft: createIntegerInput(0, MAX_REPEATS).safeParse(values.repeatsLeft).data ?? 0,
    isFirstSupplyPending: values.isFirstSupplyPending,
  };
}
