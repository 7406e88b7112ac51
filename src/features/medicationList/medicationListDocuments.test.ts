import { DomUtils, parseDocument } from 'htmlparser2';

import { describeChangeList, describeMedicationList } from './describeMedicationList';
import { describeWeekChart } from './describeWeekChart';
import { selectMedicationList } from './selectMedicationList';
import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { createDoses, createMedicationDraft, createStockCount } from '../../../dev/samples/drafts';
import { addSampleMedication, setToday } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import type { ChartRange } from '../../domain/medicationList/buildWeekChart';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { AS_NEEDED_REGIMEN } from '../../domain/schedules/regimen';
import type { ExportDocument } from '../documents/ExportDocument';
import { renderChartHtml } from '../documents/renderChartHtml';
import { renderDocumentText } from '../documents/renderDocumentText';
import { renderTablesHtml } from '../documents/renderTablesHtml';
import { saveDose } from '../doses/doseThunks';
import {
  setMedicationUsage,
  archiveMedication,
  deleteMedication,
  saveMedication,
} from '../medications/medicationThunks';
import { savePause } from '../pauses/pauseThunks';
import { selectActiveProfile } from '../profiles/profileSelectors';
import { updateProfile } from '../profiles/profileThunks';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function describeDocuments(range: ChartRange = { startDate: TODAY, endDate: getDay(6) }) {
  const profile = selectActiveProfile(device.getState());
  const list = selectMedicationList(device.getState(), profile.id);
  return {
    list: describeMedicationList(profile, list),
    chart: describeWeekChart(profile, list, range),
    changes: describeChangeList(profile, list),
  };
}

function readPdfText(document: ExportDocument): string {
  const html = document.kind === 'chart' ? renderChartHtml(document) : renderTablesHtml(document);
  return DomUtils.textContent(parseDocument(html));
}

describe.each([
  ['text', renderDocumentText],
  ['PDF', readPdfText],
])('as %s', (_format, readText) => {
  it.each(['list', 'chart', 'changes'] as const)('the %s holds no code or note', async kind => {
    const code = createSampleCode(1);
    await device.dispatch(addSampleMedication({ note: 'Private', script: { code } }));

    const text = readText(describeDocuments()[kind]);

    expect(text).toContain('Metformin 500 mg');
    expect(text).not.toMatch(new RegExp(`${code}|Private`));
  });

  it.each(['list', 'chart', 'changes'] as const)('the %s prints markup as text', async kind => {
    await device.dispatch(
      updateProfile(PRIMARY_PROFILE_ID, { fullName: '<h1>', allergies: '&lt;<i>' }),
    );
    await device.dispatch(addSampleMedication({ name: '<img src=x>' }));

    expect(readText(describeDocuments()[kind])).toMatch(/<h1>.*&lt;<i>.*<img src=x>/s);
  });

  it('the list gives the ingredient, brand, dose, directions and purpose', async () => {
    const id = await device.dispatch(addSampleMedication({ name: 'Lipitor', strength: '40 mg' }));
    await device.dispatch(
      setMedicationUsage(id, { directions: 'with food', purpose: 'cholesterol' }),
    );

    expect(readText(describeDocuments().list)).toMatch(
      /Atorvastatin 40 mg\s+Lipitor\s+1 tablet in the morning\s+With food\s+For cholesterol/,
    );
  });

  it('the list adds the strengths of one product for each weekday', async () => {
    const doses = createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [6, 7] });
    await device.dispatch(addSampleMedication({ name: 'Warfarin', strength: '3 mg' }));
    await device.dispatch(addSampleMedication({ name: 'Warfarin', strength: '1 mg', doses }));

    expect(readText(describeDocuments().list)).toMatch(
      /Mon–Fri: 3 mg · 1 tablet of 3 mg\s+Sat and Sun: 5 mg · 2 tablets of 1 mg \+ 1 tablet of 3 mg/,
    );
  });

  it('the list gives a total below 1 mg in micrograms', async () => {
    const doses = createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [6, 7] });
    await device.dispatch(addSampleMedication({ name: 'Levothyroxine', strength: '100 mcg' }));
    await device.dispatch(
      addSampleMedication({ name: 'Levothyroxine', strength: '50 mcg', doses }),
    );

    expect(readText(describeDocuments().list)).toContain('Sat and Sun: 150 micrograms');
  });

  it('the changes give each dose its strength when both change on one day', async () => {
    const doses = createDoses({ morning: 2 });
    const id = await device.dispatch(addSampleMedication({ strength: '20 mg', doses }));
    device.dispatch(setToday(device.services, getDay(10)));
    const strengthChange = { previousStrength: '20 mg', strength: '40 mg' };
    const draft = createMedicationDraft(id, getDay(10), { strength: '40 mg' });
    await device.dispatch(
      saveMedication({ ...draft, count: createStockCount(30, { strengthChange }) }),
    );

    expect(readText(describeDocuments().changes)).toMatch(
      /From 20 mg strength: 2 tablets in the morning\s+To 40 mg strength: 1 tablet in the morning/,
    );
  });

  it('the chart labels each paused day of a partly paused week', async () => {
    const medicationId = await device.dispatch(addSampleMedication());
    const range = { startDate: getDay(2), endDate: getDay(4) };
    await device.dispatch(savePause({ profileId: PRIMARY_PROFILE_ID, medicationId, ...range }));

    expect(readText(describeDocuments().chart).match(/Paused/g)).toHaveLength(3);
  });

  it('the chart puts an as-needed medication beneath the regular ones', async () => {
    await device.dispatch(addSampleMedication());
    await device.dispatch(
      addSampleMedication({ name: 'Aspirin', doses: [], asNeededAmount: toQuantity(2) }),
    );

    expect(readText(describeDocuments().chart)).toMatch(
      /Metformin.*As needed.*Aspirin 500 mg.*2 tablets/is,
    );
  });
});

it.each([
  [3, false],
  [200, true],
])('a printed week of %i rows says that it continues: %s', async (rowCount, isExpected) => {
  await device.dispatch(addSampleMedication());
  const { chart } = describeDocuments();
  const slot = chart.pages[0]!.slots[0]!;
  slot.rows = Array.from({ length: rowCount }, () => ({ ...slot.rows[0]! }));

  expect(readPdfText(chart).includes('more than one page')).toBe(isExpected);
});

describe('the chart of a filled box', () => {
  let medicationId: string;

  beforeEach(async () => {
    medicationId = await device.dispatch(addSampleMedication());
    await device.dispatch(setUpSampleBox());
    await device.dispatch(fillSampleBox());
  });

  function readDayText(day: number): string {
    return renderDocumentText(
      describeDocuments({ startDate: getDay(day), endDate: getDay(day) }).chart,
    );
  }

  it('marks a dose that is in the box', () => {
    expect(readDayText(6)).toContain('Metformin 500 mg: 1 tablet · In the box');
  });

  it('does not claim that a later day is filled', () => {
    expect(readDayText(7)).toContain('1 tablet · Goes in the box, not filled yet');
  });

  it('does not mark a medication that was added after the fill', async () => {
    await device.dispatch(addSampleMedication({ name: 'Aspirin' }));

    expect(readDayText(3)).toContain('Aspirin 500 mg: 1 tablet\n');
  });

  it('says what the box holds after a dose change', async () => {
    const change = { ...AS_NEEDED_REGIMEN, doses: createDoses({ morning: 2 }), startDate: TODAY };
    await device.dispatch(saveDose({ medicationId, change }));

    expect(readDayText(3)).toContain('2 tablets · Box has 1 tablet');
  });

  it('does not take a previous strength in the box for the new one', async () => {
    const strengthChange = { previousStrength: '500 mg', strength: '850 mg' };
    const draft = createMedicationDraft(medicationId, TODAY, { strength: '850 mg' });
    await device.dispatch(
      saveMedication({ ...draft, count: createStockCount(30, { strengthChange }) }),
    );

    expect(readDayText(3)).toContain(
      '• Metformin 500 mg: Not due · Box has 1 tablet\n• Metformin 850 mg: 1 tablet\n',
    );
  });

  it.each([
    ['an archived', archiveMedication],
    ['a deleted', deleteMedication],
  ])('says that the box still holds %s medication', async (_state, removeMedication) => {
    await device.dispatch(addSampleMedication({ name: 'Aspirin' }));
    await device.dispatch(removeMedication(medicationId));

    expect(readDayText(3)).toContain('Not due · Box has 1 tablet');
  });
});
