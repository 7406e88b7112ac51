import { z } from 'zod';

import { parseSyncKey, SYNC_KEY_LENGTH } from '../../domain/sync/syncKey';
import { i18n } from '../../shared/i18n/i18n';

export const syncKeyFormSchema = z.object({
  syncKey: z.string().transform((text, context) => {
    const result = parseSyncKey(text);
    if (result.syncKey === null) {
      const { error, characterCount } = result;
      context.addIssue(
        i18n.t(`sync:join.errors.${error}`, { length: SYNC_KEY_LENGTH, characterCount }),
      );
      return z.NEVER;
    }
    return result.syncKey;
  }),
});
