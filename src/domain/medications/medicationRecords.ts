import type { Medication } from './medication';
import type { Box, Fill } from '../box/box';
import type { BoxDay } from '../box/boxDay';
import type { ClockError } from '../calendar/clockError';
import { listForecastChecks } from '../damage/damageReport';
import type { DoseOutcome } from '../missedDoses/doseOutcome';
import { listOwnedRecords, type RecordIndex, ROOT_OWNER_ID } from '../records/recordIndex';
import type { Pause } from '../schedules/pause';
import { hasStrengthConflict } from '../schedules/regimen';
import type { Schedule } from '../schedules/schedule';
import type { CodeCheck } from '../scripts/codeCheck';
import type { Script } from '../scripts/script';
import type { Owing } from '../stock/owing';
import type { StockEvent } from '../stock/stockEvent';
import type { Trip } from '../trip/trip';
import { listProfileTrips } from '../trip/tripQueries';

/** A medication's stored records, with the pauses, box, fills and trips of its profile, in any order. */
export type MedicationRecords = {
  medication: Medication;
  schedules: readonly Schedule[];
  scripts: readonly Script[];
  owings: readonly Owing[];
  stockEvents: readonly StockEvent[];
  doseOutcomes: readonly DoseOutcome[];
  boxDays: readonly BoxDay[];
  pauses: readonly Pause[];
  fills: readonly Fill[];
  box: Box | null;
  /** In order of `startDate`. */
  trips: readonly Trip[];
  /** From the device's settings. A misdated entry applies from its `foundDate`. */
  clockError?: ClockError | null;
  /** Those of every code, because a check has no owner. */
  codeChecks: readonly CodeCheck[];
  /** A record may be missing or in conflict, and the user has not yet checked what that affects. */
  hasUncheckedDamage: boolean;
};

export function collectMedicationRecords(
  index: RecordIndex,
  medication: Medication,
): MedicationRecords {
  const { id, profileId } = medication;
  return {
    medication,
    schedules: listOwnedRecords(index, 'schedules', id),
    scripts: listOwnedRecords(index, 'scripts', id),
    owings: listOwnedRecords(index, 'owings', id),
    stockEvents: listOwnedRecords(index, 'stockEvents', id),
    doseOutcomes: listOwnedRecords(index, 'doseOutcomes', id),
    boxDays: listOwnedRecords(index, 'boxDays', id),
    pauses: listOwnedRecords(index, 'pauses', profileId),
    fills: listOwnedRecords(index, 'fills', profileId),
    box: listOwnedRecords(index, 'boxes', profileId)[0] ?? null,
    trips: listProfileTrips(index, profileId),
    clockError: listOwnedRecords(index, 'deviceSettings', ROOT_OWNER_ID)[0]?.clockError ?? null,
    codeChecks: listOwnedRecords(index, 'codeChecks', ROOT_OWNER_ID),
    hasUncheckedDamage:
      listForecastChecks(listOwnedRecords(index, 'damageReports', ROOT_OWNER_ID), id).length > 0 ||
      hasStrengthConflict(listOwnedRecords(index, 'schedules', id)),
  };
}
