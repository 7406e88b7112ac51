import { z } from 'zod';

import { idSchema, timestampSchema } from '../records/fieldSchemas';

/** A notification passed to the operating system. Once `fireAt` passes, its items were notified. */
export const scheduledReminderSchema = z.object({
  id: idSchema,
  fireAt: timestampSchema,
  itemKeys: z.array(z.string()),
});

export type ScheduledReminder = z.infer<typeof scheduledReminderSchema>;
