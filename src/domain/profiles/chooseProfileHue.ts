import type { Profile } from './profile';
import { type Hue, HUES } from '../records/fieldSchemas';

/** Returns a hue that none of `profiles` has, so that people are easy to tell apart. */
export function chooseProfileHue(profiles: readonly Profile[]): Hue {
  return HUES.find(hue => profiles.every(profile => profile.hue !== hue)) ?? HUES[0];
}
