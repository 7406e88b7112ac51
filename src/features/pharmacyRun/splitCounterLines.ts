import { difference, partition } from 'es-toolkit/array';

import type { CounterLine } from './useCounterLines';
import { hasCodeToShow } from '../../domain/pharmacyRun/counterDraft';

/**
 * Separates the lines that have a ticket each from those to ask for. A line keeps its ticket, and a
 * code that is added later goes last, so a sync cannot move a ticket that was not shown yet behind the user.
 */
export function splitCounterLines(lines: readonly CounterLine[]) {
  const [initialTicketLines, otherLines] = partition(lines, line => line.draft.hasInitialCode);
  const addedTicketLines = otherLines.filter(
    ({ draft, summary, isRecorded }) => !draft.owingId && !isRecorded && hasCodeToShow(summary),
  );
  return {
    ticketLines: [...initialTicketLines, ...addedTicketLines],
    requestLines: difference(otherLines, addedTicketLines),
  };
}
