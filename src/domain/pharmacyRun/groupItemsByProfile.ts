import type { PharmacyRunItem } from './planPharmacyRun';
import type { Profile } from '../profiles/profile';

/** Returns the non-empty groups in the order of `profiles`. */
export function groupItemsByProfile<Item extends Pick<PharmacyRunItem, 'summary'>>(
  items: readonly Item[],
  profiles: readonly Profile[],
) {
  return profiles
    .map(profile => ({
      profile,
      items: items.filter(item => item.summary.medication.profileId === profile.id),
    }))
    .filter(group => group.items.length > 0);
}
