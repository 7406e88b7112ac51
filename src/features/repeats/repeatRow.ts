import type { PickupAnswers, RepeatPickup } from './repeatPickups';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { LinkDraft, LinkRequest } from '../../domain/importing/linkDraft';
import type { RepeatCandidate } from '../../domain/medications/findRepeatTarget';
import type { Difference } from '../../domain/medications/matching/listDifferences';
import type { MedicationDraft } from '../../domain/medications/planMedicationSave';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { RecordChange } from '../../domain/records/recordChange';
import type { DefaultSaveMode, SaveMode } from '../../domain/scripts/chooseSaveMode';
import type { CodeCheck } from '../../domain/scripts/codeCheck';
import type { ScriptDetails } from '../../domain/scripts/script';
import type { RepeatRequest } from '../../shared/navigation/routes';
import type { LinkImportResult, LinkProblem } from '../importing/importScriptLink';

/** What the user has chosen in one row. An absent answer has its default. */
export type RepeatAnswers = {
  medicationId?: string;
  isSelected?: boolean;
  saveMode?: SaveMode;
  pickups?: PickupAnswers[];
};

/** `rejected`: the draft or the code's status could not be stored. */
export type RepeatReading = LinkImportResult | { kind: 'pending' } | { kind: 'rejected' };

/** The state of one script on the New Repeats screen. Its row is derived from this and the store. */
export type RepeatItem = {
  index: number;
  request: LinkRequest;
  reading: RepeatReading;
  answers: RepeatAnswers;
};

/** The stored data that rows are derived from. */
export type RepeatSources = {
  summaries: readonly MedicationSummary[];
  linkDrafts: readonly LinkDraft[];
  codeChecks: readonly CodeCheck[];
  readOnlyProfileIds: readonly string[];
  leadDays: number;
};

type ImportedRow = { item: RepeatItem; imported: ImportedScript };

/** A script with a known medication and every field that saving needs. */
export type RepeatMatch = ImportedRow &
  RepeatCandidate & { kind: 'update'; draft: MedicationDraft; details: ScriptDetails };

/** Why a script does not simply replace the current one. */
export type RepeatNotice =
  | NonNullable<DefaultSaveMode['reason']>
  | 'readOnly'
  | 'unconfirmed'
  | 'duplicate'
  | 'secondScript';

export type UpdateRow = RepeatMatch & {
  isSelected: boolean;
  mode: SaveMode;
  /** Empty when there is nothing to choose. */
  modeOptions: SaveMode[];
  notice: RepeatNotice | undefined;
  scriptChanges: RecordChange[];
  /** The medication after `scriptChanges`. */
  savedSummary: MedicationSummary;
  pickups: RepeatPickup[];
};

export type UnmatchedRow = ImportedRow & {
  kind: 'unmatched';
  candidates: RepeatCandidate[];
  /** How the script differs from the closest medication. */
  difference: Difference | undefined;
};

/** Only Review can save this script. */
type IncompleteRow = ImportedRow & {
  kind: 'incomplete';
  missingInput: 'name' | 'count' | 'details';
};

export type ProblemRow =
  IncompleteRow | ({ item: RepeatItem } & (LinkProblem | { kind: 'rejected' }));

export type RepeatRow =
  UpdateRow | UnmatchedRow | ProblemRow | { item: RepeatItem; kind: 'pending' };

/** True for a script that could be saved after an answer, a retry or Review. */
export function isUnresolved(row: RepeatRow): row is UnmatchedRow | ProblemRow {
  return ['unmatched', 'incomplete', 'fetchFailed', 'rejected'].includes(row.kind);
}

export function isSkipped(row: RepeatRow): row is ProblemRow {
  return row.kind === 'unusable' || row.kind === 'alreadySaved';
}

export function listSelectedRows(rows: readonly RepeatRow[]): UpdateRow[] {
  return rows.filter(row => row.kind === 'update').filter(row => row.isSelected);
}

export function createRepeatItem(
  { imported, ...request }: RepeatRequest,
  index: number,
): RepeatItem {
  const reading: RepeatReading = imported ? { kind: 'ready', imported } : { kind: 'pending' };
  return { index, request, reading, answers: {} };
}
