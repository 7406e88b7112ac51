import { differenceBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { chooseSaveMode } from './chooseSaveMode';
import { chooseSupply, type NewScriptDraft } from './chooseSupply';
import { type ResolvedScript, type Script, scriptDetailsSchema } from './script';
import { planNewScript, planScriptSave } from './scriptChanges';
import { getUnusedScript } from './scriptQueries';
import { planScriptRemoval } from './scriptRemoval';
import { getNextSupply, type Supply } from './supply';
import type { CalendarDate } from '../calendar/calendarDate';
import { type MedicationSummary, summarizeMedication } from '../medications/summarizeMedication';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { planPickupCopy, planStockEventDeletion } from '../stock/historyChanges';
import type { Pickup, StockEvent } from '../stock/stockEvent';

type ScriptPickup = Pickup & { supply: Supply };

function isScriptPickup(event: StockEvent): event is ScriptPickup {
  return event.kind === 'pickup' && event.supply !== null;
}

export function createMovedDraft(
  source: MedicationSummary,
  script: ResolvedScript,
  target: MedicationSummary,
  today: CalendarDate,
): NewScriptDraft {
  const details = {
    ...scriptDetailsSchema.parse(script),
    quantity: target.medication.unit === source.medication.unit ? script.quantity : null,
  };
  return { mode: chooseSaveMode(target, details, today).mode, details };
}

/** Returns the pickups since the record of `script` was saved, unless `target` counts in another unit. */
export function listMovablePickups(
  source: MedicationSummary,
  { prescriptionId, supplyNumber, savedScript }: ResolvedScript,
  target: MedicationSummary,
): ScriptPickup[] {
  if (target.medication.unit !== source.medication.unit) {
    return [];
  }
  return source.stockEvents
    .filter(isScriptPickup)
    .filter(({ supply }) => supply.prescriptionId === prescriptionId)
    .filter(
      ({ supply }) =>
        supply.supplyNumber > supplyNumber && supply.supplyNumber <= savedScript.supplyNumber,
    );
}

/** Moves what is left of a script. Its pickups stay in the stock of `source`. */
export function planScriptMove(
  source: MedicationSummary,
  scriptId: string,
  target: MedicationSummary,
  context: ChangeContext,
): RecordChange[] {
  const script = getUnusedScript(source.scripts, scriptId);
  const draft = createMovedDraft(source, script, target, context.today);
  return [
    ...planScriptRemoval(source, scriptId, context),
    ...planScriptSave(target.medication.id, target, draft, context),
    putRecord('medications', { ...target.medication, isPrescription: true }),
  ];
}

/** Removes `script` as if the pickups that `deletions` remove had never been recorded. */
function planUncollectedRemoval(
  { records, leadDays }: MedicationSummary,
  script: Script,
  deletions: readonly RecordChange[],
  context: ChangeContext,
): RecordChange[] {
  const stockEvents = differenceBy(records.stockEvents, deletions, ({ id }) => id);
  const summary = summarizeMedication({ ...records, stockEvents }, context.today, leadDays);
  return planScriptRemoval(summary, script.id, context);
}

/** Moves a script with its movable pickups, which leaves `source` as it was before the script. */
export function planScriptMoveWithPickups(
  source: MedicationSummary,
  scriptId: string,
  target: MedicationSummary,
  context: ChangeContext,
): RecordChange[] {
  const script = getUnusedScript(source.scripts, scriptId);
  const { savedScript } = script;
  const { medication } = target;
  const { mode, details } = createMovedDraft(source, script, target, context.today);
  // The pickups use their supplies again on `target`, so the count is the one from before them.
  const counts = pick(savedScript, ['repeatsLeft', 'isFirstSupplyPending']);
  const draft = { mode, details: { ...details, ...counts } };
  const supply = chooseSupply(medication.id, target, draft, context.createId);

  const pickups = listMovablePickups(source, script, target);
  const deletions = pickups.flatMap(({ id }) => planStockEventDeletion(source, id));
  const copies = pickups.flatMap(pickup => {
    const movedSupply = getNextSupply(
      supply,
      savedScript.supplyNumber - pickup.supply.supplyNumber,
    );
    return planPickupCopy(source, { ...pickup, supply: movedSupply }, medication.id, context);
  });
  return [
    ...deletions,
    ...planUncollectedRemoval(source, savedScript, deletions, context),
    ...planNewScript(medication.id, target.scripts, draft, supply, context),
    ...copies,
    putRecord('medications', { ...medication, isPrescription: true }),
  ];
}
