import { z } from 'zod';

import { idSchema, timestampSchema } from '../records/fieldSchemas';

/** In the order that the user completes them: a count needs the form that `details` gives. */
export const CHECK_KINDS = ['details', 'dose', 'count', 'code'] as const;
export type CheckKind = (typeof CHECK_KINDS)[number];

const medicationCheckSchema = z.object({ medicationId: idSchema, kind: z.enum(CHECK_KINDS) });

/** What the user must check because of one damaged row. Its tombstone marks the row as resolved. */
export const damageReportSchema = z.object({
  id: idSchema,
  table: z.string(),
  /** Null if the column is unreadable, like `updatedAt`. */
  recordId: idSchema.nullable(),
  updatedAt: timestampSchema.nullable(),
  /** Empty if the row concerns no medication, in which case the user only dismisses a notice. */
  pendingChecks: z.array(medicationCheckSchema),
});

export type MedicationCheck = z.infer<typeof medicationCheckSchema>;
export type DamageReport = z.infer<typeof damageReportSchema>;

export function listPendingChecks(
  reports: readonly DamageReport[],
  medicationId: string,
): CheckKind[] {
  return CHECK_KINDS.filter(kind =>
    reports.some(({ pendingChecks }) =>
      pendingChecks.some(check => check.kind === kind && check.medicationId === medicationId),
    ),
  );
}

/** Omits the code check, which is asked only when the code is about to be shown. */
export function listForecastChecks(reports: readonly DamageReport[], medicationId: string) {
  return listPendingChecks(reports, medicationId).filter(kind => kind !== 'code');
}
