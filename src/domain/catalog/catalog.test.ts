import { groupBy, uniq } from 'es-toolkit/array';

import catalog from './catalog.json';
import { type CatalogIngredient, catalogSchema } from './catalogSchema';
import { listCatalogEntries } from './listCatalogEntries';
import { UNITS_BY_FORM } from '../medications/medication';

const entries = (catalog as CatalogIngredient[]).flatMap(listCatalogEntries);
const brandEntries = entries.filter(entry => entry.isBrand);

function listDuplicates(values: readonly string[]): string[] {
  return Object.entries(groupBy(values, value => value))
    .filter(([, group]) => group.length > 1)
    .map(([value]) => value);
}

describe('catalog.json', () => {
  it('satisfies catalogSchema', () => {
    expect(catalogSchema.safeParse(catalog).error).toBeUndefined();
  });

  it('has at least 500 ingredients and combinations', () => {
    expect(catalog.length).toBeGreaterThanOrEqual(500);
  });

  it('has at least 700 brands', () => {
    expect(uniq(brandEntries.map(entry => entry.name)).length).toBeGreaterThanOrEqual(700);
  });

  it('lists each ingredient once, in alphabetical order', () => {
    const ingredients = catalog.map(({ ingredient }) => ingredient.toLowerCase());

    expect(ingredients).toEqual(uniq(ingredients).sort());
  });

  it('gives each name one ingredient', () => {
    const ambiguousGroups = Object.values(
      groupBy(entries, ({ name }) => name.toLowerCase()),
    ).filter(group => uniq(group.map(entry => entry.ingredient)).length > 1);

    expect(ambiguousGroups).toEqual([]);
  });

  it('lists each name once for each form and unit', () => {
    const keys = entries.map(({ name, form, unit }) => `${name} ${form} ${unit}`);

    expect(listDuplicates(keys)).toEqual([]);
  });

  it('repeats no strength within an entry', () => {
    expect(entries.filter(({ strengths }) => listDuplicates(strengths).length > 0)).toEqual([]);
  });

  it('counts each entry in a unit that its form allows', () => {
    expect(entries.filter(({ form, unit }) => !UNITS_BY_FORM[form].includes(unit))).toEqual([]);
  });

  it('gives a tablet one amount for each of its ingredients', () => {
    const inconsistentEntries = entries.filter(
      ({ ingredient, form, strengths }) =>
        form === 'tablet' &&
        strengths.some(strength => strength.split(/[/+]/).length !== ingredient.split('+').length),
    );

    expect(inconsistentEntries).toEqual([]);
  });
});
