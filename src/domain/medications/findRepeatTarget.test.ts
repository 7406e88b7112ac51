import { findRepeatTarget } from './findRepeatTarget';
import type { Medication } from './medication';
import { mergeRepeatNames } from './mergeRepeatNames';
import type { MedicationSummary } from './summarizeMedication';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { getDay, TODAY } from '../../../test/dates';
import { createSummary, type SummaryOptions } from '../../../test/factories';
import { type ImportedFields, toIncomingScript } from '../importing/importedScript';
import type { DraftTarget } from '../importing/linkDraft';
import { parseMedicationDescription } from '../importing/parseMedicationDescription';
import { PRIMARY_PROFILE_ID } from '../profiles/profile';

const ATORVASTATIN = { name: 'Atorvastatin', strength: '40 mg' };
const ATORVASTATIN_SCRIPT = 'atorvastatin 40 mg tablet, 30';

function createSaved(id: string, options: SummaryOptions, fields: Partial<Medication> = {}) {
  const summary = createSummary({ id, ...options });
  return { ...summary, medication: { ...summary.medication, ...fields } };
}

function findTarget(
  summaries: MedicationSummary[],
  description: string,
  { fields, origin }: { fields?: ImportedFields; origin?: Partial<DraftTarget> } = {},
) {
  const script = {
    ...parseMedicationDescription(description),
    prescriber: 'Dr Example',
    ...fields,
  };
  const { candidate, candidates, decision } = findRepeatTarget(
    summaries,
    toIncomingScript(script),
    {
      profileId: PRIMARY_PROFILE_ID,
      ...origin,
    },
  );
  const likelyIds = candidates
    .filter(other => other.isLikely)
    .map(other => other.summary.medication.id);
  return { ...candidate, id: candidate?.summary.medication.id, decision, likelyIds };
}

describe('a script for another brand', () => {
  it('updates the medication and reports the change', () => {
    const saved = createSaved('lipitor', { name: 'Lipitor (atorvastatin)', strength: '40 mg' });

    expect(findTarget([saved], 'LORSTAT TABLETS 40MG (ATORVASTATIN)')).toMatchObject({
      decision: 'update',
      otherBrand: 'Lorstat',
      isBrandChanged: true,
    });
  });

  it('reports no change for a medication that is named by its ingredient', () => {
    expect(
      findTarget([createSaved('generic', ATORVASTATIN)], 'APO-ATORVASTATIN TABLETS 40MG'),
    ).toMatchObject({ otherBrand: 'Apo-Atorvastatin', isBrandChanged: false });
  });

  it('matches through the stored ingredient', () => {
    const saved = createSaved('brand', {
      name: 'Samplex',
      ingredient: 'sertraline',
      strength: '50 mg',
    });

    expect(findTarget([saved], 'sertraline 50 mg tablet').decision).toBe('update');
  });

  it.each<Partial<Medication>>([
    { name: 'Coumadin (warfarin)' },
    { name: 'Coumadin', ingredient: 'warfarin', aliases: ['Warfarin sodium'] },
    { name: 'Warfarin', aliases: ['Coumadin (warfarin)'] },
  ])('is undecided for warfarin saved as %j', fields => {
    const saved = createSaved('warfarin', { strength: '1 mg' }, fields);

    expect(findTarget([saved], 'Marevan (warfarin) 1 mg')).toMatchObject({
      decision: 'undecided',
      differences: ['brand'],
    });
  });
});

describe('an uncertain match', () => {
  it.each([
    ['Venlafaxine', '75 mg', 'venlafaxine 75 mg modified release capsule', 'releaseForm'],
    ['Diclofenac', '50 mg', 'diclofenac potassium 50 mg tablet', 'salt'],
    ['Sertraline', '', 'sertraline 50 mg tablet', 'unknownStrength'],
    ['Vitamin D', '1000 IU', 'colecalciferol 25 microgram capsule', 'unknownStrength'],
  ])('of %s %s and %j is undecided', (name, strength, description, difference) => {
    expect(findTarget([createSaved('saved', { name, strength })], description)).toMatchObject({
      decision: 'undecided',
      differences: [difference],
    });
  });

  it('is undecided with another prescriber', () => {
    const saved = createSaved('saved', { ...ATORVASTATIN, prescriber: 'Dr Sample' });

    expect(findTarget([saved], ATORVASTATIN_SCRIPT).decision).toBe('undecided');
  });

  it('is undecided between two brands that both fit', () => {
    const saved = ['Coumadin (warfarin)', 'Marevan (warfarin)'].map(name =>
      createSaved(name, { name, strength: '1 mg' }),
    );

    expect(findTarget(saved, 'warfarin sodium 1 mg tablet').decision).toBe('undecided');
  });

  it('prefers an active medication to an archived one', () => {
    const saved = [
      createSaved('archived', ATORVASTATIN, { archivedDate: TODAY }),
      createSaved('active', ATORVASTATIN),
    ];

    expect(findTarget(saved, ATORVASTATIN_SCRIPT)).toMatchObject({
      id: 'active',
      decision: 'update',
    });
  });
});

describe('a script with no match', () => {
  it('creates a medication for another strength', () => {
    const saved = createSaved('saved', ATORVASTATIN);

    expect(findTarget([saved], 'atorvastatin 80 mg tablet').decision).toBe('create');
  });

  it('does not suggest a medication that has another ingredient', () => {
    const saved = createSaved('saved', { name: 'Zoloft', strength: '50 mg' });

    expect(findTarget([saved], 'atenolol 50 mg tablet').likelyIds).toEqual([]);
  });

  it('ranks the same strength and form first, and then a medication that awaits a code', () => {
    const saved = [
      createSaved('unrelated', { script: { code: createSampleCode(1) } }),
      createSaved('awaitingCode', { script: {} }),
      createSaved('otherForm', { strength: '50 mg', form: 'patch' }),
      createSaved('sameStrength', { strength: '50 mg' }),
    ];

    expect(findTarget(saved, 'SAMPLEX TABLETS 50MG').likelyIds).toEqual([
      'sameStrength',
      'awaitingCode',
    ]);
  });

  it.each([
    ['Zoloft', '50 mg', 'SAMPLEX TABLETS 50MG', 'update'],
    ['Venlafaxine', '75 mg', 'venlafaxine 75 mg modified release capsule', 'update'],
    ['Vitamin D', '1000 IU', 'colecalciferol 25 microgram capsule', 'update'],
    ['Zoloft', '50 mg', 'SAMPLEX TABLETS 100MG', 'create'],
  ])('once saved on %s %s, %j gives %s', (name, strength, description, decision) => {
    const script = toIncomingScript(parseMedicationDescription(description));
    const { names, alias } = mergeRepeatNames(createSummary({ name, strength }).medication, script);

    const saved = createSaved('saved', names, { aliases: [alias] });

    expect(findTarget([saved], description).decision).toBe(decision);
  });
});

describe('with several profiles', () => {
  const mum = createSaved('mum', {
    ...ATORVASTATIN,
    profileId: 'mum',
    script: { expiryDate: getDay(90) },
  });
  const dad = createSaved('dad', { ...ATORVASTATIN, profileId: 'dad', script: {} });

  it('updates the only match, in whichever profile', () => {
    expect(findTarget([mum], ATORVASTATIN_SCRIPT)).toMatchObject({ id: 'mum', decision: 'update' });
  });

  it('is undecided about an original that matches in another profile', () => {
    const fields = { isFirstSupplyPending: true };

    expect(findTarget([mum], ATORVASTATIN_SCRIPT, { fields }).decision).toBe('undecided');
  });

  it('is undecided when two profiles match', () => {
    const origin = { profileId: 'dad' };

    expect(findTarget([mum, dad], ATORVASTATIN_SCRIPT, { origin }).decision).toBe('undecided');
  });

  it('updates the match whose script has the same expiryDate', () => {
    const fields = { expiryDate: getDay(90) };

    expect(findTarget([dad, mum], ATORVASTATIN_SCRIPT, { fields })).toMatchObject({
      id: 'mum',
      decision: 'update',
    });
  });

  it('looks only in a chosen profile', () => {
    const origin = { profileId: 'dad', isProfileChosen: true };

    expect(findTarget([mum], ATORVASTATIN_SCRIPT, { origin }).decision).toBe('create');
  });
});

describe('a script that is added from a medication', () => {
  const saved = createSaved('saved', {
    name: 'Sertraline',
    strength: '50 mg',
    prescriber: 'Dr Sample',
  });

  it.each([
    ['sertraline 50 mg tablet', 'update'],
    ['atenolol 50 mg tablet', 'undecided'],
    ['sertraline 100 mg tablet', 'undecided'],
  ])('%j gives %s', (description, decision) => {
    const origin = { medicationId: 'saved' };

    expect(findTarget([saved], description, { origin }).decision).toBe(decision);
  });
});
