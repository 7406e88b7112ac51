import { z } from 'zod';

import { type Box, type BoxLayout, boxSchema, MAX_START_OFFSET_DAYS } from '../../domain/box/box';
import { getCurrentStartDate } from '../../domain/box/boxCycle';
import { type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import { pickChangedFields } from '../../domain/collections';
import { SLOTS, slotSchema } from '../../domain/schedules/schedule';
import { dateInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

export function createBoxLayoutSchema(today: CalendarDate) {
  const nearbyDate = z
    .custom<CalendarDate>()
    .refine(
      date => Math.abs(countDaysBetween(today, date)) <= MAX_START_OFFSET_DAYS,
      i18n.t('setup.startDate.outOfRange', { ns: 'box', max: MAX_START_OFFSET_DAYS }),
    );
  return boxSchema.pick({ lengthDays: true, isTransposed: true }).extend({
    slots: z.array(slotSchema).min(1, i18n.t('setup.slots.required', { ns: 'box' })),
    startDate: dateInput.pipe(nearbyDate),
  });
}

export type BoxLayoutValues = z.input<ReturnType<typeof createBoxLayoutSchema>>;

export function getInitialLayout(box: Box | null, today: CalendarDate): BoxLayout {
  return {
    lengthDays: box?.lengthDays ?? 7,
    slots: box?.slots ?? [...SLOTS],
    isTransposed: box?.isTransposed ?? false,
    startDate: box ? getCurrentStartDate(box, today) : today,
  };
}

/** A new length counts from the start date that the form showed, which is later than the stored one. */
export function pickEditedLayout(layout: BoxLayout, initialLayout: BoxLayout): Partial<BoxLayout> {
  const fields = pickChangedFields(layout, initialLayout);
  return fields.lengthDays ? { ...fields, startDate: layout.startDate } : fields;
}
