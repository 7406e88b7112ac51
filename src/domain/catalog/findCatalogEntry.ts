import type { CatalogEntry } from './listCatalogEntries';
import { searchCatalog } from './searchCatalog';

/** Returns the entry that fills exactly this name, form and unit. */
export function findCatalogEntry({
  name,
  form,
  unit,
}: Pick<CatalogEntry, 'name' | 'form' | 'unit'>): CatalogEntry | undefined {
  return searchCatalog(name).find(
    entry => entry.name === name && entry.form === form && entry.unit === unit,
  );
}
