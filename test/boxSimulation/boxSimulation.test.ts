import fc from 'fast-check';

import { type BoxOperation, BoxSimulation } from './BoxSimulation';
import { listCurrentCells } from '../../src/domain/box/allocateCells';
import { BOX_LENGTHS } from '../../src/domain/box/box';
import { type Slot, SLOTS } from '../../src/domain/schedules/schedule';
import { createBox } from '../boxFactories';
import { getDay } from '../dates';

const RUN_OPTIONS = { seed: 17, numRuns: 150 };

const amountArbitrary = fc.constantFrom(0, 0.5, 1, 2);
const unitsArbitrary = fc.record({ morning: amountArbitrary, evening: amountArbitrary });

const operationArbitrary = fc.oneof<fc.MaybeWeightedArbitrary<BoxOperation>[]>(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('advanceDays'),
      dayCount: fc.constantFrom(1, 1, 2, 3, 5, 8, 40),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('changeDose'), units: unitsArbitrary }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('runSession'),
      action: fc.constantFrom('update', 'start', 'startEarly'),
      tickCount: fc.constantFrom(0, 1, 3),
      shouldMoveForward: fc.boolean(),
    }),
  },
  fc.record({ kind: fc.constant('recordPickup'), units: fc.integer({ min: 1, max: 30 }) }),
  fc.record({ kind: fc.constantFrom('recountPacks', 'skipFill', 'emptyBox') }),
);

const caseArbitrary = fc.record({
  stockUnits: fc.integer({ min: 1, max: 60 }),
  units: unitsArbitrary,
  box: fc
    .record({
      startDate: fc.integer({ min: -3, max: 1 }).map(getDay),
      lengthDays: fc.constantFrom(...BOX_LENGTHS),
      slots: fc.constantFrom<Slot[]>([...SLOTS], ['morning']),
    })
    .map(createBox),
  operations: fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
});

function assertAfterEachOperation(assertState: (simulation: BoxSimulation) => void): void {
  fc.assert(
    fc.property(caseArbitrary, ({ stockUnits, units, box, operations }) => {
      const simulation = new BoxSimulation(stockUnits, units, box);
      for (const operation of operations) {
        simulation.applyOperation(operation);
        assertState(simulation);
      }
    }),
    RUN_OPTIONS,
  );
}

describe('a box, over any dose changes, short fills, ticks and pickups', () => {
  it('has a total equal to the physical packs plus cells', () => {
    assertAfterEachOperation(simulation => {
      const { physical } = simulation;
      // Today's doses stay in the total until the day ends.
      if (physical.takenSlots.length > 0) {
        physical.endDay();
      }
      const { packQuantity, boxedQuantity, totalQuantity } = simulation.getSummary();

      expect({ packQuantity, boxedQuantity, totalQuantity }).toEqual({
        packQuantity: physical.packQuantity,
        boxedQuantity: physical.sumCells(),
        totalQuantity: physical.packQuantity + physical.sumCells(),
      });
    });
  });

  it('changes a cell only on its own day or by a confirmed instruction', () => {
    assertAfterEachOperation(simulation => {
      const { physical } = simulation;
      const model = simulation.getModel();
      const wrongCells = listCurrentCells(model, model.entries[0]!, model.fills).filter(
        ({ day, slot, amount }) => day > physical.day && amount !== physical.getAmount(day, slot),
      );

      expect(wrongCells).toEqual([]);
    });
  });
});
