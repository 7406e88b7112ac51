import { findSavedCode } from './findSavedCode';
import { hasName } from './matchMedication';
import type { Medication, MedicationDetails } from './medication';
import { listPreviousSupplies, planSupplyReplacement } from './planSupplyReplacement';
import type { MedicationSummary } from './summarizeMedication';
import type { CalendarDate } from '../calendar/calendarDate';
import { pickChangedFields } from '../collections';
import { areDuplicates } from '../duplicates/listDuplicatePairs';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import { planArchivePeriod } from '../schedules/pauseChanges';
import type { Regimen } from '../schedules/schedule';
import { planDoseChange } from '../schedules/scheduleChanges';
import { normalizeCode } from '../scripts/script';
import { planScriptSave, type ScriptDraft } from '../scripts/scriptChanges';
import { planRecount, type StockCount } from '../stock/stockChanges';

/** What Review saves: a new medication, an edit, or a repeat for an existing medication. */
export type MedicationDraft = {
  /** The existing medication's id, or for a new medication one that the form creates once. */
  medicationId: string;
  profileId: string;
  details: MedicationDetails;
  /** What the form was prefilled from. Only the `details` that differ from it are saved. */
  initialDetails?: MedicationDetails;
  /** The name on the script, when it is added to a medication that has another name. */
  alias: string | null;
  /**
   * Without `startDate`, a changed regimen starts today. A new medication's is in the past only if
   * the dose of that date is still due.
   */
  regimen: Regimen & { startDate?: CalendarDate };
  /** Null leaves the stock as it is. */
  count: StockCount | null;
  script: ScriptDraft | null;
  /** The scripts and owings that are already for the strength that `count` starts. */
  retainedSupplyIds?: readonly string[];
};

/** Review offers to update a medication of the same product, so saving a second one is deliberate. */
function createMedication(
  draft: MedicationDraft,
  summaries: readonly MedicationSummary[],
  context: ChangeContext,
): Medication {
  const medication: Medication = {
    ...draft.details,
    id: draft.medicationId,
    profileId: draft.profileId,
    aliases: [],
    avatar: null,
    isExcludedFromBox: false,
    snoozes: [],
    deferredPrescriptionId: null,
    archivedDate: null,
    duplicateOfId: null,
    separateMedicationIds: [],
    createdAt: context.timestamp,
  };
  const separateMedicationIds = summaries
    .filter(summary => areDuplicates(summary.medication, medication))
    .map(summary => summary.medication.id);
  return { ...medication, separateMedicationIds };
}

/** A count restores an archived medication. */
function editMedication(medication: Medication, draft: MedicationDraft): Medication {
  return {
    ...medication,
    ...pickChangedFields(draft.details, draft.initialDetails ?? {}),
    archivedDate: draft.count ? null : medication.archivedDate,
  };
}

function addAlias(medication: Medication, alias: string | null): Medication {
  return alias && !hasName(medication, alias)
    ? { ...medication, aliases: [...medication.aliases, alias] }
    : medication;
}

function planRegimenChange(
  { medicationId, regimen }: MedicationDraft,
  existing: MedicationSummary | undefined,
  context: ChangeContext,
): RecordChange[] {
  const records = existing?.records ?? { schedules: [], stockEvents: [] };
  return planDoseChange(
    medicationId,
    records,
    { startDate: context.today, ...regimen },
    context.today,
  );
}

function planFirstRecount(
  medication: Medication,
  { startDate }: MedicationDraft['regimen'],
  count: StockCount,
  context: ChangeContext,
): RecordChange {
  const untakenDoseDate = startDate && startDate < context.today ? startDate : undefined;
  return planRecount({ medication, boxedQuantities: {} }, { ...count, untakenDoseDate }, context);
}

/** Returns `draft` with its code normalized. Throws if another script already has that code. */
function validateScriptCode(
  draft: ScriptDraft,
  summaries: readonly MedicationSummary[],
): ScriptDraft {
  if (draft.details.code === null) {
    return draft;
  }
  const code = normalizeCode(draft.details.code);
  const savedCode = findSavedCode(summaries, code);
  if (savedCode && !(draft.mode === 'edit' && draft.scriptId === savedCode.scriptId)) {
    throw new RuleError(
      'codeAlreadySaved',
      `code is already saved on medication ${savedCode.medication.id}`,
    );
  }
  return { ...draft, details: { ...draft.details, code } };
}

/** `summaries` holds every medication of every profile, because a code is unique across them. */
export function planMedicationSave(
  draft: MedicationDraft,
  summaries: readonly MedicationSummary[],
  context: ChangeContext,
): RecordChange[] {
  const { medicationId, count, script, retainedSupplyIds = [] } = draft;
  const existing = summaries.find(summary => summary.medication.id === medicationId);
  if (!existing && !count) {
    throw new RuleError('recordMissing', `no medication has id ${medicationId}, and count is null`);
  }
  const medication = existing
    ? editMedication(existing.medication, draft)
    : createMedication(draft, summaries, context);

  const changes = [
    putRecord('medications', addAlias(medication, draft.alias)),
    ...planRegimenChange(draft, existing, context),
    ...(existing && count ? planArchivePeriod(existing.medication, context) : []),
  ];
  const previousSupplies =
    existing && count?.strengthChange
      ? listPreviousSupplies(existing, retainedSupplyIds)
      : undefined;
  if (count) {
    changes.push(
      existing
        ? planRecount(existing, { ...count, previousSupplies }, context)
        : planFirstRecount(medication, draft.regimen, count, context),
    );
  }
  const validScript = script && validateScriptCode(script, summaries);
  if (existing && previousSupplies) {
    changes.push(
      ...planSupplyReplacement(existing, previousSupplies.retainedIds, validScript, context),
    );
  } else if (validScript) {
    const history = existing ?? { scripts: [], stockEvents: [] };
    changes.push(...planScriptSave(medicationId, history, validScript, context));
  }
  return changes;
}
