import type { ImportedFields } from './importedScript';

/** Removes the undefined fields, so that spreading the result overwrites nothing with them. */
export function omitAbsentFields(fields: ImportedFields): ImportedFields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
