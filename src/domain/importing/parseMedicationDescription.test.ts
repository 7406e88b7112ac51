import { parseMedicationDescription } from './parseMedicationDescription';
import { toQuantity } from '../quantity/quantity';

type Case = [
  text: string,
  name: string,
  strength: string | null,
  form: string,
  units: number | null,
];

// The descriptions are from HL7 Australia's hl7au/au-fhir-test-data (CC0). The expected values are
// model-labelled.
const PUBLISHED_CASES: Case[] = [
  ['Atorvastatin 20 mg tablet', 'Atorvastatin', '20 mg', 'tablet', null],
  ['Atorvastatin 20 mg tablet, 30', 'Atorvastatin', '20 mg', 'tablet', 30],
  ['Bactrim DS - tablet', 'Bactrim DS', null, 'tablet', null],
  ['Bisoprolol 2.5mg tab', 'Bisoprolol', '2.5 mg', 'tablet', null],
  ['Flucloxacillin 500 mg capsule', 'Flucloxacillin', '500 mg', 'tablet', null],
  ['Metformin (Apo) 500 mg tablet, 100', 'Metformin (Apo)', '500 mg', 'tablet', 100],
  ['Panadol (paracetamol) 500 mg tablet, 20', 'Panadol (paracetamol)', '500 mg', 'tablet', 20],
  [
    'Reaptan 10 mg/10 mg (perindopril arginine/amlodipine) tablet',
    'Reaptan (perindopril arginine/amlodipine)',
    '10 mg/10 mg',
    'tablet',
    null,
  ],
  [
    'Ventolin Inhaler CFC-Free 100 microgram/actuation inhalation, 200 actuations',
    'Ventolin Inhaler CFC-Free',
    '100 microgram/actuation',
    'inhaler',
    200,
  ],
  ['ibuprofen 400 mg tablet, 24', 'Ibuprofen', '400 mg', 'tablet', 24],
];

describe('parseMedicationDescription', () => {
  it.each(PUBLISHED_CASES)('parses %j', (text, name, strength, form, units) => {
    expect(parseMedicationDescription(text)).toEqual({
      name,
      strength: strength ?? undefined,
      form,
      quantity: units ? toQuantity(units) : undefined,
    });
  });

  it.each([
    ['LIPITOR TABLETS 10MG BLISTER (ATORVASTATIN) **Qty 30**', 'Lipitor (atorvastatin)'],
    ['Lipitor® film-coated tablets 40 mg', 'Lipitor'],
    ['Lipitor (atorvastatin 10 mg) tablet', 'Lipitor (atorvastatin)'],
    ['XALATAN EYE DROPS 50MCG/ML', 'Xalatan'],
    ['Vitamin B12 1000mcg', 'Vitamin B12'],
    ['amoxicillin 875 mg + clavulanic acid 125 mg tablet', 'Amoxicillin + clavulanic acid'],
    ['40 mg tablet', undefined],
    ['{{medicine}} 40 mg tablet', undefined],
  ])('reads the name of %j as %j', (text, name) => {
    expect(parseMedicationDescription(text).name).toBe(name);
  });

  it.each([
    ['metformin 500 mg modified release tablet, 120', 'Metformin MR'],
    ['DIABEX TABLETS XR 500MG (METFORMIN)', 'Diabex XR (metformin)'],
    ['METFORMIN 500MG MOD REL TAB', 'Metformin MR'],
    ['Tramadol 100mg S/R tablet', 'Tramadol SR'],
    ['Gliclazide MR Sample 30 mg tablet', 'Gliclazide MR Sample'],
  ])('keeps the release form of %j in the name', (text, name) => {
    expect(parseMedicationDescription(text).name).toBe(name);
  });

  it.each([
    ['AMOXIL SUSP 250MG/5ML 100ML', '250 mg/5 mL'],
    ['amoxicillin 875 mg + clavulanic acid 125 mg tablet', '875 mg + 125 mg'],
    ['COVERSYL PLUS TABLETS 5MG-1.25MG', '5 mg + 1.25 mg'],
    ['Sinemet 100-25mg tablet', '100/25 mg'],
    ['Amoxil 250mg in 5mL syrup', '250 mg/5 mL'],
    ['Symbicort 200/6 Turbuhaler', '200/6'],
    ['latanoprost 0.005% eye drops, 2.5 mL', '0.005%'],
    ['estradiol 50 microgram/24 hours patch, 8', '50 microgram/24 hours'],
    ['Vitamin D3 1,000 IU capsule', '1000 IU'],
    ['Colecalciferol 50 000 units capsule', '50000 units'],
    ['Digoxin 0,125 mg tablet', '0.125 mg'],
    ['Digoxin 62.5 µg tablet', '62.5 mcg'],
    ['Escitalopram oral solution 20 mg (as oxalate) per mL', '20 mg/mL'],
    ['Lactulose solution 500 mL', undefined],
    ['Sorbolene cream 100 g', undefined],
  ])('reads the strength of %j as %j', (text, strength) => {
    expect(parseMedicationDescription(text).strength).toBe(strength);
  });

  it.each([
    ['CAP', 'tablet'],
    ['SOLN', 'liquid'],
    ['SUSP', 'liquid'],
    ['LIQ', 'liquid'],
    ['OINT', 'cream'],
    ['CRM', 'cream'],
    ['INHAL', 'inhaler'],
    ['INJ', 'injection'],
    ['granules', 'other'],
    ['injection, 5 x 3 mL pen devices', 'pen'],
    ['eye drops solution', 'drops'],
    ['powder for inhalation, 30 capsules', 'inhaler'],
    ['', undefined],
  ])('reads the form %j as %j', (formText, form) => {
    expect(parseMedicationDescription(`Sample 10 mg ${formText}`).form).toBe(form);
  });

  it.each([
    ['tablet **Qty 30**', 30],
    ['tablet, 4 x 28', 112],
    ['tablet, 30 Qty 1', 30],
    ['tablet, 30 Qty 60', 60],
    ['tablet, 30 Qty: 2 packs', 60],
    ['tablet, 4 Qty 4', 4],
    ['oral liquid, 100 mL', 100],
    ['INHAL 200 DOSES **Qty 2**', 400],
    ['patch, 8', 8],
  ])('counts the dose units of %j as %d', (packText, units) => {
    expect(parseMedicationDescription(`Sample 10 mg ${packText}`).quantity).toBe(toQuantity(units));
  });

  it.each([
    'tablet Qty 1',
    'tablet, 30 Qty 2',
    'tablet Qty 9999999',
    'tablet, 2 tablets weekly',
    'tablet 1 tablet, at night',
    'tablet (60-day)',
    'tablet Qty 28 days',
    'INHAL **Qty 1**',
    'cream, 15 g',
    'eye drops, 2.5 mL',
    'injection, 5 x 3 mL pen devices',
  ])('returns no quantity for %j, which gives no certain count of dose units', packText => {
    expect(parseMedicationDescription(`Sample 10 mg ${packText}`).quantity).toBeUndefined();
  });
});
