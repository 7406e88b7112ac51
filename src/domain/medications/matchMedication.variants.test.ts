import { compareWithMedication } from './matching/compareWithMedication';
import type { Difference } from './matching/listDifferences';
import { parseProduct } from './matching/parseProduct';
import type { Medication } from './medication';
import { createMedication } from '../../../test/factories';
import { toIncomingScript } from '../importing/importedScript';
import { parseMedicationDescription } from '../importing/parseMedicationDescription';

// The descriptions are made up, and the expected results are model-labelled.
const BUDESONIDE = 'budesonide 200 microgram/actuation + formoterol 6 microgram/actuation';

function importMedication(description: string, overrides: Partial<Medication> = {}): Medication {
  const { name, strength, ingredient, form } = toIncomingScript(
    parseMedicationDescription(description),
  );
  return createMedication({ name, strength, ingredient, form, ...overrides });
}

function compareDescription(medication: Medication, description: string): Difference[] {
  const script = toIncomingScript(parseMedicationDescription(description));
  return compareWithMedication(medication, parseProduct(script)).differences;
}

describe('variants of one form', () => {
  it.each([
    ['hydrocortisone acetate 1% cream, 50 g', 'hydrocortisone acetate 1% ointment, 50 g'],
    ['ELOCON OINT 0.1% (MOMETASONE)', 'ELOCON CRM 0.1% (MOMETASONE)'],
    ['metronidazole 0.75% gel, 30 g', 'metronidazole 0.75% cream, 30 g'],
    ['mometasone 0.1% lotion', 'mometasone 0.1% ointment, 15 g'],
    ['hydrocortisone 1% eye ointment, 5 g', 'hydrocortisone 1% ointment, 30 g'],
    ['mupirocin 2% nasal ointment, 3 g', 'mupirocin 2% ointment, 15 g'],
    ['ciprofloxacin 0.3% eye drops, 5 mL', 'ciprofloxacin 0.3% ear drops, 5 mL'],
    ['CHLORAMPHENICOL EAR DROPS 0.5%', 'CHLORAMPHENICOL EYE DROPS 0.5%'],
    ['sodium chloride 0.9% nose drops', 'sodium chloride 0.9% eye drops'],
    ['SYMBICORT TURBUHALER 200/6', 'Symbicort 200/6 Rapihaler'],
    ['SYMBICORT TURBUHALER 200/6', `${BUDESONIDE} inhalation, 120 actuations`],
    ['SYMBICORT RAPIHALER 200/6', `${BUDESONIDE} powder for inhalation, 120 actuations`],
    ['salbutamol 100 microgram inhaler', 'salbutamol 100 microgram breath activated inhalation'],
  ])('differ between "%s" and "%s"', (left, right) => {
    expect(compareDescription(importMedication(left), right)).toEqual(['formVariant']);
    expect(compareDescription(importMedication(right), left)).toEqual(['formVariant']);
  });

  it.each([
    ['ELOCON OINT 0.1% (MOMETASONE)', 'mometasone furoate 0.1% ointment, 15 g'],
    ['CIPROFLOXACIN EAR DROPS 0.3%', 'ciprofloxacin 0.3% ear drops, 5 mL'],
    ['SYMBICORT TURBUHALER 200/6', `${BUDESONIDE} powder for inhalation, 120 actuations`],
  ])('are equal in "%s" and "%s"', (left, right) => {
    expect(compareDescription(importMedication(left), right)).toEqual([]);
    expect(compareDescription(importMedication(right), left)).toEqual([]);
  });

  it('are not assumed for drops that are made for the eye and the ear', () => {
    const description = 'ciprofloxacin 0.3% eye drops, 5 mL';
    const medication = importMedication(description, { name: 'Ciprofloxacin' });

    expect(compareDescription(medication, description)).toEqual(['formVariant']);
  });

  it('follow an alias when the name states none', () => {
    const description = 'hydrocortisone 1% cream, 30 g';
    const medication = importMedication(description, { aliases: ['Hydrocortisone ointment'] });

    expect(compareDescription(medication, description)).toEqual(['formVariant']);
  });
});
