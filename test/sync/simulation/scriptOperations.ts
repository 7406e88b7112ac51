import type { Operation, OperationContext } from './Operation';
import type { Supply } from './Pharmacy';
import { addSampleScript, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import type { AppliedChange } from '../../../src/domain/records/recordChange';
import { undoChanges } from '../../../src/features/records/undoChanges';
import { collectOwing, removeStockEvent } from '../../../src/features/stock/stockThunks';

/** Saves the code of `supply` unless the device has it, and resolves with its script's id. */
async function saveCode(
  { device, summary }: OperationContext,
  supply: Supply,
  mode?: 'replace' | 'keepBoth',
): Promise<string> {
  const medicationId = summary.medication.id;
  const findScript = () =>
    device.getSummary(medicationId).scripts.find(({ code }) => code === supply.script.code);
  if (!findScript()) {
    await device.dispatch(addSampleScript(medicationId, supply.script, mode));
  }
  return findScript()!.id;
}

/** A user can collect from the text message itself, and record that on a card that awaits the code. */
function findCodelessScriptId(
  { summary }: OperationContext,
  { script }: Supply,
): string | undefined {
  return summary.scripts.find(
    ({ state, code, repeatsLeft, expiryDate }) =>
      state === 'active' &&
      code === null &&
      repeatsLeft === script.repeatsLeft &&
      expiryDate === script.expiryDate,
  )?.id;
}

async function recordSupply(context: OperationContext, supply: Supply): Promise<AppliedChange[]> {
  const scriptId = findCodelessScriptId(context, supply) ?? (await saveCode(context, supply));
  context.model.addFact(supply.pickup);
  context.model.addFact(supply.owing);
  return context.device.dispatch(
    recordSamplePickup(context.summary.medication.id, {
      scriptId,
      supplyCount: supply.supplyCount,
      receivedQuantity: supply.pickup.quantity,
      owedQuantity: supply.owing.quantity,
    }),
  );
}

export const SCRIPT_OPERATIONS = {
  saveNextCode: context => saveCode(context, context.pharmacy.getNextSupply(context.medication)),

  saveNewPrescription: context =>
    saveCode(
      context,
      context.pharmacy.renewPrescription(context.medication),
      context.chooseItem(['replace', 'keepBoth'] as const),
    ),

  recordNewPickup: context =>
    recordSupply(
      context,
      context.pharmacy.collectSupply(context.medication, context.chooseItem([1, 1, 2])!),
    ),

  async recordSamePickup(context) {
    const supply = context.pharmacy.listCollectedSupplies(context.medication).at(-1);
    if (supply && !context.model.hasFact(supply.pickup)) {
      await recordSupply(context, supply);
    }
  },

  async recordAndUndoPickup(context) {
    const supply = context.pharmacy.getNextSupply(context.medication);
    await context.device.dispatch(undoChanges(await recordSupply(context, supply)));
    context.model.removeFact(supply.pickup);
    context.model.removeFact(supply.owing);
  },

  async removePickup({ device, model, pharmacy, medication, summary, chooseItem }) {
    const pickup = chooseItem(summary.stockEvents.filter(event => event.kind === 'pickup'));
    if (pickup) {
      await device.dispatch(removeStockEvent(pickup));
      const supplies = pharmacy.listCollectedSupplies(medication);
      const supply = supplies.find(candidate => candidate.pickup.quantity === pickup.quantity)!;
      [supply.pickup, supply.owing, supply.collection].forEach(fact => model.removeFact(fact));
    }
  },

  async collectOwing({ device, model, pharmacy, medication, summary, chooseItem }) {
    const owing = chooseItem(summary.openOwings);
    if (owing) {
      await device.dispatch(collectOwing(owing));
      const supplies = pharmacy.listCollectedSupplies(medication);
      model.addFact(supplies.find(supply => supply.owing.quantity === owing.quantity)!.collection);
    }
  },
} satisfies Record<string, Operation>;
