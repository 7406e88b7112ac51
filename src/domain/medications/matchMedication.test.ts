import { matchesSearch, matchMedication } from './matchMedication';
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

  it.each([
    ['100 µg', '100 mcg'],
    ['100 microgram', '100 mcg'],
    ['100 MICROGRAMS', '100ug'],
    ['1,000 mg', '1000 mg'],
    ['875 mg + 125 mg', '875/125 mg'],
  ])('matches %s with a medication of %s', (strength, savedStrength) => {
    const saved = createMedication({ ...fields, strength: savedStrength });

    expect(matchMedication([saved], { ...fields, strength })?.medication).toBe(saved);
  });

  it.each([
    ['Lipitor (atorvastatin)', 'Atorvastatin'],
    ['Lipitor (atorvastatin)', 'Lipitor'],
    ['Atorvastatin', 'Lipitor (atorvastatin)'],
    ['Diabex XR (metformin)', 'Metformin XR'],
    ['Diabex (metformin) XR', 'Diabex XR'],
  ])('matches %s with a medication named %s', (name, savedName) => {
    const saved = createMedication({ ...fields, name: savedName });

    expect(matchMedication([saved], { ...fields, name })?.medication).toBe(saved);
  });

  it.each([
    ['Diabex XR (metformin)', 'Metformin'],
    ['Diabex (metformin)', 'Metformin XR'],
    ['Metformin (XR)', 'Metformin'],
    ['Metformin (slow release)', 'Metformin'],
    ['Coumadin (warfarin)', 'Marevan (warfarin)'],
    ['Insulin (NovoRapid)', 'Insulin (Optisulin)'],
  ])('does not match %s with a medication named %s', (name, savedName) => {
    const saved = createMedication({ ...fields, name: savedName });

    expect(matchMedication([saved], { ...fields, name })).toBeNull();
  });

  it('prefers the medication with the whole name', () => {
    const brandedMedication = createMedication({ ...fields, name: 'Formet (metformin)' });

    expect(matchMedication([brandedMedication, medication], fields)?.medication).toBe(medication);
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

describe('matchesSearch', () => {
  const saved = createMedication({ name: 'Urex', ingredient: 'furosemide', strength: '40 mg' });

  it.each(['ure', 'Furo', 'furosemide 40mg', 'frusemide', 'lasix', 'Lasix 40'])(
    'finds %j',
    query => {
      expect(matchesSearch(saved, query)).toBe(true);
    },
  );

  it('finds a brand that has no stored ingredient by its ingredient', () => {
    expect(matchesSearch(createMedication({ name: 'Zoloft', ingredient: '' }), 'sertral')).toBe(
      true,
    );
  });

  it('does not find esomeprazole by a brand of omeprazole', () => {
    expect(matchesSearch(createMedication({ name: 'Esomeprazole', ingredient: '' }), 'Losec')).toBe(
      false,
    );
  });

  it('does not find another strength', () => {
    expect(matchesSearch(saved, 'furosemide 20')).toBe(false);
  });
});
