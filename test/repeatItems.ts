import type { TestDevice } from './createTestDevice';
import { getDay, TODAY } from './dates';
import { createSampleCode } from '../dev/samples/createSampleCode';
import type { MedicationOptions } from '../dev/samples/drafts';
import { createSampleLink } from '../dev/samples/sampleLinks';
import { addSampleMedication } from '../dev/samples/sampleThunks';
import {
  type ImportedFields,
  type ImportedScript,
  omitAbsentFields,
} from '../src/domain/importing/importedScript';
import { PRIMARY_PROFILE_ID } from '../src/domain/profiles/profile';
import { queueScriptLinks } from '../src/features/importing/linkDraftThunks';
import { listRepeatRows } from '../src/features/repeats/listRepeatRows';
import {
  createRepeatItem,
  type RepeatAnswers,
  type RepeatItem,
  type RepeatRow,
} from '../src/features/repeats/repeatRow';
import { selectRepeatSources } from '../src/features/repeats/repeatSelectors';
import { createId } from '../src/storage/createId';

export const SAVED_CODE = createSampleCode(1);

/** Its stock is 18 on `TODAY`, from a count 12 days earlier. */
export async function addAtorvastatin(
  device: TestDevice,
  options: MedicationOptions = {},
): Promise<string> {
  const script = {
    code: SAVED_CODE,
    repeatsLeft: 3,
    scriptDate: getDay(-159),
    expiryDate: getDay(206),
    ...options.script,
  };
  device.setDate(getDay(-12));
  const medicationId = await device.dispatch(
    addSampleMedication({ name: 'Atorvastatin', strength: '40 mg', ...options, script }),
  );
  device.setDate(TODAY);
  return medicationId;
}

/** The code of the item at `index`. */
export function getItemCode(index: number): string {
  return createSampleCode(100 + index);
}

export type ItemOptions = ImportedFields & { answers?: RepeatAnswers };

/** Stores a draft per script and returns its item. By default it is the next repeat of `addAtorvastatin`. */
export async function queueItems(
  device: TestDevice,
  scripts: ItemOptions[],
): Promise<RepeatItem[]> {
  const links = scripts.map((_, index) => ({
    code: getItemCode(index),
    link: createSampleLink(getItemCode(index)),
  }));
  const drafts = await device.dispatch(queueScriptLinks(links, PRIMARY_PROFILE_ID));
  return drafts.map((draft, index) => {
    const { answers = {}, ...overrides } = scripts[index]!;
    const fields = omitAbsentFields({
      name: 'Atorvastatin',
      strength: '40 mg',
      prescriber: 'Dr Example',
      code: getItemCode(index),
      repeatsLeft: 2,
      scriptDate: getDay(-159),
      expiryDate: getDay(206),
      ...overrides,
    });
    const imported: ImportedScript = { source: 'link', fields, hasParseFailed: false };
    return { ...createRepeatItem({ ...draft, imported }, index), answers };
  });
}

export function listRows(device: TestDevice, items: RepeatItem[]): RepeatRow[] {
  const { clock, random } = device.services;
  return listRepeatRows(items, selectRepeatSources(device.getState()), {
    today: TODAY,
    timestamp: clock.getNow().getTime(),
    createId: () => createId(random),
  });
}
