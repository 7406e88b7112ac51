import { sumBy } from '../../domain/collections';
import { MAX_FREE_MEDICATIONS } from '../../domain/limits';
import { formatList } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import type { PaywallReason } from '../../shared/navigation/routes';
import type { ProfileOverview } from '../profiles/selectProfileOverviews';

const t = i18n.getFixedT(null, 'billing', 'paywall.messages');

/** The limit counts every profile, so the message names the read-only ones that use it up. */
export function describePaywallReason(
  reason: PaywallReason | undefined,
  overviews: readonly ProfileOverview[],
): string {
  const maxMedications = MAX_FREE_MEDICATIONS;
  const readOnlyOverviews = overviews.filter(
    overview => overview.isReadOnly && overview.medicationCount > 0,
  );
  if (reason !== 'medicationLimit' || readOnlyOverviews.length === 0) {
    return t(reason ?? 'default', { maxMedications });
  }
  return t('readOnlyMedications', {
    maxMedications,
    count: readOnlyOverviews.length,
    medicationCount: sumBy(readOnlyOverviews, overview => overview.medicationCount),
    names: formatList(readOnlyOverviews.map(overview => overview.profile.name)),
  });
}
