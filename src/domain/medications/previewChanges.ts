import type { MedicationRecords } from './medicationRecords';
import { type MedicationSummary, summarizeMedication } from './summarizeMedication';
import type { CalendarDate } from '../calendar/calendarDate';
import { MAX_TIMESTAMP } from '../records/fieldSchemas';
import type { ChangeContext, RecordChange } from '../records/recordChange';
import type { Entity, TableName } from '../records/tables';
import { RuleError } from '../RuleError';

function mergeEntities<Table extends TableName>(
  table: Table,
  entities: readonly Entity<Table>[] = [],
  changes: readonly RecordChange[],
): Entity<Table>[] {
  const tableChanges = changes.filter(change => change.table === table);
  const changedEntities = tableChanges.flatMap(change => change.value ?? []) as Entity<Table>[];
  return [
    ...entities.filter(entity => !tableChanges.some(change => change.id === entity.id)),
    ...changedEntities,
  ];
}

/**
 * Returns the summary that committing `planChanges` would give, so that a form's live forecast is
 * the one that saving produces. A new medication's `records` hold only its profile's pauses.
 * Null if a rule rejects it.
 */
export function previewChanges(
  records: Partial<MedicationRecords>,
  planChanges: (context: ChangeContext) => RecordChange[],
  today: CalendarDate,
  defaultLeadDays: number,
): MedicationSummary | null {
  let changes: RecordChange[];
  try {
    changes = planChanges({ today, timestamp: MAX_TIMESTAMP, createId: () => 'preview' });
  } catch (error) {
    if (error instanceof RuleError) {
      return null;
    }
    throw error;
  }
  const [medication] = mergeEntities(
    'medications',
    records.medication && [records.medication],
    changes,
  );
  if (!medication) {
    return null;
  }
  const changedRecords: MedicationRecords = {
    medication,
    schedules: mergeEntities('schedules', records.schedules, changes),
    scripts: mergeEntities('scripts', records.scripts, changes),
    owings: mergeEntities('owings', records.owings, changes),
    stockEvents: mergeEntities('stockEvents', records.stockEvents, changes),
    doseOutcomes: mergeEntities('doseOutcomes', records.doseOutcomes, changes),
    boxDays: records.boxDays ?? [],
    pauses: mergeEntities('pauses', records.pauses, changes),
    box: records.box ?? null,
    fills: records.fills ?? [],
    trips: records.trips ?? [],
    clockError: records.clockError,
    codeChecks: records.codeChecks ?? [],
    hasUncheckedDamage: false,
  };
  return summarizeMedication(changedRecords, today, defaultLeadDays);
}
