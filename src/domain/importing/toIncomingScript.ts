import type { ImportedFields } from './importedScript';
import type { IncomingScript } from '../medications/findRepeatTarget';
import { inferIngredient } from '../medications/matching/inferIngredient';

/** Returns what matching needs to know about an imported script. */
export function toIncomingScript(fields: ImportedFields): IncomingScript {
  const { name = '', strength = '', prescriber = '' } = fields;
  return { ...fields, name, strength, prescriber, ingredient: inferIngredient(name) };
}
