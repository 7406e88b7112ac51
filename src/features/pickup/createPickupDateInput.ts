import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { createPastDateInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

export function createPickupDateInput(today: CalendarDate) {
  return z.string().trim().min(1, i18n.t('pickup:dateRequired')).pipe(createPastDateInput(today));
}
