import { groupByProduct } from './groupByProduct';
import { createSummary, type SummaryOptions } from '../../../test/factories';

function listGroups(medications: SummaryOptions[]): string[][] {
  return groupByProduct(medications.map(createSummary)).map(group =>
    group.map(({ medication }) => `${medication.name} ${medication.strength}`),
  );
}

describe('groupByProduct', () => {
  it('groups the strengths of one ingredient under any name, weakest first', () => {
    const groups = listGroups([
      { name: 'Warfarin', strength: '10 mg' },
      { name: 'Perindopril', strength: '5 mg' },
      { name: 'Marevan', strength: '3 mg' },
    ]);

    expect(groups).toEqual([['Perindopril 5 mg'], ['Marevan 3 mg', 'Warfarin 10 mg']]);
  });

  it('separates release forms', () => {
    expect(listGroups([{ name: 'Metformin' }, { name: 'Metformin XR' }])).toHaveLength(2);
  });
});
