import { pickBy } from 'es-toolkit/object';

import { getBaseScript, type ReviewSources } from './reviewValues';
import { createScriptValues, parseCodeField, type ScriptValues } from './scriptValues';
import { addMonths, type CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import type { ImportedFields } from '../../domain/importing/importedScript';
import { isPrescriberToken, isScriptToken } from '../../domain/importing/scriptToken';
import { hasOwnRecord } from '../../domain/scripts/script';
import { formatDateInput } from '../../shared/format/formatDate';

// Each edit takes the Script section's values and returns them with the fields that depend on it.

type EditContext = ReviewSources & { today: CalendarDate };

const INHERITED_FIELDS = ['repeatsLeft', 'scriptDate', 'expiryDate'] as const;
type InheritedField = (typeof INHERITED_FIELDS)[number];

/** True while a field holds what was prefilled from a saved prescription. */
function isInherited(values: ScriptValues, name: InheritedField, sources: ReviewSources): boolean {
  return (
    sources.imported?.fields[name] === undefined &&
    values[name] === createScriptValues(getBaseScript(sources))[name]
  );
}

function clearInheritedValues(values: ScriptValues, sources: ReviewSources): ScriptValues {
  const names = INHERITED_FIELDS.filter(name => isInherited(values, name, sources));
  return {
    ...values,
    ...Object.fromEntries(names.map(name => [name, ''])),
    validityMonths: names.includes('expiryDate') ? null : values.validityMonths,
  };
}

/** True if the form was prefilled with a supply that an original's code cannot be for. */
function isPrefilledWithRepeat(sources: ReviewSources): boolean {
  const { editedScript } = sources;
  if (editedScript && hasOwnRecord(editedScript)) {
    return editedScript.code !== null && !isPrescriberToken(editedScript.code);
  }
  return !getBaseScript(sources).isFirstSupplyPending;
}

/** While the script date is incomplete, the expiry date stays as it is. */
export function changeValidity(
  values: ScriptValues,
  validityMonths: number,
  today: CalendarDate,
): ScriptValues {
  const scriptDate = values.scriptDate.trim() ? parseCalendarDate(values.scriptDate) : today;
  const expiryDate = scriptDate
    ? formatDateInput(addMonths(scriptDate, validityMonths))
    : values.expiryDate;
  return { ...values, validityMonths, expiryDate };
}

/** A new script with a date of its own is another prescription, so it drops the inherited expiry date. */
export function changeScriptDate(
  values: ScriptValues,
  scriptDate: string,
  context: EditContext,
): ScriptValues {
  if (values.validityMonths !== null) {
    return changeValidity({ ...values, scriptDate }, values.validityMonths, context.today);
  }
  const isExpiryStale = context.mode === 'add' && isInherited(values, 'expiryDate', context);
  return { ...values, scriptDate, expiryDate: isExpiryStale ? '' : values.expiryDate };
}

/** On a saved script the switch is a correction. On a predicted repeat it starts a new prescription. */
export function changeFirstSupply(
  values: ScriptValues,
  isFirstSupplyPending: boolean,
  sources: ReviewSources,
): ScriptValues {
  const isNewOriginal =
    isFirstSupplyPending && sources.mode === 'add' && isPrefilledWithRepeat(sources);
  return {
    ...(isNewOriginal ? clearInheritedValues(values, sources) : values),
    isFirstSupplyPending,
  };
}

/** A prescriber's token is an original, whose first supply is pending. */
export function changeCode(
  values: ScriptValues,
  text: string,
  sources: ReviewSources,
): ScriptValues {
  const { code } = parseCodeField(text);
  const isNewOriginal =
    code !== null &&
    code !== parseCodeField(values.code).code &&
    isScriptToken(code) &&
    isPrescriberToken(code);
  if (!isNewOriginal) {
    return { ...values, code: text };
  }
  const ownValues = isPrefilledWithRepeat(sources) ? clearInheritedValues(values, sources) : values;
  return { ...ownValues, code: text, isFirstSupplyPending: true };
}

/** Fills in what the page of a link in the Code field states. */
export function applyPageFields(
  values: ScriptValues,
  fields: ImportedFields,
  context: EditContext,
): ScriptValues {
  const pageValues = createScriptValues(fields);
  const hasOtherDates = (['scriptDate', 'expiryDate'] as const).some(
    name => fields[name] && pageValues[name] !== values[name],
  );
  return {
    ...(hasOtherDates ? clearInheritedValues(values, context) : values),
    ...pickBy(pageValues, (_value, name) => name in fields),
    ...(fields.expiryDate && { validityMonths: pageValues.validityMonths }),
    // The field keeps a link that holds the code, so that the link is saved too.
    code: parseCodeField(values.code).code ? values.code : (fields.code ?? values.code),
  };
}
