import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { clockErrorSchema } from '../calendar/clockError';
import { ENTITLEMENTS } from '../entitlement/entitlement';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';
import { idSchema, leadDaysSchema, nameSchema } from '../records/fieldSchemas';

export const REMINDER_TYPES = ['reorder', 'expiry', 'repeatsOut', 'owing', 'fill'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** The preferences that sync and backups carry. */
export const settingsSchema = z.object({
  id: z.literal('settings'),
  /** `HH:mm`, local time. */
  reminderTime: z.iso.time({ precision: -1 }),
  /** Any string, so that a later release's type stays off. A type that is not listed is on. */
  disabledReminderTypes: z.array(nameSchema),
  leadDays: leadDaysSchema,
});

/** The state that stays on one device. */
export const deviceSettingsSchema = z.object({
  id: z.literal('device'),
  activeProfileId: idSchema,
  /** The last entitlement that the store reported. */
  entitlement: z.enum(ENTITLEMENTS),
  isLockEnabled: z.boolean(),
  hasAnsweredReminderPrompt: z.boolean(),
  /** Data from another phone arrived while this one had none, and the user has yet to answer. */
  shouldOfferLock: z.boolean(),
  /** Null until a restore or a join, after which the oldest medication no longer gives this date. */
  firstUseDate: calendarDateSchema.nullable(),
  lastBackupDate: calendarDateSchema.nullable(),
  hasDismissedBackupOffer: z.boolean(),
  hasDeclinedNamePrompt: z.boolean(),
  /** Null while this device has no misdated entries. */
  clockError: clockErrorSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  reminderTime: '08:00',
  disabledReminderTypes: [],
  leadDays: 7,
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  id: 'device',
  activeProfileId: PRIMARY_PROFILE_ID,
  entitlement: 'free',
  isLockEnabled: false,
  hasAnsweredReminderPrompt: false,
  shouldOfferLock: false,
  firstUseDate: null,
  lastBackupDate: null,
  hasDismissedBackupOffer: false,
  hasDeclinedNamePrompt: false,
  clockError: null,
};
