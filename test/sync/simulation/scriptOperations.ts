import type { Operation, OperationContext } from './Operation';
import type { Supply } from './Pharmacy';
import type { Fact } from './ReferenceModel';
import { addSampleScript, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import type { AppliedChange } from '../../../src/domain/records/recordChange';
import { undoChanges } from '../../../src/features/records/undoChanges';
import { collectOwing, removeStockEvent } from '../../../src/features/stock/stockThunks';
import { getDay } from '../../dates';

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

/** A user can collect from the text message itself, and record that on a medication that awaits the code. */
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

function recordPurchase({ device, model, summary }: OperationContext, purchase: Fact) {
  model.addFact(purchase);
  return device.dispatch(
    recordSamplePickup(summary.medication.id, {
      scriptId: null,
      date: getDay(-1),
      receivedQuantity: purchase.quantity,
    }),
  );
}

async function recordSupply(
  context: OperationContext,
  supply: Supply,
  isOwingRecorded = true,
): Promise<AppliedChange[]> {
  const scriptId = findCodelessScriptId(context, supply) ?? (await saveCode(context, supply));
  context.model.addFact(supply.pickup);
  if (isOwingRecorded) {
    context.model.addFact(supply.owing);
  }
  const owedQuantity = isOwingRecorded ? supply.owing.quantity! : 0;
  return context.device.dispatch(
    recordSamplePickup(context.summary.medication.id, {
      scriptId,
      supplyCount: supply.supplyCount,
      receivedQuantity: supply.pickup.quantity! + supply.owing.quantity! - owedQuantity,
      owedQuantity,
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
      await recordSupply(context, supply, context.chooseItem([true, false]));
    }
  },

  recordNewPurchase(context) {
    const { pharmacy, medication } = context;
    const purchase: Fact = {
      kind: 'pickup',
      owner: medication,
      quantity: pharmacy.createQuantity(),
    };
    pharmacy.purchases.push(purchase);
    return recordPurchase(context, purchase);
  },

  async recordSamePurchase(context) {
    const purchase = context.pharmacy.purchases
      .filter(({ owner }) => owner === context.medication)
      .at(-1);
    if (purchase && !context.model.hasFact(purchase)) {
      await recordPurchase(context, purchase);
    }
  },

  async recordAndUndoPickup(context) {
    const supply = context.pharmacy.getNextSupply(context.medication);
    await context.device.dispatch(undoChanges(await recordSupply(context, supply)));
    context.model.removeFact(supply.pickup);
    context.model.removeFact(supply.owing);
  },

  async removePickup({ device, model, pharmacy, medication, summary, chooseItem }) {
    const pickups = model.listFacts('pickup', medication);
    const fact = chooseItem(pickups.filter(({ owing }) => !owing || model.hasFact(owing)));
    if (fact) {
      const pickup = summary.stockEvents.find(
        ({ kind, quantity }) => kind === 'pickup' && quantity === fact.quantity,
      )!;
      await device.dispatch(removeStockEvent(pickup));
      const supply = pharmacy
        .listCollectedSupplies(medication)
        .find(candidate => candidate.pickup === fact);
      const removedFacts = supply ? [fact, supply.owing, supply.collection] : [fact];
      removedFacts.forEach(removedFact => model.removeFact(removedFact));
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
