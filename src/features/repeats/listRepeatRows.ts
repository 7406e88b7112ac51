import { buildUpdateRows } from './buildUpdateRows';
import { matchRepeat } from './matchRepeat';
import type { RepeatItem, RepeatRow, RepeatSources } from './repeatRow';
import { groupBy } from '../../domain/collections';
import { isSameScript } from '../../domain/importing/linkDraft';
import type { ChangeContext } from '../../domain/records/recordChange';

/** Saving or removing a link deletes its draft, and Undo restores it. */
function isFinished({ request, reading }: RepeatItem, { linkDrafts }: RepeatSources): boolean {
  const hadDraft =
    (reading.kind === 'ready' || reading.kind === 'fetchFailed') &&
    reading.imported.source === 'link';
  return hadDraft && !linkDrafts.some(draft => isSameScript(draft, request));
}

/** Returns a row for each unfinished item. The rows of one medication are in the order of saving. */
export function listRepeatRows(
  items: readonly RepeatItem[],
  sources: RepeatSources,
  context: ChangeContext,
): RepeatRow[] {
  const results = items
    .filter(item => !isFinished(item, sources))
    .map(item =>
      item.reading.kind === 'ready'
        ? matchRepeat(item, item.reading.imported, sources, context.today)
        : { item, ...item.reading },
    );
  const matchesByMedication = groupBy(
    results.filter(result => result.kind === 'update'),
    match => match.summary.medication.id,
  );
  return [
    ...[...matchesByMedication.values()].flatMap(matches =>
      buildUpdateRows(matches, sources, context),
    ),
    ...results.filter(result => result.kind !== 'update'),
  ];
}
