import {
  getExpectedQuantity,
  getScriptReadiness,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Profile } from '../../domain/profiles/profile';
import { formatSupply } from '../../shared/format/formatQuantity';
import { formatMedicationName } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'pharmacyRun', 'order');

function formatOrderNote({ owing, summary }: PharmacyRunItem): string | null {
  const readiness = getScriptReadiness(summary);
  if (owing) {
    return t('notes.owing');
  }
  return readiness === 'paperRepeat' ||
    readiness === 'atPharmacy' ||
    readiness === 'activeScriptList'
    ? t(`notes.${readiness}`)
    : null;
}

/** "- Perindopril 5 mg, 30 tablets (you have the script)" */
function formatOrderLine(item: PharmacyRunItem): string {
  const { medication } = item.summary;
  const quantity = getExpectedQuantity(item);
  const supply = quantity === null ? '' : `, ${formatSupply(quantity, medication)}`;
  const note = formatOrderNote(item);
  return `- ${formatMedicationName(medication)}${supply}${note ? ` (${note})` : ''}`;
}

/** The text message that orders `items` for one person. It holds only the links in `linksByItemId`. */
export function formatOrderMessage(
  profile: Profile,
  items: readonly PharmacyRunItem[],
  linksByItemId: Record<string, string>,
): string {
  const lines = items
    .flatMap(item => [formatOrderLine(item), linksByItemId[item.id]])
    .filter(Boolean);
  // The profile's own name, such as "Mum", means nothing to a pharmacy.
  const greeting = profile.fullName
    ? t('namedGreeting', { name: profile.fullName })
    : t('greeting');
  return [greeting, lines.join('\n'), t('closing')].join('\n\n');
}
