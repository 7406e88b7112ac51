import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { idSchema } from '../records/fieldSchemas';

export const appointmentSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  date: calendarDateSchema,
});
