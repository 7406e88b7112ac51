import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import {
  createReviewValues,
  getBaseScript,
  getTypedCountingRules,
  isCountRequired,
  isStrengthMissing,
  type ReviewSources,
  type ReviewValues,
} from './reviewValues';
import { createScriptSchema, createScriptValues, hasScriptValues } from './scriptValues';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import {
  MAX_DISCARD_DAYS,
  MAX_LEAD_DAYS,
  MAX_NOTE_LENGTH,
  MIN_LEAD_DAYS,
} from '../../domain/limits';
import { findSavedCode } from '../../domain/medications/findSavedCode';
import { isContainerForm } from '../../domain/medications/medication';
import { mergeRepeatNames } from '../../domain/medications/mergeRepeatNames';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { chooseSaveMode } from '../../domain/scripts/chooseSaveMode';
import { getDefaultLocation } from '../../domain/scripts/getDefaultLocation';
import type { ScriptDetails } from '../../domain/scripts/script';
import type { ScriptDraft } from '../../domain/scripts/scriptChanges';
import {
  allowBlank,
  allowContainers,
  createIntegerInput,
  createTextInput,
  ignoreUnless,
  positiveQuantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { createDoseContext } from '../doses/doseContext';
import { createDoseSchema, createLowStockInput } from '../doses/doseSchema';
import { createCountSchema } from '../stock/countValues';

export type ReviewContext = ReviewSources & {
  /** The id that a new medication gets. */
  newMedicationId: string;
  profileId: string;
  today: CalendarDate;
  allSummaries: readonly MedicationSummary[];
};

/** A change to one of these alters what the stored count means, so saving it writes a recount. */
const COUNTED_FIELDS = ['count', 'dosageForm', 'usesPerUnit', 'discardAfterDays'] as const;

function isAnyFieldEdited(
  names: readonly (keyof ReviewValues)[],
  values: ReviewValues,
  sources: ReviewSources,
): boolean {
  const prefilledValues = createReviewValues(sources);
  return names.some(name => !isEqual(values[name], prefilledValues[name]));
}

function isRecountNeeded(values: ReviewValues, sources: ReviewSources): boolean {
  return isCountRequired(sources) || isAnyFieldEdited(COUNTED_FIELDS, values, sources);
}

/** Returns null for an unedited script: writing it could overwrite a code that another device saved. */
function createScriptDraft(
  details: ScriptDetails,
  values: ReviewValues,
  sources: ReviewContext,
): ScriptDraft | null {
  if (!sources.editedScript) {
    const mode =
      values.script.saveMode ?? chooseSaveMode(sources.summary, details, sources.today).mode;
    return { mode, details };
  }
  return isAnyFieldEdited(['script', 'prescriber'], values, sources)
    ? { mode: 'edit', scriptId: sources.editedScript.id, details }
    : null;
}

/** Returns whether the Script section describes a script. */
export function hasScript(
  { isPrescription, script }: Pick<ReviewValues, 'isPrescription' | 'script'>,
  sources: ReviewSources,
): boolean {
  const { editedScript, imported, isScriptExpected } = sources;
  if (editedScript || imported?.fields.link) {
    return isPrescription;
  }
  // Typing a saved name prefills that medication's next repeat, which alone must not replace its script.
  const isOnlyPrefilled =
    !isScriptExpected && isEqual(script, createScriptValues(getBaseScript(sources)));
  return isPrescription && hasScriptValues(script) && !isOnlyPrefilled;
}

/** The schema depends on `values`, because a field that the form hides must not block saving. */
export function createReviewSchema(values: ReviewValues, context: ReviewContext) {
  const { summary, today, editedScript } = context;
  const rules = getTypedCountingRules(values);

  function findOtherScript(code: string) {
    const savedCode = findSavedCode(context.allSummaries, code);
    return savedCode?.scriptId === editedScript?.id ? null : savedCode;
  }

  return z
    .object({
      name: createTextInput().min(1, i18n.t('review:medication.nameRequired')),
      ingredient: createTextInput(),
      strength: createTextInput().refine(
        () => !isStrengthMissing(values, context),
        i18n.t('review:medication.strengthRequired'),
      ),
      prescriber: ignoreUnless(values.isPrescription, createTextInput()),
      usesPerUnit: ignoreUnless(
        isContainerForm(rules.form) || rules.isDiscardedAfterOpening,
        positiveQuantityInput,
      ),
      unitsPerPack: allowBlank(allowContainers(positiveQuantityInput, rules)),
      discardAfterDays: allowBlank(createIntegerInput(1, MAX_DISCARD_DAYS)),
      lowStockLevel: createLowStockInput(values.dose),
      leadDays: allowBlank(createIntegerInput(MIN_LEAD_DAYS, MAX_LEAD_DAYS)),
      note: createTextInput(MAX_NOTE_LENGTH),
      directions: createTextInput(),
      purpose: createTextInput(),
      dose: createDoseSchema(values, createDoseContext(summary, today)),
      count: createCountSchema(values.count, rules, today),
      script: ignoreUnless(
        hasScript(values, context),
        createScriptSchema(values.script, {
          baseScript: getBaseScript(context),
          rules,
          today,
          findOtherScript,
          profileLocation: getDefaultLocation(context.allSummaries, context.profileId),
        }),
      ),
    })
    .transform(({ dose, count, script, ...fields }): MedicationDraft => {
      const updatedMedication = context.mode === 'add' ? summary?.medication : undefined;
      const repeat = updatedMedication && mergeRepeatNames(updatedMedication, fields);
      const prescriber = fields.prescriber || (updatedMedication?.prescriber ?? '');
      return {
        medicationId: summary?.medication.id ?? context.newMedicationId,
        profileId: context.profileId,
        details: {
          ...fields,
          ...values.dosageForm,
          ...repeat?.names,
          prescriber,
          isPrescription: values.isPrescription,
        },
        initialDetails: summary?.medication,
        alias: repeat?.alias ?? null,
        regimen: dose,
        count: isRecountNeeded(values, context) ? count : null,
        script: script && createScriptDraft({ ...script, prescriber }, values, context),
      };
    });
}
