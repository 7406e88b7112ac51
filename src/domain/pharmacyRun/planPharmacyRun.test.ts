import { listPharmacyRunItems, planPharmacyRun } from './planPharmacyRun';
import { getDay, TODAY } from '../../../test/dates';
import {
  createOwing,
  createPause,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { toQuantity } from '../quantity/quantity';

function createRun(...medications: SummaryOptions[]) {
  return planPharmacyRun(listPharmacyRunItems(medications.map(createSummary)), TODAY);
}

describe('planPharmacyRun', () => {
  it.each<[string, SummaryOptions]>([
    ['an overdue reorder', { stockUnits: 2 }],
    ['a reorder on day 7', { stockUnits: 14 }],
    ['a reorder brought forward by leadDays', { leadDays: 25 }],
    ['a low as-needed medication', { doses: [], lowStockLevel: toQuantity(30) }],
    [
      'a bottle that is discarded before it is empty',
      { usesPerUnit: toQuantity(30), discardAfterDays: 10 },
    ],
    ['an owing', { extraRecords: { owings: [createOwing()] } }],
  ])('lists %s as due', (_case, options) => {
    expect(createRun(options)).toMatchObject({ dueItems: [{}], upcomingItems: [] });
  });

  it.each([8, 14])('lists a reorder on day %i as upcoming', dayOffset => {
    expect(createRun({ stockUnits: dayOffset + 7 })).toMatchObject({
      dueItems: [],
      upcomingItems: [{ dueDate: getDay(dayOffset) }],
    });
  });

  it.each<[string, SummaryOptions]>([
    ['a reorder on day 15', { stockUnits: 22 }],
    ['a course that the stock covers', { stockUnits: 5, endDate: getDay(4) }],
    ['a paused medication', { stockUnits: 5, extraRecords: { pauses: [createPause()] } }],
  ])('omits %s', (_case, options) => {
    expect(createRun(options)).toEqual({ dueItems: [], upcomingItems: [] });
  });

  it('orders reorders by due date, before the owings', () => {
    const { dueItems } = createRun(
      { id: 'later', stockUnits: 9, extraRecords: { owings: [createOwing({ id: 'owing' })] } },
      { id: 'sooner', stockUnits: 3 },
    );

    expect(dueItems.map(item => item.id)).toEqual(['sooner', 'later', 'owing']);
  });
});
