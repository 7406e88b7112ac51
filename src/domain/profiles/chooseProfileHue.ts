import type { Profile } from './profile';
import type { Hue } from '../records/fieldSchemas';

/** One for each profile, far apart on the colour wheel. */
const DISTINCT_HUES = ['violet', 'orange', 'teal', 'pink', 'green'] as const;

/** Returns a hue that none of `profiles` has, so that people are easy to tell apart. */
export function chooseProfileHue(profiles: readonly Profile[]): Hue {
  return (
    DISTINCT_HUES.find(hue => profiles.every(profile => profile.hue !== hue)) ?? DISTINCT_HUES[0]
  );
}
