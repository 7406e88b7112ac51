import { TODAY } from './dates';
import { createSummary, type SummaryOptions } from './factories';
import type { Box } from '../src/domain/box/box';
import { type BoxModel, buildBoxModel } from '../src/domain/box/boxModel';
import { chooseFill } from '../src/domain/box/fillOptions';
import { type FillStep, listPendingSteps } from '../src/domain/box/listFillSteps';
import { PRIMARY_PROFILE_ID } from '../src/domain/profiles/profile';
import { getBoxId } from '../src/domain/records/derivedIds';
import { SLOTS } from '../src/domain/schedules/schedule';

/** A 7-day box with four slots, whose first fill is due on its start date, `TODAY`. */
export function createBox({ startDate = TODAY, ...overrides }: Partial<Box> = {}): Box {
  return {
    id: getBoxId(PRIMARY_PROFILE_ID),
    profileId: PRIMARY_PROFILE_ID,
    lengthDays: 7,
    slots: [...SLOTS],
    isTransposed: false,
    startDate,
    nextFillDate: startDate,
    ...overrides,
  };
}

/** An unfilled box with one medication. */
export function createBoxModel(
  options: SummaryOptions = {},
  boxOverrides: Partial<Box> = {},
): BoxModel {
  return buildBoxModel(
    createBox(boxOverrides),
    [],
    [createSummary(options)],
    options.date ?? TODAY,
  );
}

/** The step that Guided Fill shows next. */
export function getNextStep(model: BoxModel): FillStep {
  const [step] = listPendingSteps(model, chooseFill(model));
  if (!step) {
    throw new Error('model has no pending step');
  }
  return step;
}
