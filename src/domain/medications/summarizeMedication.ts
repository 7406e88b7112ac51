import { type AttentionReason, listAttentionReasons } from './attention';
import { getPackSize, type Medication } from './medication';
import type { MedicationRecords } from './medicationRecords';
import { type ReorderDates, resolveReorderDates } from './resolveReorderDates';
import { listExpiredCells } from '../box/expiredCells';
import { type FilledCell, listFilledCells } from '../box/filledCells';
import { type BoxStock, summarizeBoxStock } from '../box/summarizeBoxStock';
import type { CalendarDate } from '../calendar/calendarDate';
import {
  forecastMedication,
  type ForecastResult,
  getRunOutDate,
} from '../forecast/forecastMedication';
import { type ProjectedPickup, projectPickups } from '../forecast/projectPickups';
import { listActiveSnoozes, type Snooze } from '../reminders/snooze';
import { resolveFutureSchedules } from '../schedules/futureSchedules';
import { isPausedOn, type Pause } from '../schedules/pause';
import { getCurrentRegimen } from '../schedules/regimen';
import type { Regimen } from '../schedules/schedule';
import { resolveScripts } from '../scripts/resolveScripts';
import type { ResolvedScript } from '../scripts/script';
import { findCurrentScript, listCollectableScripts } from '../scripts/scriptQueries';
import { findEarliestSupplyDate } from '../scripts/supplyInterval';
import { type NormalizedStock, normalizeStock } from '../stock/normalizeStock';
import { listOpenOwings, type OpenOwing } from '../stock/owing';
import { findLastPickup } from '../stock/pickupQueries';
import { redateFutureEvents } from '../stock/redateFutureEvents';
import type { Pickup, StockEvent } from '../stock/stockEvent';
import { listTripTasks, type TripTask } from '../trip/tripTask';
import { isBookByDateNear } from '../visit/bookByDate';

/** Everything derived for one medication on one date. Every screen, reminder and export reads it. */
export type MedicationSummary = ForecastResult &
  BoxStock &
  ReorderDates & {
    medication: Medication;
    /** The input, so that the medication can be summarized on another date. */
    records: MedicationRecords;
    regimen: Regimen;
    /** The pauses that apply to this medication, and the one in effect today. */
    pauses: Pause[];
    currentPause: Pause | null;
    /** In the order that they apply. */
    stockEvents: readonly StockEvent[];
    copyIds: NormalizedStock['copyIds'];
    /** The cells whose tablets pass their use-by date before the cell's day. */
    expiredCells: readonly FilledCell[];
    scripts: ResolvedScript[];
    currentScript: ResolvedScript | null;
    /** The script whose expiry or last repeat calls for a new one. Null if none will be needed. */
    renewalScript: ResolvedScript | null;
    openOwings: OpenOwing[];
    projectedPickups: ProjectedPickup[];
    lastPickup: Pickup | null;
    /** The future date before which the script's days between supplies allow no pickup. */
    nextSupplyDate: CalendarDate | null;
    activeSnoozes: Snooze[];
    tripTasks: TripTask[];
    /** The forecast's, which may have passed; today for an as-needed item that is out of stock. */
    runOutDate: CalendarDate | null;
    /** The run-out date counting repeats. */
    coveredUntilDate: CalendarDate | null;
    /** Empty only if the medication is on track. */
    attentionReasons: AttentionReason[];
  };

export function summarizeMedication(
  records: MedicationRecords,
  today: CalendarDate,
  defaultLeadDays: number,
): MedicationSummary {
  const { medication, doseOutcomes, boxDays, clockError } = records;
  const events = clockError
    ? redateFutureEvents(records.stockEvents, today, clockError)
    : records.stockEvents;
  const schedules = resolveFutureSchedules(
    { schedules: records.schedules, stockEvents: events, clockError },
    today,
  );
  const pauses = records.pauses.filter(
    pause => pause.medicationId === null || pause.medicationId === medication.id,
  );
  const stock = normalizeStock(events, records.owings, schedules);
  const { stockEvents, copyIds } = stock;
  const cells = listFilledCells(records.fills, medication.id, stockEvents);
  const input = { medication, schedules, pauses, stockEvents, doseOutcomes, cells, boxDays };
  const result = forecastMedication(input, today, defaultLeadDays);
  const { usageModel, balance, forecast, leadDays } = result;
  const expiredCells = listExpiredCells(input, records.fills, result);
  const boxStock = summarizeBoxStock(records, cells, expiredCells, result, today);

  const scripts = resolveScripts(records.scripts, stockEvents, today, records.codeChecks);
  const currentScript = findCurrentScript(scripts);
  const isRenewable = medication.isPrescription && forecast.kind !== 'coversCourse';
  const renewalScript = isRenewable
    ? (listCollectableScripts(scripts).at(-1) ?? currentScript)
    : null;
  const lastPickup = findLastPickup(events, stockEvents, today);
  const earliestSupplyDate = medication.isPrescription
    ? findEarliestSupplyDate(scripts, lastPickup)
    : null;
  const nextSupplyDate =
    earliestSupplyDate && earliestSupplyDate > today ? earliestSupplyDate : null;
  const projectedPickups = medication.isPrescription
    ? projectPickups(result, scripts, getPackSize(medication), lastPickup)
    : [];
  const finalPickup = projectedPickups.at(-1);

  const openOwings = listOpenOwings(stock);
  const regimen = getCurrentRegimen(schedules, today);
  const { collectBy } = boxStock;
  const tripTasks = listTripTasks(
    {
      medication,
      regimen,
      usageModel,
      balance,
      forecast,
      leadDays,
      collectBy,
      scripts,
      currentScript,
      openOwings,
      lastPickup,
    },
    records.trips,
    today,
  );
  const reorderDates = resolveReorderDates(result, collectBy, tripTasks, earliestSupplyDate, today);
  const { dueDate, stockStatus } = reorderDates;
  const runOutDate = getRunOutDate(forecast) ?? (stockStatus === 'outOfStock' ? today : null);
  const coveredUntilDate = finalPickup ? finalPickup.runOutDate : getRunOutDate(forecast);
  const isRenewalDeferred =
    renewalScript?.prescriptionId === medication.deferredPrescriptionId &&
    !isBookByDateNear(
      { records, balance, regimen, renewalScript, coveredUntilDate, dueDate, leadDays, tripTasks },
      today,
    );

  return {
    medication,
    records,
    regimen,
    pauses,
    currentPause: pauses.find(pause => isPausedOn(pause, today)) ?? null,
    stockEvents,
    copyIds,
    expiredCells,
    scripts,
    currentScript,
    renewalScript,
    openOwings,
    projectedPickups,
    lastPickup,
    nextSupplyDate,
    activeSnoozes: listActiveSnoozes(medication.snoozes, lastPickup?.id ?? null, today),
    tripTasks,
    runOutDate,
    coveredUntilDate,
    attentionReasons: listAttentionReasons(
      {
        hasUncheckedDamage: records.hasUncheckedDamage,
        runOutDate: result.shortFromDate ?? runOutDate,
        missedDose: result.missedDose,
        dueDate,
        nextSupplyDate,
        tripTasks,
        openOwings,
        renewalScript: isRenewalDeferred ? null : renewalScript,
      },
      today,
    ),
    // A spread would be several times slower than naming each field.
    leadDays,
    usageModel,
    balance,
    timeline: result.timeline,
    missedDose: result.missedDose,
    shortFromDate: result.shortFromDate,
    nextShortDate: result.nextShortDate,
    pendingPauseDate: result.pendingPauseDate,
    nextMissedDoseDate: result.nextMissedDoseDate,
    boxedQuantity: boxStock.boxedQuantity,
    boxedQuantities: boxStock.boxedQuantities,
    packQuantity: boxStock.packQuantity,
    totalQuantity: boxStock.totalQuantity,
    takenPackSlots: boxStock.takenPackSlots,
    takenPackQuantity: boxStock.takenPackQuantity,
    forecast: reorderDates.forecast,
    collectBy: reorderDates.collectBy,
    stockStatus,
    dueDate,
  };
}
