import { matchMedication } from './matchMedication';
import { createMedication } from '../../../test/factories';

const fields = { name: 'Metformin', strength: '500 mg', prescriber: 'Dr Example' };
const medication = createMedication({ ...fields, aliases: ['Diabex'] });

describe('matchMedication', () => {
  it.each([
    { name: ' METFORMIN ' },
    { strength: '500MG' },
    { prescriber: 'dr. example' },
    { name: 'diabex' },
  ])('matches with %j', overrides => {
    expect(matchMedication([medication], { ...fields, ...overrides })).toEqual({
      medication,
      isSamePrescriber: true,
    });
  });

  it('reports a different prescriber', () => {
    expect(matchMedication([medication], { ...fields, prescriber: 'Dr Sample' })).toEqual({
      medication,
      isSamePrescriber: false,
    });
  });

  it.each([{ strength: '1000 mg' }, { name: 'Metformin XR' }, { strength: '500 mg SR' }])(
    'does not match with %j',
    overrides => {
      expect(matchMedication([medication], { ...fields, ...overrides })).toBeNull();
    },
  );
});
