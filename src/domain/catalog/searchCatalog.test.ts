import { uniq } from 'es-toolkit/array';

import catalog from './catalog.json';
import type { CatalogIngredient } from './catalogSchema';
import { listCatalogEntries } from './listCatalogEntries';
import { searchCatalog } from './searchCatalog';

function searchNames(query: string): string[] {
  return searchCatalog(query).map(entry => entry.name);
}

describe('searchCatalog', () => {
  it('returns a brand with its ingredient, form and strengths', () => {
    expect(searchCatalog('Zoloft')).toEqual([
      {
        name: 'Zoloft',
        ingredient: 'sertraline',
        form: 'tablet',
        unit: 'tablet',
        strengths: ['50 mg', '100 mg'],
        isBrand: true,
      },
    ]);
  });

  it.each([
    ['Alendronate', 'alendronate', 'tablet', '70 mg'],
    ['Atorvastatin', 'atorvastatin', 'tablet', '40 mg'],
    ['Latanoprost', 'latanoprost', 'drop', '50 mcg/mL'],
    ['Norspan', 'buprenorphine', 'patch', '10 mcg/hour'],
    ['Optisulin', 'insulin glargine', 'unit', '100 units/mL'],
    ['Paracetamol', 'paracetamol', 'tablet', '500 mg'],
    ['Perindopril', 'perindopril', 'tablet', '5 mg'],
    ['Prolia', 'denosumab', 'injection', '60 mg'],
    ['Warfarin', 'warfarin', 'tablet', '3 mg'],
    ['Lipitor', 'atorvastatin', 'tablet', '80 mg'],
    ['Lipidil', 'fenofibrate', 'tablet', '145 mg'],
    ['Lipex', 'simvastatin', 'tablet', '20 mg'],
    ['Lorstat', 'atorvastatin', 'tablet', '10 mg'],
    ['Movicol', 'macrogol 3350', 'sachet', '13.125 g'],
    ['Lyrica', 'pregabalin', 'capsule', '75 mg'],
  ])('returns %s first, as %s by the %s in %s', (name, ingredient, unit, strength) => {
    expect(searchCatalog(name)[0]).toMatchObject({
      name,
      ingredient,
      unit,
      strengths: expect.arrayContaining([strength]),
    });
  });

  it('returns each name of the catalog first when it is typed in full', () => {
    const entries = (catalog as CatalogIngredient[]).flatMap(listCatalogEntries);
    const names = uniq(entries.map(entry => entry.name));

    expect(names.filter(name => searchNames(name)[0] !== name)).toEqual([]);
  });

  it.each([
    ['Coumadin', ['1 mg', '2 mg', '5 mg']],
    ['Marevan', ['1 mg', '3 mg', '5 mg']],
    ['Coversyl', ['2.5 mg', '5 mg', '10 mg']],
    ['Diabex XR', ['500 mg', '1000 mg']],
  ])('gives %s only its own strengths', (name, strengths) => {
    expect(searchCatalog(name)[0]?.strengths).toEqual(strengths);
  });

  it('gives an ingredient the strengths of all its brands, in ascending order', () => {
    expect(searchCatalog('warfarin')[0]?.strengths).toEqual(['1 mg', '2 mg', '3 mg', '5 mg']);
  });

  it('gives a brand only its own forms', () => {
    expect(searchCatalog('Norspan').map(entry => entry.form)).toEqual(['patch']);
  });

  it('lists a modified-release product apart from the plain one', () => {
    expect(searchNames('metformin').slice(0, 2)).toEqual(['Metformin', 'Metformin XR']);
  });

  it('lists the brands of an ingredient after it', () => {
    expect(searchNames('warfarin')).toEqual(['Warfarin', 'Coumadin', 'Marevan']);
  });

  it('completes a prefix', () => {
    expect(searchNames('lipi')).toEqual(['Lipidil', 'Lipigem', 'Lipitor']);
  });

  it('adds no similar name to one that is spelled correctly', () => {
    expect(searchNames('Lipex')).toEqual(['Lipex']);
  });

  it.each([
    ['a substitution', 'atorvastaton', 'Atorvastatin'],
    ['a deletion', 'atorvstatin', 'Atorvastatin'],
    ['an insertion', 'zolloft', 'Zoloft'],
    ['a transposition', 'warfairn', 'Warfarin'],
    ['a wrong first letter', 'certraline', 'Sertraline'],
    ['an error in a prefix', 'atorvs', 'Atorvastatin'],
    ['two errors in a long name', 'amitryptiline', 'Amitriptyline'],
    ['a space within the name', 'novo rapid', 'NovoRapid'],
    ['a missing space', 'panadolosteo', 'Panadol Osteo'],
    ['capitals and padding', '  LIPITOR® ', 'Lipitor'],
  ])('tolerates %s', (_error, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['frusemide', 'Furosemide'],
    ['thyroxine', 'Levothyroxine'],
    ['dothiepin', 'Dosulepin'],
    ['vitamin d', 'Colecalciferol'],
  ])('returns the current name for %j', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['panadol ost', { name: 'Panadol Osteo' }],
    ['codeine paracetamol', { name: 'Paracetamol + codeine' }],
    ['buprenorphine tablets', { name: 'Buprenorphine', form: 'tablet' }],
    ['paracetamol 665mg', { name: 'Paracetamol MR' }],
  ])('narrows %j by its later terms', (query, expectedEntry) => {
    expect(searchCatalog(query)[0]).toMatchObject(expectedEntry);
  });

  it.each([
    'perindopril arginine',
    'Perindopril Sandoz',
    'APO-Perindopril',
    'Blooms the Chemist Perindopril',
  ])('ignores the salt or manufacturer in %j', query => {
    expect(searchNames(query)[0]).toBe('Perindopril');
  });

  it.each(['', '  ', '+', 'zzz', 'constructor', '薬', 'x'.repeat(100_000)])(
    'returns nothing for unknown query %#',
    query => {
      expect(searchCatalog(query)).toEqual([]);
    },
  );

  it('returns at most 20 entries', () => {
    expect(searchCatalog('a')).toHaveLength(20);
  });
});
