import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { createDoses, createMedicationDraft } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  recordSamplePickup,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { buildInstructions } from '../../src/domain/box/buildInstructions';
import { chooseFill } from '../../src/domain/box/fillOptions';
import { listPendingSteps } from '../../src/domain/box/listFillSteps';
import { toEpochDay, WEEKDAYS } from '../../src/domain/calendar/calendarDate';
import { sumBy } from '../../src/domain/collections';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity, toUnits } from '../../src/domain/quantity/quantity';
import { type Slot, SLOTS } from '../../src/domain/schedules/schedule';
import { requireBoxModel } from '../../src/features/box/boxSelectors';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay, TODAY } from '../dates';

/** Tablets per slot, for Monday to Sunday. */
type WeeklyDoses = Partial<Record<Slot, number[]>>;

/** The physical tablets of one medication, tracked without the app's stock rules. */
type Inventory = {
  id: string;
  name: string;
  doses: WeeklyDoses;
  packs: number;
  cells: Map<string, number>;
};

const repeatDaily = (units: number) => new Array<number>(7).fill(units);

const INITIAL_DOSES: WeeklyDoses[] = [
  { morning: repeatDaily(1) },
  { morning: repeatDaily(2), evening: repeatDaily(2) },
  { morning: [0, 2, 0, 0, 0, 0, 0] },
  { morning: repeatDaily(0.5), evening: repeatDaily(1) },
  { evening: [1, 1.5, 1, 1.5, 1, 2, 2] },
  { bedtime: repeatDaily(0.5) },
  { midday: [1, 0, 1, 0, 1, 0, 0] },
  {
    morning: repeatDaily(1),
    midday: repeatDaily(1),
    evening: repeatDaily(1),
    bedtime: repeatDaily(1),
  },
  { morning: [0, 0, 0, 0, 0, 0, 1] },
  { morning: repeatDaily(0.25) },
  { morning: [1, 1, 1, 1, 1, 0, 0], bedtime: [0, 0, 0, 0, 0, 0.5, 0.5] },
  { bedtime: repeatDaily(3) },
];

const DOSE_CHANGES: Record<number, { inventoryIndex: number; doses: WeeklyDoses }> = {
  59: { inventoryIndex: 0, doses: { morning: repeatDaily(1.5) } },
  143: { inventoryIndex: 1, doses: { morning: repeatDaily(1) } },
  253: { inventoryIndex: 2, doses: { evening: [0, 0, 0, 0, 3, 0, 0] } },
};

/** Days after each Monday on which the box is filled, in rotation. Null skips the week. */
const FILL_DELAYS = [0, -1, 2, null, 0, -2, 0, 1];
const FILL_DAYS = Array.from({ length: 53 }, (_, weekIndex) => {
  const delay = FILL_DELAYS[weekIndex % FILL_DELAYS.length];
  return typeof delay === 'number' ? weekIndex * 7 + delay : null;
});

const SUPPLY_UNITS = 60;

function toOptions({ name, doses }: Pick<Inventory, 'name' | 'doses'>) {
  const weekdayDoses = SLOTS.flatMap(slot =>
    WEEKDAYS.flatMap(weekday =>
      createDoses(
        { [slot]: doses[slot]?.[weekday - 1] },
        { kind: 'weekdays', weekdays: [weekday] },
      ),
    ),
  );
  return { name, doses: weekdayDoses };
}

async function followInstructions(device: TestDevice, inventories: Inventory[]): Promise<void> {
  const model = requireBoxModel(device.getState(), PRIMARY_PROFILE_ID);
  for (const step of listPendingSteps(model, chooseFill(model))) {
    const inventory = inventories.find(({ id }) => id === step.entry.medication.id)!;
    const instructions = buildInstructions(step).flatMap(week => week.instructions);
    for (const { days, slot, amount, previousAmount } of instructions) {
      const units = toUnits(amount - previousAmount);
      for (const day of days) {
        const key = `${day - toEpochDay(TODAY)} ${slot}`;
        inventory.cells.set(key, (inventory.cells.get(key) ?? 0) + units);
        inventory.packs -= units;
      }
    }
  }
  await device.dispatch(fillSampleBox());
}

/** Takes one day's doses, and returns the keys of the cells that held the wrong amount. */
function takeDoses(inventory: Inventory, dayOffset: number, isBoxFilled: boolean): string[] {
  return SLOTS.flatMap(slot => {
    const key = `${dayOffset} ${slot}`;
    const doseUnits = inventory.doses[slot]?.[dayOffset % 7] ?? 0;
    const cellUnits = inventory.cells.get(key) ?? 0;
    inventory.cells.delete(key);
    inventory.packs -= isBoxFilled ? 0 : doseUnits;
    return cellUnits === (isBoxFilled ? doseUnits : 0) ? [] : `${inventory.name} ${key}`;
  });
}

async function simulateYear() {
  const device = await createTestDevice();
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  const inventories: Inventory[] = [];
  for (const [index, doses] of INITIAL_DOSES.entries()) {
    const name = `Medication ${index}`;
    const id = await device.dispatch(
      addSampleMedication({ ...toOptions({ name, doses }), stockUnits: SUPPLY_UNITS }),
    );
    inventories.push({ id, name, doses, packs: SUPPLY_UNITS, cells: new Map() });
  }
  await device.dispatch(setUpSampleBox());

  const wrongCells: string[] = [];
  let filledEndOffset = 0;
  for (let dayOffset = 0; dayOffset < 365; dayOffset++) {
    for (const inventory of inventories.filter(({ packs }) => packs < SUPPLY_UNITS)) {
      inventory.packs += SUPPLY_UNITS;
      await device.dispatch(
        recordSamplePickup(inventory.id, { receivedQuantity: toQuantity(SUPPLY_UNITS) }),
      );
    }
    if (FILL_DAYS.includes(dayOffset)) {
      await followInstructions(device, inventories);
      filledEndOffset = (FILL_DAYS.indexOf(dayOffset) + 1) * 7;
    }
    const change = DOSE_CHANGES[dayOffset];
    if (change) {
      const inventory = inventories[change.inventoryIndex]!;
      inventory.doses = change.doses;
      const options = { ...toOptions(inventory), stockUnits: null };
      await device.dispatch(
        saveMedication(createMedicationDraft(inventory.id, getDay(dayOffset), options)),
      );
      await followInstructions(device, inventories);
    }
    for (const inventory of inventories) {
      wrongCells.push(...takeDoses(inventory, dayOffset, dayOffset < filledEndOffset));
    }
    device.setDate(getDay(dayOffset + 1));
  }
  return { device, inventories, wrongCells };
}

describe('a year of early, late and skipped weekly fills with 12 medications', () => {
  let result: Awaited<ReturnType<typeof simulateYear>>;
  beforeAll(async () => {
    result = await simulateYear();
  });

  it('puts the scheduled dose in every cell', () => {
    expect(result.wrongCells).toEqual([]);
  });

  it('ends with stock equal to an independent count', () => {
    const { device, inventories } = result;
    const expectedStocks = inventories.map(({ packs, cells }) => ({
      packQuantity: toQuantity(packs),
      boxedQuantity: sumBy([...cells.values()], toQuantity),
    }));

    expect(inventories.map(({ id }) => device.getSummary(id))).toMatchObject(expectedStocks);
  });
});
