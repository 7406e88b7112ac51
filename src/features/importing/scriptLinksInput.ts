import { z } from 'zod';

import type { ScriptLink } from '../../domain/importing/linkDraft';
import { parseScriptLinks } from '../../domain/importing/parseScriptLinks';
import { MAX_SHARED_TEXT_LENGTH } from '../../domain/limits';
import { toQuantity } from '../../domain/quantity/quantity';
import { formatNumber } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';

/** Takes pasted or shared text and gives its scripts, or the message that says why it has none. */
export const scriptLinksInput = z
  .string()
  .trim()
  .min(1, i18n.t('importing:link.errors.blank'))
  .max(
    MAX_SHARED_TEXT_LENGTH,
    i18n.t('importing:link.errors.tooLong', {
      max: formatNumber(toQuantity(MAX_SHARED_TEXT_LENGTH)),
    }),
  )
  .transform(parseScriptLinks)
  .pipe(z.array(z.custom<ScriptLink>()).min(1, i18n.t('importing:link.errors.noLink')));
