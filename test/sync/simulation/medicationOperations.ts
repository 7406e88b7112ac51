import type { Operation, OperationContext } from './Operation';
import type { Fact } from './ReferenceModel';
import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import {
  createDoses,
  createMedicationDraft,
  createStockCount,
  type MedicationOptions,
} from '../../../dev/samples/drafts';
import { addSampleMedication, addSampleProfile } from '../../../dev/samples/sampleThunks';
import { MAX_PROFILES } from '../../../src/domain/limits';
import { PRIMARY_PROFILE_ID } from '../../../src/domain/profiles/profile';
import { toQuantity, toUnits } from '../../../src/domain/quantity/quantity';
import { selectBox } from '../../../src/features/box/boxSelectors';
import {
  archiveMedication,
  deleteMedication,
  saveMedication,
} from '../../../src/features/medications/medicationThunks';
import { endPause, removePause, savePause } from '../../../src/features/pauses/pauseThunks';
import {
  deleteProfile,
  switchProfile,
  updateProfile,
} from '../../../src/features/profiles/profileThunks';
import { undoChanges } from '../../../src/features/records/undoChanges';
import { selectToday } from '../../../src/features/runtime/runtimeSelectors';
import {
  adjustStock,
  recountStock,
  removeStockEvent,
} from '../../../src/features/stock/stockThunks';
import { getDay } from '../../dates';

/** Later than any clock of a run, so every device counts the same cells as still in the box. */
const BOX_START_DATE = getDay(4);

const MEDICATION_EDITS: MedicationOptions[] = [
  { note: 'Small white oval', leadDays: 14 },
  { doses: createDoses({ morning: 0.5, evening: 1 }) },
  {
    laterSteps: [{ startDate: getDay(6), doses: createDoses({ morning: 2 }) }],
    endDate: getDay(20),
  },
  { usesPerUnit: toQuantity(50), discardAfterDays: 28 },
  { doses: [], lowStockLevel: toQuantity(10) },
];

export async function addMedication(
  { device, model, pharmacy }: Pick<OperationContext, 'device' | 'model' | 'pharmacy'>,
  profile: Fact,
): Promise<void> {
  const medication: Fact = { kind: 'medication', owner: profile };
  const quantity = pharmacy.createQuantity();
  const { script } = pharmacy.getNextSupply(medication);
  medication.id = await device.dispatch(
    addSampleMedication({ profileId: profile.id, stockUnits: toUnits(quantity), script }),
  );
  model.addFact(medication);
  model.addFact({ kind: 'recount', owner: medication, quantity });
}

export const MEDICATION_OPERATIONS = {
  addMedication: context =>
    addMedication(context, context.chooseItem(context.model.listFacts('profile'))!),

  editMedication({ device, summary, chooseItem }) {
    const { id, profileId, strength, prescriber } = summary.medication;
    const options = {
      ...chooseItem(MEDICATION_EDITS),
      profileId,
      strength,
      prescriber,
      stockUnits: null,
    };
    return device.dispatch(
      saveMedication(createMedicationDraft(id, selectToday(device.getState()), options)),
    );
  },

  archiveMedication: ({ device, summary }) =>
    device.dispatch(archiveMedication(summary.medication.id)),

  async deleteMedication({ device, model, medication, summary }) {
    await device.dispatch(deleteMedication(summary.medication.id));
    model.removeFact(medication);
  },

  async deleteAndUndoMedication({ device, model, medication, summary }) {
    await device.dispatch(
      undoChanges(await device.dispatch(deleteMedication(summary.medication.id))),
    );
    model.recreateFact(medication);
  },

  async adjustStock({ device, model, pharmacy, medication, summary }) {
    const magnitude = pharmacy.createQuantity();
    const quantity = magnitude <= summary.packQuantity ? -magnitude : magnitude;
    // The app rejects an addition that fills an open container with a discard date.
    if (quantity > 0 && summary.usageModel.discardRule) {
      return;
    }
    await device.dispatch(adjustStock(summary.medication.id, quantity));
    model.addFact({ kind: 'adjust', owner: medication, quantity });
  },

  async removeAdjustment({ device, model, medication, summary, chooseItem }) {
    const adjustment = chooseItem(model.listFacts('adjust', medication));
    if (adjustment) {
      const event = summary.stockEvents.find(
        ({ kind, quantity }) => kind === 'adjust' && quantity === adjustment.quantity,
      )!;
      await device.dispatch(removeStockEvent(event));
      model.removeFact(adjustment);
    }
  },

  async recountStock({ device, model, pharmacy, medication, summary }) {
    const packQuantity = pharmacy.createQuantity();
    await device.dispatch(
      recountStock(summary.medication.id, createStockCount(0, { packQuantity })),
    );
    model.addFact({
      kind: 'recount',
      owner: medication,
      quantity: packQuantity,
    });
  },

  async addPause({ device, model, medication, summary }) {
    const { id: medicationId, profileId } = summary.medication;
    const [change] = await device.dispatch(
      savePause({ profileId, medicationId, startDate: getDay(-2), endDate: getDay(2) }),
    );
    model.addFact({ kind: 'pause', owner: medication, id: change!.id });
  },

  async resumeDoses({ device, summary }) {
    if (summary.currentPause) {
      await device.dispatch(endPause(summary.currentPause));
      expect(device.getSummary(summary.medication.id).currentPause).toBeNull();
    }
  },

  async removePause({ device, model, chooseItem }) {
    const pause = chooseItem(model.listFacts('pause'));
    if (pause) {
      await device.dispatch(removePause(pause.id!));
      model.removeFact(pause);
    }
  },

  async addProfile(context) {
    if (context.model.listFacts('profile').length >= MAX_PROFILES) {
      return;
    }
    const id = await context.device.dispatch(addSampleProfile('Margaret'));
    const profile: Fact = { kind: 'profile', owner: null, id };
    context.model.addFact(profile);
    await addMedication(context, profile);
  },

  renameProfile: ({ device, summary, chooseItem }) =>
    device.dispatch(
      updateProfile(summary.medication.profileId, {
        name: chooseItem(['Mum', 'Dad'])!,
        hue: 'teal',
      }),
    ),

  async deleteProfile({ device, model, chooseItem }) {
    const profile = chooseItem(
      model.listFacts('profile').filter(({ id }) => id !== PRIMARY_PROFILE_ID),
    );
    if (profile) {
      await device.dispatch(deleteProfile(profile.id!));
      model.removeFact(profile);
    }
  },

  async fillBox({ device, model, medication, summary }) {
    const { profileId } = summary.medication;
    if (selectBox(device.getState(), profileId)) {
      return;
    }
    await device.dispatch(switchProfile(profileId));
    await device.dispatch(setUpSampleBox({ startDate: BOX_START_DATE }));
    await device.dispatch(fillSampleBox());
    const owner = medication.owner!;
    const boxedQuantities = new Map(
      model
        .listFacts('medication', owner)
        .map(({ id }) => [id, device.getSummary(id!).boxedQuantity]),
    );
    model.addFact({ kind: 'fill', owner, boxedQuantities });
  },
} satisfies Record<string, Operation>;
