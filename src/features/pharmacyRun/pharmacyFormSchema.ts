import { z } from 'zod';

import { MAX_PHONE_LENGTH } from '../../domain/limits';
import { parsePhoneNumber } from '../../domain/pharmacyRun/parsePhoneNumber';
import { createTextInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

export const pharmacyFormSchema = z.object({
  pharmacyName: createTextInput(),
  pharmacyPhone: createTextInput(MAX_PHONE_LENGTH).refine(
    text => text === '' || parsePhoneNumber(text) !== null,
    i18n.t('pharmacyRun:pharmacy.phoneInvalid'),
  ),
  fullName: createTextInput(),
});
