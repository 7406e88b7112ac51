import fc from 'fast-check';

import { FIELD_OPERATIONS } from './fieldOperations';
import { MEDICATION_OPERATIONS } from './medicationOperations';
import { SCRIPT_OPERATIONS } from './scriptOperations';
import { Simulation, type Step, type StepName } from './Simulation';
import { listSyncedRecords } from '../syncDevices';

const RUN_COUNT = Number(process.env.SYNC_SIMULATION_RUNS ?? 25);
const SEED = Number(process.env.SYNC_SIMULATION_SEED ?? 1);
const RUN_TIMEOUT_MS = 10_000;

const chooseName = (operations: object) =>
  fc.constantFrom(...(Object.keys(operations) as StepName[]));

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant<StepName>('runSync'), weight: 5 },
    { arbitrary: fc.constant<StepName>('toggleOffline'), weight: 1 },
    { arbitrary: chooseName(FIELD_OPERATIONS), weight: 3 },
    { arbitrary: chooseName(SCRIPT_OPERATIONS), weight: 7 },
    { arbitrary: chooseName(MEDICATION_OPERATIONS), weight: 6 },
  ),
  deviceIndex: fc.nat(2),
  medicationIndex: fc.nat(3),
  itemIndex: fc.nat(59),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
const clockOffsetsArbitrary = fc.array(fc.integer({ min: -1, max: 1 }), {
  minLength: 3,
  maxLength: 3,
});

describe('three devices with random edits, offline periods and clocks a day apart', () => {
  it(
    'converge on what really happened',
    () =>
      fc.assert(
        fc.asyncProperty(
          stepsArbitrary,
          clockOffsetsArbitrary,
          fc.noShrink(fc.nat()),
          async (steps, clockOffsets, idSeed) => {
            const simulation = new Simulation(idSeed);
            for (const clockOffsetDays of clockOffsets) {
              await simulation.addDevice(clockOffsetDays);
            }
            for (const step of steps) {
              await simulation.runStep(step);
            }
            await simulation.syncAllDevices();

            const [firstRecords, ...otherRecords] = simulation.listDevices().map(listSyncedRecords);
            expect(otherRecords).toEqual([firstRecords, firstRecords]);
            await simulation.closeDatabases();
          },
        ),
        { seed: SEED, numRuns: RUN_COUNT, unbiased: true, includeErrorInReport: true },
      ),
    RUN_COUNT * RUN_TIMEOUT_MS,
  );
});
