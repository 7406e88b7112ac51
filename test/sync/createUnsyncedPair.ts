import { createSyncedPair, syncInOrder } from './syncDevices';
import { setUpSampleBox } from '../../dev/samples/boxThunks';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import type { MedicationOptions } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import type { TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';

/** Two devices that share a medication with 10 tablets and an empty box. The clock of `second` is later. */
export async function createUnsyncedPair(
  options: MedicationOptions = { script: { code: createSampleCode(1), repeatsLeft: 5 } },
) {
  const { phone: first, tablet: second } = await createSyncedPair();
  const id = await first.dispatch(addSampleMedication({ stockUnits: 10, ...options }));
  await first.dispatch(setUpSampleBox({ lengthDays: 28 }));
  await syncInOrder(first, second);
  second.services.clock.setDate(TODAY, '18:00');

  const syncBoth = () => syncInOrder(first, second, first);

  /** Syncs, and returns what `readValue` gives on each device. */
  async function readAfterSync<Value>(readValue: (device: TestDevice) => Value) {
    await syncBoth();
    return [readValue(first), readValue(second)];
  }

  async function expectSummaries(expected: object) {
    expect(await readAfterSync(device => device.getSummary(id))).toMatchObject([
      expected,
      expected,
    ]);
  }

  return { first, second, id, syncBoth, readAfterSync, expectSummaries };
}

export type UnsyncedPair = Awaited<ReturnType<typeof createUnsyncedPair>>;
