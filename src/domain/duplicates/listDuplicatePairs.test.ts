import { listDuplicatePairs } from './listDuplicatePairs';
import { TODAY } from '../../../test/dates';
import { createMedication } from '../../../test/factories';
import * as differences from '../medications/matching/listDifferences';
import type { Medication } from '../medications/medication';

type Fields = Partial<Medication>;

function listPairIds(...fieldSets: Fields[]): string[][] {
  const medications = fieldSets.map((fields, index) =>
    createMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      id: `m${index}`,
      createdAt: index,
      ...fields,
    }),
  );
  return listDuplicatePairs(medications).map(pair => pair.map(({ id }) => id));
}

describe('listDuplicatePairs', () => {
  it.each<[string, Fields, Fields]>([
    ['equal names', {}, {}],
    ['a brand and its ingredient', { name: 'Lipitor' }, {}],
    ['a strength typed into the name', { name: 'atorvastatin 40mg', strength: '' }, {}],
    ['a missing strength', { strength: '' }, {}],
    ['a strength without a unit', { strength: '40' }, {}],
    ['two units of mass', { strength: '1 g' }, { strength: '1000 mg' }],
    ['an alias', { name: 'Cholesterol pill', aliases: ['Lipitor'] }, {}],
    [
      'two volumes of one concentration',
      { form: 'liquid', strength: '250 mg/5 mL' },
      { form: 'liquid', strength: '50 mg/mL' },
    ],
    [
      'a combination in either order',
      { name: 'Perindopril + amlodipine', strength: '5 mg/10 mg' },
      { name: 'Amlodipine + perindopril', strength: '10 mg/5 mg' },
    ],
  ])('pairs %s, whichever was entered first', (_name, left, right) => {
    expect([listPairIds(left, right), listPairIds(right, left)]).toEqual([
      [['m0', 'm1']],
      [['m0', 'm1']],
    ]);
  });

  it.each<[string, Fields, Fields]>([
    ['two strengths', { strength: '20 mg' }, {}],
    ['two forms', { form: 'liquid' }, {}],
    ['two release forms', { name: 'Metformin XR' }, { name: 'Metformin' }],
    ['two ingredients', { name: 'Rosuvastatin' }, {}],
    ['an archived medication', { archivedDate: TODAY }, {}],
    ['medications that the user keeps apart', { separateMedicationIds: ['m1'] }, {}],
  ])('does not pair %s', (_name, left, right) => {
    expect(listPairIds(left, right)).toEqual([]);
  });

  it('pairs a third copy although the first two are kept apart', () => {
    expect(listPairIds({}, { separateMedicationIds: ['m0'] }, {})).toEqual([['m0', 'm2']]);
  });

  it('compares none of 200 strengths of one name with another', () => {
    const listDifferences = jest.spyOn(differences, 'listDifferences');

    listPairIds(...Array.from({ length: 200 }, (_, index) => ({ strength: `${index + 1} mg` })));

    expect(listDifferences).not.toHaveBeenCalled();
  });
});
