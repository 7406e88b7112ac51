import { z } from 'zod';

import type { Profile } from '../../domain/profiles/profile';
import { hueSchema } from '../../domain/records/fieldSchemas';
import { createTextInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** Names are unique, because the name is all that tells whose medication a screen shows. */
export function createProfileFormSchema(otherProfiles: readonly Profile[]) {
  const usedNames = otherProfiles.map(profile => profile.name.toLowerCase());
  return z.object({
    name: createTextInput()
      .min(1, i18n.t('form.nameRequired', { ns: 'profiles' }))
      .refine(
        name => !usedNames.includes(name.toLowerCase()),
        i18n.t('form.nameDuplicate', { ns: 'profiles' }),
      ),
    hue: hueSchema,
  });
}
