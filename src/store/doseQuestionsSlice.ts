import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DoseOutcome } from '../domain/missedDoses/doseOutcome';

/** The missed doses to ask about, in order. One that has since been settled is passed over. */
export type DoseQuestion = Pick<DoseOutcome, 'medicationId' | 'dueDate'>;

export const doseQuestionsSlice = createSlice({
  name: 'doseQuestions',
  initialState: [] as DoseQuestion[],
  reducers: {
    doseQuestionQueued: (questions, { payload }: PayloadAction<DoseQuestion>) => [
      ...questions,
      payload,
    ],
    doseQuestionClosed: (questions, { payload: medicationId }: PayloadAction<string>) =>
      questions.filter(question => question.medicationId !== medicationId),
  },
});

export const { doseQuestionQueued, doseQuestionClosed } = doseQuestionsSlice.actions;
