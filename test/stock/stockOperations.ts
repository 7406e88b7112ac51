import fc from 'fast-check';

import { type ModelEntry, simulateStock, type StockModel } from './simulateStock';
import { createStockCount } from '../../dev/samples/drafts';
import { recordSamplePickup } from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { ONE_UNIT, toQuantity } from '../../src/domain/quantity/quantity';
import type { StockEvent } from '../../src/domain/stock/stockEvent';
import { recordDoseOutcome } from '../../src/features/missedDoses/doseOutcomeThunks';
import { savePause } from '../../src/features/pauses/pauseThunks';
import {
  adjustStock,
  correctStockEvent,
  recountStock,
  removeStockEvent,
} from '../../src/features/stock/stockThunks';
import type { TestDevice } from '../createTestDevice';
import { getDay } from '../dates';

/** One medication on a real device, and the reference model of it. */
export type StockWorld = {
  device: TestDevice;
  medicationId: string;
  model: StockModel;
  today: number;
};

const unitsArbitrary = fc.oneof(fc.nat(4), fc.nat(40));
const entryFields = {
  units: unitsArbitrary,
  useByOffset: fc.oneof(fc.constant(Infinity), fc.constant(Infinity), fc.nat(60)),
  isDoseTaken: fc.boolean(),
};
const entryArbitrary = fc.record({ kind: fc.constantFrom('recount', 'pickup'), ...entryFields });

export const stockOperationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('advance'),
      dayCount: fc.integer({ min: 1, max: 30 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('enter'), entry: entryArbitrary }) },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('answer'), lateDays: fc.option(fc.nat(20)) }),
  },
  fc.record({ type: fc.constant('useOne') }),
  fc.record({
    type: fc.constant('pause'),
    startOffset: fc.integer({ min: -10, max: 10 }),
    dayCount: fc.nat(25),
  }),
  fc.record({
    type: fc.constant('enterWithClockAhead'),
    entry: entryArbitrary,
    errorDays: fc.constantFrom(1, 30, 365),
    /** Null corrects the date in History instead. */
    nextEntry: fc.option(entryArbitrary, { freq: 2 }),
  }),
  fc.record({
    type: fc.constant('correctPickup'),
    index: fc.nat(),
    units: unitsArbitrary,
    daysAgo: fc.nat(30),
  }),
  fc.record({ type: fc.constant('removePickup'), index: fc.nat() }),
);

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type EntryOptions = ValueOf<typeof entryArbitrary>;
export type StockOperation = ValueOf<typeof stockOperationArbitrary>;

async function recordEntry(
  world: StockWorld,
  { kind, units, useByOffset, isDoseTaken }: EntryOptions,
): Promise<ModelEntry> {
  const { device, medicationId, model, today } = world;
  const useByDay = today + useByOffset;
  const useByDate = useByDay < Infinity ? getDay(useByDay) : null;
  const count = createStockCount(units, { useByDate, takenSlots: isDoseTaken ? ['morning'] : [] });
  const changes = await device.dispatch(
    kind === 'recount'
      ? recountStock(medicationId, count)
      : recordSamplePickup(medicationId, { receivedQuantity: toQuantity(units), useByDate }),
  );
  const entry = { id: changes[0]!.id, kind, day: today, units, useByDay, isDoseTaken };
  model.entries.push(entry);
  return entry;
}

function getEvent({ device, medicationId }: StockWorld, { id }: ModelEntry): StockEvent {
  return device.getSummary(medicationId).stockEvents.find(event => event.id === id)!;
}

async function correctEntry(world: StockWorld, entry: ModelEntry, units: number, day: number) {
  const { device, model } = world;
  const correction = { quantity: toQuantity(units), date: getDay(day) };
  await device.dispatch(correctStockEvent(getEvent(world, entry), correction));
  if (day !== entry.day) {
    model.entries = [...model.entries.filter(other => other !== entry), entry];
  }
  Object.assign(entry, { units, day });
}

/** Omits the entries whose dates depend on each other after a wrong clock. */
function choosePickup(
  { device, medicationId, model }: StockWorld,
  index: number,
): ModelEntry | undefined {
  const linkedIds = device
    .getSummary(medicationId)
    .records.stockEvents.flatMap(({ id, precedingEventIds }) =>
      precedingEventIds ? [id, ...precedingEventIds] : [],
    );
  const pickups = model.entries.filter(
    ({ id, kind }) => kind === 'pickup' && !linkedIds.includes(id),
  );
  return pickups[index % pickups.length];
}

async function answerQuestion(
  { device, medicationId, model, today }: StockWorld,
  lateDays: number | null,
) {
  const dueDay = simulateStock(model, today).missedDay;
  if (dueDay !== null) {
    const takenDay = lateDays === null ? null : dueDay + lateDays;
    const takenDate = takenDay === null ? null : getDay(takenDay);
    await device.dispatch(
      recordDoseOutcome({ medicationId, dueDate: getDay(dueDay), takenDate, isFromStock: false }),
    );
    model.answers.push({ dueDay, takenDay, recordedDay: today });
  }
}

/** Applies `operation` to both the device and the model. */
export async function applyStockOperation(
  world: StockWorld,
  operation: StockOperation,
): Promise<void> {
  const { device, medicationId, model, today } = world;
  switch (operation.type) {
    case 'advance':
      world.today += operation.dayCount;
      return device.setDate(getDay(world.today));
    case 'enter':
      await recordEntry(world, operation.entry);
      return;
    case 'answer':
      return answerQuestion(world, operation.lateDays);
    case 'useOne':
      if (simulateStock(model, today).units > 0) {
        const [change] = await device.dispatch(adjustStock(medicationId, -ONE_UNIT));
        model.entries.push({
          id: change!.id,
          kind: 'adjust',
          day: today,
          units: 1,
          useByDay: Infinity,
          isDoseTaken: false,
        });
      }
      return;
    case 'pause': {
      const firstDay = Math.max(
        today + operation.startOffset,
        (model.pauses.at(-1)?.lastDay ?? 0) + 2,
      );
      const lastDay = firstDay + operation.dayCount;
      await device.dispatch(
        savePause({
          profileId: PRIMARY_PROFILE_ID,
          medicationId,
          startDate: getDay(firstDay),
          endDate: getDay(lastDay),
        }),
      );
      model.pauses.push({ firstDay, lastDay });
      return;
    }
    case 'enterWithClockAhead': {
      device.setDate(getDay(today + operation.errorDays));
      const entry = await recordEntry(world, operation.entry);
      device.setDate(getDay(today));
      await (operation.nextEntry
        ? recordEntry(world, operation.nextEntry)
        : correctEntry(world, entry, entry.units, today));
      return;
    }
    case 'correctPickup': {
      const entry = choosePickup(world, operation.index);
      return (
        entry && correctEntry(world, entry, operation.units, Math.max(0, today - operation.daysAgo))
      );
    }
    case 'removePickup': {
      const entry = choosePickup(world, operation.index);
      if (entry) {
        await device.dispatch(removeStockEvent(getEvent(world, entry)));
        model.entries = model.entries.filter(other => other !== entry);
      }
    }
  }
}
