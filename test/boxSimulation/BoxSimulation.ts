import { PhysicalStock } from './PhysicalStock';
import { createDoses, createMedicationDraft, createStockCount } from '../../dev/samples/drafts';
import type { Box } from '../../src/domain/box/box';
import { planBoxEmptying, planFillSkip } from '../../src/domain/box/boxChanges';
import { listRemainingDays } from '../../src/domain/box/boxCycle';
import { type BoxModel, buildBoxModel } from '../../src/domain/box/boxModel';
import { buildInstructions, orderInstructions } from '../../src/domain/box/buildInstructions';
import { planEndedFillDeletion, planStepConfirmation } from '../../src/domain/box/fillChanges';
import { chooseFill, type FillAction } from '../../src/domain/box/fillOptions';
import { editSession } from '../../src/domain/box/fillSession';
import { type FillStep, listPendingSteps } from '../../src/domain/box/listFillSteps';
import {
  DAYS_PER_WEEK,
  type EpochDay,
  fromEpochDay,
  toEpochDay,
} from '../../src/domain/calendar/calendarDate';
import { collectMedicationRecords } from '../../src/domain/medications/medicationRecords';
import { planMedicationSave } from '../../src/domain/medications/planMedicationSave';
import {
  type MedicationSummary,
  summarizeMedication,
} from '../../src/domain/medications/summarizeMedication';
import { toQuantity, toUnits } from '../../src/domain/quantity/quantity';
import {
  type ChangeContext,
  putRecord,
  type RecordChange,
} from '../../src/domain/records/recordChange';
import { buildRecordIndex, listAllRecords } from '../../src/domain/records/recordIndex';
import { getRecordKey } from '../../src/domain/records/tables';
import type { SlotAmounts } from '../../src/domain/schedules/overrideDoses';
import { type Slot, SLOTS } from '../../src/domain/schedules/schedule';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { createEventFields, planRecount } from '../../src/domain/stock/stockChanges';
import { TODAY } from '../dates';
import { createPickup } from '../factories';

const MEDICATION_ID = 'medication';

export type DailyUnits = Partial<Record<Slot, number>>;

export type BoxOperation =
  | { kind: 'advanceDays'; dayCount: number }
  | { kind: 'changeDose'; units: DailyUnits }
  | { kind: 'recordPickup'; units: number }
  | { kind: 'runSession'; action: FillAction; tickCount: number; shouldMoveForward: boolean }
  | { kind: 'recountPacks' | 'skipFill' | 'emptyBox' };

function toSlotAmounts(units: DailyUnits): SlotAmounts {
  return Object.fromEntries(SLOTS.map(slot => [slot, toQuantity(units[slot] ?? 0)]));
}

/** Applies each operation to both the app's records and a `PhysicalStock`. */
export class BoxSimulation {
  readonly physical: PhysicalStock;
  private readonly records = new Map<string, RecordChange>();
  private readonly filledDays = new Set<EpochDay>();
  private timestamp = 0;

  constructor(stockUnits: number, units: DailyUnits, box: Box) {
    this.physical = new PhysicalStock(
      toEpochDay(TODAY),
      toQuantity(stockUnits),
      toSlotAmounts(units),
    );
    const draft = createMedicationDraft(MEDICATION_ID, TODAY, {
      stockUnits,
      doses: createDoses(units),
    });
    this.commitChanges([
      ...planMedicationSave(draft, [], this.createContext()),
      putRecord('boxes', box),
    ]);
  }

  getSummary(): MedicationSummary {
    const index = buildRecordIndex([...this.records.values()]);
    const records = collectMedicationRecords(index, listAllRecords(index, 'medications')[0]!);
    return summarizeMedication(records, fromEpochDay(this.physical.day), DEFAULT_SETTINGS.leadDays);
  }

  getModel(): BoxModel {
    const summary = this.getSummary();
    const { box, fills } = summary.records;
    return buildBoxModel(box!, fills, [summary], fromEpochDay(this.physical.day));
  }

  applyOperation(operation: BoxOperation): void {
    const { physical } = this;
    // Only a session tells the app what was taken, so a day with ticks ends after its session.
    if (physical.takenSlots.length > 0) {
      physical.endDay();
    }
    const context = this.createContext();
    const summary = this.getSummary();
    switch (operation.kind) {
      case 'advanceDays':
        for (let index = 0; index < operation.dayCount; index++) {
          physical.endDay();
        }
        return;
      case 'changeDose': {
        physical.doses = toSlotAmounts(operation.units);
        const options = { stockUnits: null, doses: createDoses(operation.units) };
        const draft = createMedicationDraft(MEDICATION_ID, context.today, options);
        return this.commitChanges(planMedicationSave(draft, [summary], context));
      }
      case 'recordPickup': {
        const quantity = toQuantity(operation.units);
        physical.packQuantity += quantity;
        const pickup = createPickup({
          ...createEventFields(summary, context),
          quantity,
          knownPickupIds: null,
        });
        return this.commitChanges([putRecord('stockEvents', pickup)]);
      }
      case 'recountPacks': {
        const count = createStockCount(toUnits(physical.packQuantity));
        return this.commitChanges([planRecount(summary, count, context)]);
      }
      case 'skipFill':
        return this.commitChanges([planFillSkip(this.getModel())]);
      case 'emptyBox':
        physical.emptyCells();
        this.filledDays.clear();
        return this.commitChanges(planBoxEmptying(this.getModel(), summary.records.fills));
      case 'runSession':
        return this.runSession(operation);
    }
  }

  private runSession({
    action,
    tickCount,
    shouldMoveForward,
  }: BoxOperation & { kind: 'runSession' }): void {
    const model = this.getModel();
    const draft = chooseFill(model, action);
    const isUpdate = draft.session.kind === 'update';
    const slots = SLOTS.slice(0, tickCount);
    const fill = editSession(draft, {
      takenDoses: { date: model.today, slots },
      shouldMoveForward: isUpdate && shouldMoveForward,
    });
    const [step] = listPendingSteps(model, fill);
    if (!step) {
      return;
    }
    const canUsePacks = !(isUpdate && this.filledDays.has(this.physical.day));
    slots.forEach(slot =>
      this.physical.takeDose(slot, canUsePacks || !model.box.slots.includes(slot)),
    );
    this.followInstructions(step);
    listRemainingDays(fill, model.today).forEach(day => this.filledDays.add(day));
    this.commitChanges([
      ...planEndedFillDeletion(this.getSummary().records.fills, model.today),
      ...planStepConfirmation(model, fill, step, this.timestamp),
    ]);
  }

  /** Follows the instructions in the order that they are shown. */
  private followInstructions(step: FillStep): void {
    for (const { weekNumbers, instructions } of orderInstructions(buildInstructions(step))) {
      for (const { days, slot, amount, previousAmount } of instructions) {
        weekNumbers
          .flatMap(weekNumber =>
            days.map(day => day + (weekNumber - weekNumbers[0]!) * DAYS_PER_WEEK),
          )
          .forEach(day => this.physical.moveToCell(day, slot, amount - previousAmount));
      }
    }
  }

  private createContext(): ChangeContext {
    const timestamp = ++this.timestamp;
    return { today: fromEpochDay(this.physical.day), timestamp, createId: () => `id-${timestamp}` };
  }

  private commitChanges(changes: readonly RecordChange[]): void {
    changes.forEach(change => this.records.set(getRecordKey(change), change));
  }
}
