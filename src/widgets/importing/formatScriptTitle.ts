import type { ImportedFields } from '../../domain/importing/importedScript';
import type { ScriptLink } from '../../domain/importing/linkDraft';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const ENDING_LENGTH = 4;

export function getScriptEnding({ code, link }: ScriptLink): string | undefined {
  return (code ?? link)?.slice(-ENDING_LENGTH);
}

/** Names a script by its medication, or by the end of its code if `fields` has no name. */
export function formatScriptTitle(
  scriptLink: ScriptLink,
  { name, strength = '' }: ImportedFields = {},
): string {
  return name
    ? formatMedicationName({ name, strength })
    : i18n.t('importing:drafts.title', { ending: getScriptEnding(scriptLink) });
}
