import { createSampleCode } from './createSampleCode';

export type SampleScript = { code: string; description: string; repeatsLeft: number };

/** `atorvastatinRepeat` is the next repeat of a medication in the `freeLimit` scenario. */
export const SAMPLE_SCRIPTS = {
  atorvastatinRepeat: {
    code: createSampleCode(911),
    description: 'atorvastatin 40 mg tablet, 30',
    repeatsLeft: 2,
  },
  sertralineOriginal: {
    code: '2TEST0BCDFGHJKMNP2',
    description: 'sertraline 50 mg tablet, 30',
    repeatsLeft: 5,
  },
  salbutamolRepeat: {
    code: createSampleCode(912),
    description: 'salbutamol 100 microgram/actuation inhalation, 200 actuations',
    repeatsLeft: 3,
  },
} satisfies Record<string, SampleScript>;

/** The next repeat of each medication in the `repeatsDue` scenario. */
export const NEXT_REPEATS: SampleScript[] = [
  'LORSTAT TABLETS 40MG (ATORVASTATIN)',
  'metformin hydrochloride 500 mg tablet, 30',
  'sertraline 50 mg tablet, 30',
  'APO-PERINDOPRIL TABLETS 5MG',
  'furosemide 40 mg tablet, 30',
  'pantoprazole 40 mg enteric tablet, 30',
].map((description, index) => ({
  code: createSampleCode(921 + index),
  description,
  repeatsLeft: 2,
}));

export function createSampleLink(code: string): string {
  return `https://ausscripts.erx.com.au/scripts/${code}`;
}

export function createSampleMessage(code: string): string {
  return `Hi Margaret, your electronic prescription is ready: ${createSampleLink(code)}. Do not reply.`;
}

export const SAMPLE_TEXTS = {
  repeatMessage: createSampleMessage(SAMPLE_SCRIPTS.atorvastatinRepeat.code),
  originalMessage: createSampleMessage(SAMPLE_SCRIPTS.sertralineOriginal.code),
  severalMessages: Object.values(SAMPLE_SCRIPTS)
    .map(({ code }) => createSampleMessage(code))
    .join('\n\n'),
  nextRepeats: NEXT_REPEATS.map(({ code }) => createSampleMessage(code)).join('\n\n'),
  bareToken: SAMPLE_SCRIPTS.sertralineOriginal.code,
  unrelatedMessage: 'Your appointment is on Friday at 10:30. Reply Y to confirm.',
  empty: '',
};

export type SampleTextName = keyof typeof SAMPLE_TEXTS;
