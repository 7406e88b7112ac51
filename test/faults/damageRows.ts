import type { FakeServices } from '../../dev/createFakeServices';
import { type CheckKind, listPendingChecks } from '../../src/domain/damage/damageReport';
import type { TableName } from '../../src/domain/records/tables';
import { selectDamageReports } from '../../src/features/damage/damageSelectors';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice, type TestDevice } from '../createTestDevice';

const DAMAGED_PAYLOAD = 'payload = zeroblob(length(payload))';

/** Applies `assignment` to the rows of `table` that satisfy `condition`, then restarts the app. */
export async function damageRows(
  services: FakeServices,
  table: TableName,
  { assignment = DAMAGED_PAYLOAD, condition = 'TRUE' } = {},
): Promise<TestDevice> {
  await services.sql.executeTransaction([
    { sql: 'PRAGMA ignore_check_constraints = ON' },
    { sql: `UPDATE ${table} SET ${assignment} WHERE ${condition}` },
    { sql: 'PRAGMA ignore_check_constraints = OFF' },
  ]);
  return createTestDevice(services);
}

/** Returns the pending checks of each medication that has any, by its name. */
export function getChecksByName({ getState }: TestDevice): Record<string, CheckKind[]> {
  const reports = selectDamageReports(getState());
  return Object.fromEntries(
    selectAllSummaries(getState())
      .map(
        ({ medication }) => [medication.name, listPendingChecks(reports, medication.id)] as const,
      )
      .filter(([, kinds]) => kinds.length > 0),
  );
}
