import { sortBy, uniqBy } from 'es-toolkit/array';

import { listRepeatPickups } from './repeatPickups';
import {
  listSelectedRows,
  type RepeatMatch,
  type RepeatSources,
  type UpdateRow,
} from './repeatRow';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { planMedicationSave } from '../../domain/medications/planMedicationSave';
import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ChangeContext } from '../../domain/records/recordChange';
import { chooseSaveMode, SAVE_MODES, type SaveMode } from '../../domain/scripts/chooseSaveMode';
import { findCodeCheck, isConfirmedStatus } from '../../domain/scripts/codeCheck';
import { findSamePrescription } from '../../domain/scripts/findSamePrescription';
import { countSupplies, type ScriptDetails } from '../../domain/scripts/script';
import { findActiveScript } from '../../domain/scripts/scriptQueries';

type RowDefaults = Pick<UpdateRow, 'mode' | 'notice' | 'isSelected'>;

/** `earlierRows` are the rows of the same medication that are saved before `match`. */
function chooseDefaults(
  { details }: RepeatMatch,
  summary: MedicationSummary,
  earlierRows: readonly UpdateRow[],
  { codeChecks, readOnlyProfileIds }: RepeatSources,
  today: CalendarDate,
): RowDefaults {
  const { mode, reason } = chooseSaveMode(summary, details, today);
  const check = findCodeCheck(codeChecks, details.code);

  if (readOnlyProfileIds.includes(summary.medication.profileId)) {
    return { mode, notice: 'readOnly', isSelected: false };
  }
  if (details.expiryDate < today) {
    return { mode, notice: 'expired', isSelected: false };
  }
  if (earlierRows.some(row => row.details.expiryDate === details.expiryDate)) {
    return { mode: 'keepCurrent', notice: 'duplicate', isSelected: false };
  }
  if (reason && reason !== 'queuedRepeat') {
    return { mode, notice: reason, isSelected: false };
  }
  if (check && !isConfirmedStatus(check.status)) {
    return { mode, notice: 'unconfirmed', isSelected: false };
  }
  if (mode === 'replace' && earlierRows.some(row => row.isSelected && row.mode === 'replace')) {
    return { mode: 'keepBoth', notice: 'secondScript', isSelected: true };
  }
  return { mode, notice: reason, isSelected: true };
}

/** The next repeat of the active script can only replace it. */
function listModeOptions(
  { scripts }: MedicationSummary,
  details: ScriptDetails,
  defaultMode: SaveMode,
): SaveMode[] {
  if (defaultMode === 'keepCurrent') {
    return [...SAVE_MODES];
  }
  const isOtherPrescription =
    findActiveScript(scripts) !== null && findSamePrescription(scripts, details) === null;
  return isOtherPrescription || defaultMode === 'keepBoth' ? ['replace', 'keepBoth'] : [];
}

function buildUpdateRow(
  match: RepeatMatch,
  earlierRows: readonly UpdateRow[],
  sources: RepeatSources,
  context: ChangeContext,
): UpdateRow {
  const { item, draft, details } = match;
  const { today } = context;
  const summary = listSelectedRows(earlierRows).at(-1)?.savedSummary ?? match.summary;
  const defaults = chooseDefaults(match, summary, earlierRows, sources, today);
  const modeOptions = listModeOptions(summary, details, defaults.mode);
  const mode = modeOptions.find(option => option === item.answers.saveMode) ?? defaults.mode;

  const scriptChanges = planMedicationSave(
    { ...draft, script: { mode, details } },
    [summary],
    context,
  );
  const savedSummary =
    previewChanges(summary.records, () => scriptChanges, today, sources.leadDays) ?? summary;
  return {
    ...match,
    isSelected: item.answers.isSelected ?? defaults.isSelected,
    mode,
    modeOptions,
    notice: defaults.notice,
    scriptChanges,
    savedSummary,
    pickups:
      mode === 'replace'
        ? listRepeatPickups(savedSummary, item.answers.pickups ?? [], sources.leadDays, context)
        : [],
  };
}

/**
 * Plans the scripts of one medication, each on top of the selected ones before it. The prescription
 * that expires first comes first, and within one prescription its latest supply.
 */
export function buildUpdateRows(
  matches: readonly RepeatMatch[],
  sources: RepeatSources,
  context: ChangeContext,
): UpdateRow[] {
  // A link without a token may lead to the same page as another link.
  const distinctMatches = uniqBy(matches, ({ details, item }) => details.code ?? item.index);
  const orderedMatches = sortBy(distinctMatches, [
    ({ details }) => details.expiryDate,
    ({ details }) => countSupplies(details),
    ({ item }) => -item.index,
  ]);
  const rows: UpdateRow[] = [];
  for (const match of orderedMatches) {
    rows.push(buildUpdateRow(match, rows, sources, context));
  }
  return rows;
}
