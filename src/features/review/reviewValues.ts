import { pick } from 'es-toolkit/object';

import { createScriptValues, type ScriptValues } from './scriptValues';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { inferIngredient } from '../../domain/medications/matching/inferIngredient';
import {
  type DoseUnit,
  isActiveMedication,
  isContainerForm,
  type Medication,
  type MedicationForm,
  UNITS_BY_FORM,
} from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { predictNextScript } from '../../domain/scripts/predictNextScript';
import type { ResolvedScript, ScriptDetails } from '../../domain/scripts/script';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { createDoseValues, type DoseValues } from '../doses/doseValues';
import { type CountingRules, type CountValues, createCountValues } from '../stock/countValues';

/** Everything in Review, as typed. */
export type ReviewValues = {
  name: string;
  ingredient: string;
  strength: string;
  prescriber: string;
  dosageForm: { form: MedicationForm; unit: DoseUnit };
  isPrescription: boolean;
  usesPerUnit: string;
  unitsPerPack: string;
  discardAfterDays: string;
  lowStockLevel: string;
  leadDays: string;
  note: string;
  directions: string;
  purpose: string;
  dose: DoseValues;
  count: CountValues;
  script: ScriptValues;
};

/** What Review prefills from. */
export type ReviewSources = {
  imported: ImportedScript | null;
  /** The medication being edited or updated. */
  summary: MedicationSummary | null;
  /** `edit` changes the medication's own name and `editedScript`; `add` gives it a new script. */
  mode: 'add' | 'edit';
  editedScript: ResolvedScript | null;
  /** The user is adding a script, not just typing a name that an existing medication has. */
  isScriptExpected: boolean;
  /** The medication of which the user is adding another strength. */
  template?: Medication;
};

export function getBaseScript({
  imported,
  summary,
  editedScript,
  mode,
}: ReviewSources): Partial<ScriptDetails> {
  if (mode === 'edit') {
    return editedScript ?? {};
  }
  return {
    ...predictNextScript(summary?.currentScript ?? null, imported?.fields),
    ...imported?.fields,
    source: imported?.source,
  };
}

/** A new medication has no count, and the app cannot know what an archived one has left. */
export function isCountRequired({ mode, summary }: ReviewSources): boolean {
  return !summary || (mode === 'add' && !isActiveMedication(summary.medication));
}

/** True while another strength of `template` has none, and so cannot be told apart from it. */
export function isStrengthMissing(
  { name, strength }: Pick<ReviewValues, 'name' | 'strength'>,
  { template }: ReviewSources,
): boolean {
  return name === template?.name && strength.trim() === '';
}

/** Returns what two strengths of one product share. Each has its own dose, stock and script. */
function pickTemplateValues(template: Medication): Partial<ReviewValues> {
  return {
    ...pick(template, ['name', 'ingredient', 'purpose', 'prescriber', 'isPrescription']),
    dosageForm: pick(template, ['form', 'unit']),
  };
}

export function createReviewValues(sources: ReviewSources): ReviewValues {
  const { summary, template } = sources;
  const fields = sources.imported?.fields;
  const medication = summary?.medication;
  // A new script may be for another product, which the ingredient or strength of `medication` would hide.
  const product = fields?.name ? fields : medication;
  const ingredient =
    sources.mode === 'edit' ? medication?.ingredient : inferIngredient(fields?.name ?? '');
  const form = medication?.form ?? fields?.form ?? 'tablet';
  const unit = medication?.unit ?? UNITS_BY_FORM[form][0];
  return {
    name: product?.name ?? '',
    ingredient: ingredient ?? '',
    strength: fields?.strength ?? product?.strength ?? '',
    prescriber:
      fields?.prescriber ?? sources.editedScript?.prescriber ?? medication?.prescriber ?? '',
    dosageForm: { form, unit },
    isPrescription: sources.isScriptExpected || (medication?.isPrescription ?? true),
    usesPerUnit: formatQuantityInput((medication ?? fields)?.usesPerUnit, unit),
    unitsPerPack: formatQuantityInput(medication?.unitsPerPack, unit),
    discardAfterDays: String(medication?.discardAfterDays ?? ''),
    lowStockLevel: formatQuantityInput(medication?.lowStockLevel, unit),
    leadDays: String(medication?.leadDays ?? ''),
    note: medication?.note ?? '',
    directions: medication?.directions ?? '',
    purpose: medication?.purpose ?? '',
    dose: createDoseValues(summary?.regimen ?? null, unit),
    count: createCountValues(isCountRequired(sources) ? null : summary),
    script: createScriptValues(getBaseScript(sources)),
    ...(template && !medication && pickTemplateValues(template)),
  };
}

export function getTypedCountingRules(
  values: Pick<ReviewValues, 'dosageForm' | 'usesPerUnit' | 'discardAfterDays'>,
): CountingRules {
  const isDiscardedAfterOpening = values.discardAfterDays.trim() !== '';
  // The hidden field may still hold the container size of another form.
  const hasContainerSize = isContainerForm(values.dosageForm.form) || isDiscardedAfterOpening;
  return {
    ...values.dosageForm,
    usesPerUnit: hasContainerSize ? parseQuantity(values.usesPerUnit) : null,
    isDiscardedAfterOpening,
  };
}
