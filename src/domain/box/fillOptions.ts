import type { Cycle, Fill } from './box';
import { findFirstUnfilledDate } from './boxContents';
import { getCurrentStartDate } from './boxCycle';
import { type BoxModel, isNextFillDue } from './boxModel';
import { createFillDraft, findFillInProgress } from './fillSession';
import { listPendingSteps } from './listFillSteps';
import { addDays, getLaterDate } from '../calendar/calendarDate';

export type FillAction = 'continue' | 'update' | 'start' | 'fillRemaining' | 'startEarly';

type FillOption = { action: FillAction; fill: Fill };

/** Returns a skipped cycle with a day after today, unless a later fill occupies its compartments. */
function findSkippedCycle({ box, today, fills, contents, nextFill }: BoxModel): Cycle | null {
  const date = findFirstUnfilledDate(contents, getLaterDate(box.startDate, addDays(today, 1)));
  return date < nextFill.startDate && fills.every(fill => fill.startDate < date)
    ? { startDate: getCurrentStartDate(box, date), lengthDays: box.lengthDays }
    : null;
}

/** Lists what Guided Fill can do now, most urgent first. */
function listFillOptions(model: BoxModel): FillOption[] {
  const fillInProgress = findFillInProgress(model);
  const [firstFill] = model.fills;
  const skippedCycle = findSkippedCycle(model);
  const nextDraft = createFillDraft(model, model.nextFill, 'fill');

  const options: FillOption[] = [];
  if (fillInProgress) {
    options.push({ action: 'continue', fill: fillInProgress });
  } else if (firstFill) {
    options.push({ action: 'update', fill: createFillDraft(model, firstFill, 'update') });
  }
  if (isNextFillDue(model)) {
    options.push({ action: 'start', fill: nextDraft });
  } else if (!fillInProgress) {
    if (skippedCycle) {
      options.push({ action: 'fillRemaining', fill: createFillDraft(model, skippedCycle, 'fill') });
    }
    options.push({ action: 'startEarly', fill: nextDraft });
  }
  return options.filter(
    ({ action, fill }) => action === 'continue' || listPendingSteps(model, fill).length > 0,
  );
}

export function listFillActions(model: BoxModel): FillAction[] {
  return listFillOptions(model).map(option => option.action);
}

/** Returns the fill that `action` opens, or else the most urgent one. */
export function chooseFill(model: BoxModel, action?: FillAction): Fill {
  const options = listFillOptions(model);
  const option = options.find(candidate => candidate.action === action) ?? options[0];
  return option?.fill ?? createFillDraft(model, model.nextFill, 'fill');
}
