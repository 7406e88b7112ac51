import { matchMedication } from './matchMedication';
import type { MedicationForm } from './medication';
import { createMedication } from '../../../test/factories';
import { toIncomingScript } from '../importing/importedScript';
import { parseMedicationDescription } from '../importing/parseMedicationDescription';

type Case = [name: string, strength: string, description: string, form?: MedicationForm];

// The descriptions are made up in the styles of the PBS, prescribers and pharmacies, and the
// expected results are model-labelled.
const SAME_PRODUCTS: Record<string, Case[]> = {
  'a salt, an ester or a hydrate': [
    ['Metformin', '500 mg', 'metformin hydrochloride 500 mg tablet, 100'],
    ['Metformin', '500 mg', 'METFORMIN HCL TAB 500MG'],
    ['Metformin', '850 mg', 'Metformin Tablet containing metformin hydrochloride 850 mg'],
    ['Metformin hydrochloride', '500 mg', 'Metformin 500mg Tablet'],
    ['Perindopril', '5 mg', 'perindopril arginine 5 mg tablet, 30'],
    ['Candesartan', '16 mg', 'candesartan cilexetil 16 mg tablet, 30'],
    ['Dabigatran', '110 mg', 'dabigatran etexilate 110 mg capsule, 60'],
    ['Atorvastatin', '40 mg', 'Atorvastatin Tablet 40 mg (as calcium)'],
    ['Atorvastatin', '40 mg', 'Atorvastatin (as calcium trihydrate) 40mg tablets'],
    [
      'Pantoprazole',
      '40 mg',
      'Pantoprazole Tablet (enteric coated) 40 mg (as sodium sesquihydrate)',
    ],
    ['Clopidogrel', '75 mg', 'clopidogrel hydrogen sulfate 75 mg tablet, 28'],
    ['Indapamide', '2.5 mg', 'indapamide hemihydrate 2.5 mg tablet, 90'],
    ['Sodium valproate', '200 mg', 'valproate sodium 200 mg enteric tablet, 100'],
    ['Metoprolol', '50 mg', 'metoprolol tartrate 50 mg tablet, 100'],
    ['Diclofenac', '50 mg', 'diclofenac sodium 50 mg enteric tablet, 50'],
    ['Methenamine', '1 g', 'methenamine hippurate 1 g tablet, 100'],
    ['Rizatriptan', '10 mg', 'rizatriptan benzoate 10 mg wafer, 2'],
    ['Tenofovir', '300 mg', 'tenofovir disoproxil fumarate 300 mg tablet, 30'],
    ['Sorafenib', '200 mg', 'sorafenib tosylate 200 mg tablet, 60'],
    ['Lithium', '250 mg', 'lithium carbonate 250 mg tablet, 200'],
    ['Warfarin', '1 mg', 'warfarin sodium 1 mg tablet, 50'],
  ],
  'a manufacturer or a brand': [
    ['Atorvastatin', '40 mg', 'APO-ATORVASTATIN TABLETS 40MG'],
    ['Rosuvastatin', '10 mg', 'ROSUVASTATIN SANDOZ TAB 10MG'],
    ['Metformin', '500 mg', 'Metformin (Apo) 500 mg tablet, 100'],
    ['Sertraline', '50 mg', 'Terry White Chemists Sertraline 50 mg tablet'],
    ['Irbesartan GH', '150 mg', 'BLOOMS THE CHEMIST IRBESARTAN TABLETS 150MG'],
    ['Lipitor (atorvastatin)', '40 mg', 'LORSTAT TABLETS 40MG (ATORVASTATIN)'],
    ['Lipitor', '40 mg', 'atorvastatin 40 mg tablet (Lipitor)'],
    ['Zoloft', '50 mg', 'sertraline 50 mg tablet, 30'],
    ['Perindopril', '5 mg', 'COVERSYL TABLETS 5MG'],
    ['Pristiq', '50 mg', 'desvenlafaxine 50 mg modified release tablet, 28'],
    ['Minax', '50 mg', 'metoprolol tartrate 50 mg tablet, 100'],
    ['Microgynon 30', '150/30 mcg', 'levonorgestrel 150 mcg + ethinylestradiol 30 mcg tablet'],
    ['Noten', '50 mg', 'NOTEN 50 TABLETS 50MG (ATENOLOL)'],
    ['Metformin', '500 mg', 'Diabex Tablet containing metformin hydrochloride 500 mg'],
    ['Coumadin (warfarin)', '1 mg', 'COUMADIN TABLETS 1MG (WARFARIN SODIUM)'],
    ['Warfarin', '1 mg', 'MAREVAN TABLETS 1MG (WARFARIN)'],
  ],
  'a release form': [
    ['Metformin XR', '1000 mg', 'metformin hydrochloride 1 g modified release tablet'],
    ['Metformin XR', '1 g', 'DIABEX XR 1000 TABLETS 1000MG (METFORMIN)'],
    [
      'Metformin ER',
      '500 mg',
      'Metformin Tablet (extended release) containing metformin hydrochloride 500 mg',
    ],
    ['Gliclazide (slow release)', '60 mg', 'gliclazide 60 mg tablet: modified release, 60'],
    ['Panadol Osteo (paracetamol)', '665 mg', 'paracetamol 665 mg modified release tablet, 96'],
  ],
  'a strength': [
    ['Sertraline', '100', 'sertraline 100 mg tablet'],
    ['Sertraline 100mg', '', 'sertraline 100 mg tablet'],
    ['Sertraline 100', '', 'sertraline 100 mg tablet'],
    ['Metformin tablets', '1000', 'metformin hydrochloride 1 g tablet, 90'],
    ['Digoxin', '0.0625 mg', 'digoxin 62.5 microgram tablet, 200'],
    ['Salbutamol', '100 mcg', 'salbutamol 100 microgram/actuation inhalation', 'inhaler'],
    ['Estradiol', '50 mcg', 'estradiol 50 microgram/24 hours patch, 8', 'patch'],
    ['Latanoprost eye drops', '50 mcg/mL', 'latanoprost 0.005% eye drops, 2.5 mL', 'drops'],
    ['Amoxicillin', '50 mg/mL', 'amoxicillin 250 mg/5 mL powder for oral liquid', 'liquid'],
    ['Insulin glargine', '100 IU/mL', 'OPTISULIN INJ 100 UNITS/ML (INSULIN GLARGINE)', 'pen'],
    ['Denosumab', '60 mg', 'denosumab 60 mg/mL injection, 1 mL syringe', 'other'],
  ],
  'a former name': [
    ['Thyroxine', '100 mcg', 'levothyroxine sodium 100 microgram tablet'],
    ['Frusemide', '40 mg', 'furosemide 40 mg tablet, 100'],
    ['Frusemide', '40 mg', 'furosemide (frusemide) 40 mg tablet, 100'],
    ['Cefalexin', '500 mg', 'CEPHALEXIN SANDOZ CAPS 500MG'],
    ['Dothiepin', '25 mg', 'dosulepin (dothiepin) hydrochloride 25 mg capsule, 50'],
    ['Vitamin D', '1,000 IU', 'colecalciferol 1000 units capsule'],
  ],
  'a combination': [
    ['Amoxycillin/clavulanate', '875/125', 'amoxicillin 875 mg + clavulanic acid 125 mg tablet'],
    ['Irbesartan HCT', '300/12.5 mg', 'irbesartan 300 mg + hydrochlorothiazide 12.5 mg tablet'],
    [
      'Codeine and paracetamol',
      '30/500 mg',
      'paracetamol 500 mg + codeine phosphate hemihydrate 30 mg tablet, 20',
    ],
    [
      'Sitagliptin/metformin',
      '50 mg/1000 mg',
      'sitagliptin 50 mg + metformin hydrochloride 1 g tablet, 56',
    ],
    [
      'Budesonide/eformoterol',
      '200/6',
      'budesonide 200 microgram/actuation + formoterol fumarate dihydrate 6 microgram/actuation inhalation',
      'inhaler',
    ],
  ],
};

const DIFFERENT_PRODUCTS: Record<string, Case[]> = {
  ingredient: [
    ['Citalopram', '20 mg', 'escitalopram 20 mg tablet, 28'],
    ['Omeprazole', '20 mg', 'esomeprazole 20 mg enteric tablet, 30'],
    ['Prednisone', '5 mg', 'prednisolone 5 mg tablet, 60'],
    ['Apo-Atorvastatin', '20 mg', 'APO-ROSUVASTATIN TABLETS 20MG'],
    ['Atorvastatin (calcium)', '20 mg', 'ROSUVASTATIN (CALCIUM) TABLETS 20MG'],
    ['Atorvastatin (sandoz)', '20 mg', 'ROSUVASTATIN TABLETS 20MG (SANDOZ)'],
    ['Amlodipine (blood pressure)', '5 mg', 'Perindopril (blood pressure) 5 mg tablet'],
    ['Magnesium', '20 mg', 'esomeprazole magnesium 20 mg tablet'],
    ['Vitamin B1', '100 mg', 'Vitamin B6 100 mg tablet'],
    ['Insulin aspart', '100 units/mL', 'insulin glargine 100 units/mL pen', 'pen'],
    ['Humalog Mix 25', '100 units/mL', 'HUMALOG MIX 50 KWIKPEN 100 UNITS/ML', 'pen'],
  ],
  salt: [
    ['Metoprolol tartrate', '50 mg', 'metoprolol succinate 50 mg tablet'],
    ['Metoprolol', '50 mg', 'metoprolol succinate 50 mg tablet'],
    ['Metoprolol', '50 mg', 'Metoprolol Tablet 50 mg (as succinate)'],
    ['Metoprolol succinate', '50 mg', 'METOPROLOL TABLETS 50MG'],
    ['Diclofenac', '50 mg', 'diclofenac potassium 50 mg tablet, 20'],
    ['Voltaren Rapid', '50 mg', 'diclofenac sodium 50 mg enteric tablet, 50'],
    ['Perindopril erbumine', '4', 'perindopril arginine 4 mg tablet'],
    ['Isosorbide mononitrate', '10 mg', 'isosorbide dinitrate 10 mg tablet'],
    ['Hyoscine', '10 mg', 'hyoscine butylbromide 10 mg tablet'],
    ['Calcium carbonate', '600 mg', 'calcium citrate 600 mg tablet'],
    ['Potassium chloride', '600 mg', 'sodium chloride 600 mg tablet'],
    ['Fluticasone', '100 mcg', 'fluticasone furoate 100 microgram/actuation inhalation', 'inhaler'],
    ['Betamethasone', '0.05%', 'betamethasone (as dipropionate) 0.05% cream, 15 g', 'cream'],
  ],
  'release form': [
    ['Metformin', '500 mg', 'metformin hydrochloride 500 mg modified release tablet, 120'],
    ['Metformin XR', '500 mg', 'metformin hydrochloride 500 mg tablet, 100'],
    ['Quetiapine', '200 mg', 'Quetiapine Tablet (modified release) 200 mg (as fumarate)'],
    ['Tramadol SR', '100 mg', 'TRAMADOL XR TABLETS 100MG'],
    ['OxyContin (oxycodone)', '10 mg', 'oxycodone hydrochloride 10 mg capsule, 20'],
    ['Oxycodone', '10 mg', 'OXYCONTIN TABLETS 10MG (OXYCODONE)'],
  ],
  combination: [
    ['Irbesartan', '300 mg', 'irbesartan 300 mg + hydrochlorothiazide 12.5 mg tablet'],
    ['Irbesartan', '300 mg', 'IRBESARTAN HCT TABLETS 300MG'],
    ['Coversyl', '5 mg', 'COVERSYL PLUS TABLETS 5MG-1.25MG'],
    ['Amlodipine/perindopril', '5/10', 'perindopril arginine 5 mg + amlodipine 10 mg tablet'],
    ['Perindopril/amlodipine', '10/5 mg', 'perindopril arginine 5 mg + amlodipine 10 mg tablet'],
  ],
  form: [
    ['Escitalopram', '20 mg', 'Escitalopram oral solution 20 mg (as oxalate) per mL'],
    ['Pantoprazole', '40 mg', 'pantoprazole 40 mg granules, 30 sachets'],
    ['Pantoprazole', '40 mg', 'pantoprazole 40 mg enteric coated granules'],
    ['Paracetamol', '500 mg', 'paracetamol 500 mg suppository, 24'],
    ['Methotrexate', '10 mg', 'methotrexate 10 mg/0.2 mL injection, 0.2 mL syringe'],
  ],
  'strength or concentration': [
    ['Sertraline', '50', 'sertraline 100 mg tablet'],
    ['Levothyroxine', '100 mg', 'levothyroxine sodium 100 microgram tablet'],
    ['Morphine', '5 mg/5 mL', 'morphine hydrochloride 5 mg/mL oral liquid', 'liquid'],
    ['Morphine', '5 mg', 'morphine hydrochloride 5 mg/mL oral liquid', 'liquid'],
    ['Enoxaparin', '40 mg/0.4 mL', 'enoxaparin sodium 60 mg/0.6 mL injection', 'injection'],
    ['Insulin glargine', '100 units/mL', 'insulin glargine 300 units/mL pen', 'pen'],
  ],
  'brand, of an ingredient whose brands differ': [
    ['Coumadin (warfarin)', '1 mg', 'Marevan (warfarin) 1 mg'],
    ['Coumadin', '1 mg', 'MAREVAN TABLETS 1MG'],
    ['Warfarin (Coumadin)', '1 mg', 'MAREVAN TABLETS 1MG (WARFARIN SODIUM)'],
    ['Oroxine (thyroxine)', '50 mcg', 'ELTROXIN TABLETS 50MCG (LEVOTHYROXINE)'],
  ],
};

function hasMatch([name, strength, description, form = 'tablet']: Case): boolean {
  const fields = parseMedicationDescription(description);
  expect(fields.name).toBeDefined();
  const medication = createMedication({ name, strength, form });
  return matchMedication([medication], toIncomingScript(fields)) !== null;
}

describe('matching a parsed description', () => {
  it.each(Object.entries(SAME_PRODUCTS))('accepts another way to write %s', (_kind, cases) => {
    expect(cases.filter(testCase => !hasMatch(testCase))).toEqual([]);
  });

  it.each(Object.entries(DIFFERENT_PRODUCTS))('rejects a different %s', (_kind, cases) => {
    expect(cases.filter(hasMatch)).toEqual([]);
  });
});
