import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { countSupplies } from './script';
import { findUnrecordedScript, listCollectableScripts } from './scriptQueries';
import { getDay } from '../../../test/dates';
import { ScriptHarness } from '../../../test/ScriptHarness';
import { sumBy } from '../collections';

/** One prescription, with its supplies indexed from 0 in the order that the pharmacy issues them. */
type Model = {
  /** The latest saved code, and the supplies that the user says were left when it was issued. */
  script: { code: string; supplyIndex: number; supplyCount: number };
  supplyIndexesByCode: Map<string, number>;
  pickups: { id: string; supplyIndexes: number[] }[];
};

type Operation = (harness: ScriptHarness, model: Model, choice: number) => void;

function listUsedIndexes({ pickups, script }: Model): number[] {
  return pickups
    .flatMap(pickup => pickup.supplyIndexes)
    .filter(index => index >= script.supplyIndex);
}

const countSuppliesLeft = (model: Model) =>
  model.script.supplyCount - listUsedIndexes(model).length;
const getNextIndex = (model: Model) =>
  Math.max(model.script.supplyIndex - 1, ...listUsedIndexes(model)) + 1;

/** Updates `model` and returns the new code, or null if no supply is left for one. */
function issueCode(model: Model): string | null {
  // A new code that follows an uncollected one implies that one's pickup.
  const skippedCount = listUsedIndexes(model).length === 0 ? 1 : 0;
  const supplyCount = countSuppliesLeft(model) - skippedCount;
  if (supplyCount < 1) {
    return null;
  }
  const code = `CODE${model.supplyIndexesByCode.size}`;
  model.script = { code, supplyIndex: getNextIndex(model) + skippedCount, supplyCount };
  model.supplyIndexesByCode.set(code, model.script.supplyIndex);
  return code;
}

const OPERATIONS = {
  recordPickup(harness, model, choice) {
    const supplyCount = Math.min(countSuppliesLeft(model), choice === 0 ? 2 : 1);
    if (supplyCount > 0) {
      const firstIndex = getNextIndex(model);
      const id = harness.recordPickup(harness.summary.currentScript!, supplyCount);
      model.pickups.push({ id, supplyIndexes: range(firstIndex, firstIndex + supplyCount) });
    }
  },
  recordLatePickup(harness, model) {
    const script = findUnrecordedScript(harness.summary.scripts);
    if (script?.code) {
      const supplyIndexes = [model.supplyIndexesByCode.get(script.code)!];
      model.pickups.push({ id: harness.recordPickup(script), supplyIndexes });
    }
  },
  removePickup(harness, { pickups }, choice) {
    pickups.splice(choice % pickups.length, 1).forEach(({ id }) => harness.removePickup(id));
  },
  editPrescriber: (harness, _model, choice) => harness.editScript({ prescriber: `Dr ${choice}` }),
  editExpiryDate: (harness, _model, choice) =>
    harness.editScript({ expiryDate: getDay(300 + choice) }),
  editRepeats(harness, model, choice) {
    if (countSuppliesLeft(model) > 0) {
      harness.editScript({ repeatsLeft: choice + 1, isFirstSupplyPending: false });
      model.script.supplyCount = choice + 1 + listUsedIndexes(model).length;
    }
  },
  saveNextCode(harness, model) {
    const code = issueCode(model);
    if (code) {
      harness.saveNextCode(code);
    }
  },
  editAwaitedCode(harness, model) {
    const code = listUsedIndexes(model).length > 0 && issueCode(model);
    if (code) {
      harness.editScript({ code });
    }
  },
} satisfies Record<string, Operation>;

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[])),
    choice: fc.nat(7),
  }),
  { maxLength: 30, size: 'max' },
);

/** Calls `expectMatch` after each step of seeded random sequences. */
function checkProperty(expectMatch: (harness: ScriptHarness, model: Model) => void): void {
  const property = fc.property(stepsArbitrary, fc.boolean(), (steps, isFirstSupplyPending) => {
    const harness = new ScriptHarness();
    harness.saveScript({ code: 'CODE0', repeatsLeft: 5, isFirstSupplyPending });
    const model: Model = {
      script: { code: 'CODE0', supplyIndex: 0, supplyCount: isFirstSupplyPending ? 6 : 5 },
      supplyIndexesByCode: new Map([['CODE0', 0]]),
      pickups: [],
    };
    for (const { name, choice } of steps) {
      OPERATIONS[name](harness, model, choice);
      expectMatch(harness, model);
    }
  });
  fc.assert(property, { seed: 20270110, numRuns: 300 });
}

describe('pickups, removals, edits and new codes in any order', () => {
  it("leave the script's supplies minus its pickups", () => {
    checkProperty((harness, model) => {
      const scripts = listCollectableScripts(harness.summary.scripts);

      expect(sumBy(scripts, countSupplies)).toBe(countSuppliesLeft(model));
    });
  });

  it('show the latest code exactly while no pickup of its supply or a later one exists', () => {
    checkProperty((harness, model) => {
      const expectedCode = listUsedIndexes(model).length === 0 ? model.script.code : null;

      expect(harness.getDisplay().code).toBe(expectedCode);
    });
  });
});
