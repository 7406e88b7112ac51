import { matchMedication } from './matchMedication';
import { createMedication } from '../../../test/factories';
import catalog from '../catalog/catalog.json';
import type { CatalogIngredient } from '../catalog/catalogSchema';
import { listCatalogEntries } from '../catalog/listCatalogEntries';
import { groupBy } from '../collections';

const MEDICATIONS = (catalog as CatalogIngredient[])
  .flatMap(listCatalogEntries)
  .filter(entry => !entry.isBrand)
  .flatMap(({ name, form, strengths }) =>
    strengths.map(strength => createMedication({ name, form, strength })),
  );

describe('matching the ingredients of the catalog', () => {
  it('never matches two with the same strength and form', () => {
    const groups = groupBy(MEDICATIONS, ({ form, strength }) => `${form} ${strength}`).values();

    const falseMatches = [...groups].flatMap(group =>
      group.flatMap(fields => {
        const others = group.filter(other => other.name !== fields.name);
        const match = matchMedication(others, fields);
        return match ? `${fields.name} = ${match.medication.name}` : [];
      }),
    );

    expect(falseMatches).toEqual([]);
  });
});
