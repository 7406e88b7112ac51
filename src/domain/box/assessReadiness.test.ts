import { assessReadiness } from './assessReadiness';
import { createDoses } from '../../../dev/samples/drafts';
import { createBoxModel } from '../../../test/boxFactories';
import { getDay } from '../../../test/dates';
import { createPause, type SummaryOptions } from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

function assessDayBeforeFill(options: SummaryOptions) {
  return assessReadiness(createBoxModel(options, { startDate: getDay(1) }))[0];
}

describe('assessReadiness', () => {
  it('reports a shortfall of 2 when 7 are required and 5 are in stock', () => {
    expect(assessDayBeforeFill({ stockUnits: 5 })?.shortfall).toBe(toQuantity(2));
  });

  it('counts a dose before fill day in unsuppliedQuantity but not in shortfall', () => {
    expect(assessDayBeforeFill({ stockUnits: 5 })).toMatchObject({
      shortfall: toQuantity(2),
      unsuppliedQuantity: toQuantity(3),
    });
  });

  it('reports a dose before fill day that leaves exact stock short', () => {
    expect(assessDayBeforeFill({ stockUnits: 7 })).toMatchObject({
      shortfall: 0,
      reservedQuantity: toQuantity(1),
      unsuppliedQuantity: toQuantity(1),
    });
  });

  it('requires 2 tablets for 2 once a week', () => {
    const doses = createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [2] });

    expect(assessDayBeforeFill({ doses })?.requiredQuantity).toBe(toQuantity(2));
  });

  it('rounds packCount up', () => {
    expect(assessDayBeforeFill({ unitsPerPack: toQuantity(6) })?.packCount).toBe(2);
  });

  it('uses the script quantity as the default pack size', () => {
    expect(assessDayBeforeFill({ script: { quantity: toQuantity(3) } })?.packCount).toBe(3);
  });

  it('has no packCount when the pack size is unknown', () => {
    expect(assessDayBeforeFill({})?.packCount).toBeNull();
  });

  it('omits a paused medication', () => {
    expect(assessDayBeforeFill({ extraRecords: { pauses: [createPause()] } })).toBeUndefined();
  });
});
