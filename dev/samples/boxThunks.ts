import type { BoxLayout } from '../../src/domain/box/box';
import { chooseFill } from '../../src/domain/box/fillOptions';
import { editSession } from '../../src/domain/box/fillSession';
import { listPendingSteps } from '../../src/domain/box/listFillSteps';
import { type Slot, SLOTS } from '../../src/domain/schedules/schedule';
import { requireBoxModel } from '../../src/features/box/boxSelectors';
import { saveBox } from '../../src/features/box/boxThunks';
import { completeFill, confirmFillStep } from '../../src/features/box/fillThunks';
import { selectActiveProfileId } from '../../src/features/profiles/profileSelectors';
import type { CommitThunk } from '../../src/features/records/commitChanges';
import { selectToday } from '../../src/features/runtime/runtimeSelectors';
import type { AppThunk } from '../../src/store/types';

/** Saves the active profile's box: by default 7 days and four slots, starting today. */
export function setUpSampleBox(options: Partial<BoxLayout> = {}): CommitThunk {
  return (dispatch, getState) =>
    dispatch(
      saveBox(selectActiveProfileId(getState()), {
        lengthDays: 7,
        slots: [...SLOTS],
        startDate: selectToday(getState()),
        isTransposed: false,
        ...options,
      }),
    );
}

export type FillSessionAnswers = { takenSlots?: Slot[]; shouldMoveForward?: boolean };

/** Confirms every remaining step that Guided Fill would show for the active profile. */
export function fillSampleBox({ takenSlots, ...fields }: FillSessionAnswers = {}): AppThunk {
  return async (dispatch, getState) => {
    const model = requireBoxModel(getState(), selectActiveProfileId(getState()));
    const fill = editSession(chooseFill(model), {
      ...fields,
      ...(takenSlots && { takenDoses: { date: model.today, slots: takenSlots } }),
    });
    const steps = listPendingSteps(model, fill);
    for (const step of steps) {
      await dispatch(confirmFillStep(fill, step));
    }
    if (steps.length === 0) {
      await dispatch(completeFill(fill));
    }
  };
}
