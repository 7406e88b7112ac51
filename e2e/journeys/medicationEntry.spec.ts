import { expect, type Page } from '@playwright/test';

import { emulatePhone, STANDARD_PHONE } from '../emulatePhone';
import {
  chooseDosageForm,
  chooseFrequency,
  chooseSuggestion,
  fillTypicalMedication,
  openBlankReview,
} from '../medicationSteps';
import { expectText, fillField, openPreview, pressButton, test } from '../preview';

const MAX_TYPED_FIELD_COUNT = 45;

function pressChip(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(page, label, text);
  }
}

/** Without `prescriberFields`, the script has the prescriber and date of the previous one. */
async function enterScript(
  page: Page,
  quantity: string,
  repeatCount: string,
  prescriberFields?: Record<string, string>,
): Promise<void> {
  await pressButton(page, /^Script details/);
  await (prescriberFields
    ? fillFields(page, prescriberFields)
    : pressButton(page, 'Same doctor and date as the last'));
  await fillField(page, 'Quantity per supply', quantity);
  await pressChip(page, repeatCount);
}

async function saveAndAddAnother(page: Page): Promise<void> {
  await pressButton(page, 'Save, add another');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
}

async function enterFirstPrescriberMedications(page: Page): Promise<void> {
  await chooseSuggestion(page, 'alen', 'Alendronate');
  await pressChip(page, '70 mg');
  await chooseFrequency(page, 'Certain days');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await pressButton(page, 'Increase Morning');
  await fillField(page, 'Current stock', '3');
  await enterScript(page, '4', '5', { Doctor: 'Dr Example', 'Script date': '1/12/26' });
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'atorvastaton', 'Atorvastatin');
  await pressChip(page, '40 mg');
  await pressButton(page, 'Increase Bedtime');
  await fillField(page, 'Current stock', '24');
  await enterScript(page, '30', '4');
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'latan', 'Latanoprost');
  await pressChip(page, '50 mcg/mL');
  await pressButton(page, 'Increase Bedtime');
  await pressButton(page, 'Increase Bedtime');
  await pressButton(page, 'More stock options');
  await fillFields(page, {
    'Each bottle holds': '80',
    Unopened: '1',
    'Left in the open one': '60',
    'Discard after opening': '28',
    'Opened on': '31/12/26',
  });
  await enterScript(page, '80', '5');
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'nors', 'Norspan');
  await pressChip(page, '10 mcg/hour');
  await chooseFrequency(page, 'Certain days');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await pressButton(page, 'Increase Morning');
  await fillField(page, 'Current stock', '2');
  await enterScript(page, '4', '1');
  await pressChip(page, '6 months');
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'optis', 'Optisulin');
  await pressChip(page, '100 units/mL');
  await fillFields(page, {
    Bedtime: '18',
    'Priming per use': '2',
    'Each pen holds': '300',
    Unopened: '2',
    'Left in the open one': '100',
  });
  await enterScript(page, '7500', '1');
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'parac', 'Paracetamol tablet');
  await pressChip(page, '500 mg');
  for (const slot of ['Morning', 'Midday', 'Evening', 'Bedtime']) {
    await pressButton(page, `Increase ${slot}`);
  }
  await fillField(page, 'Current stock', '100');
  await enterScript(page, '300', '4');
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'perin', 'Perindopril');
  await pressChip(page, '5 mg');
  await pressButton(page, 'Increase Morning');
  await fillField(page, 'Current stock', '12');
  await enterScript(page, '30', '3');
  await saveAndAddAnother(page);
}

async function enterSecondPrescriberMedications(page: Page): Promise<void> {
  await chooseSuggestion(page, 'proli', 'Prolia');
  await pressChip(page, '60 mg');
  await chooseFrequency(page, 'Every few months');
  await pressButton(page, 'Increase Morning');
  await fillFields(page, { Every: '6', 'Date of a dose': '15/10/26', 'Current stock': '0' });
  await enterScript(page, '1', '1', { Doctor: 'Dr Sample', 'Script date': '1/10/26' });
  await saveAndAddAnother(page);

  await chooseSuggestion(page, 'warf', 'Warfarin');
  await pressChip(page, '1 mg');
  await pressButton(page, 'Increase Evening');
  await pressButton(page, 'Increase Evening');
  await fillField(page, 'Current stock', '48');
  await enterScript(page, '50', '2');
  await pressButton(page, /^Add another strength/);
  await expectText(page, 'Warfarin saved');

  await pressChip(page, '3 mg');
  await pressButton(page, 'Increase Evening');
  await fillField(page, 'Current stock', '40');
  await enterScript(page, '50', '2');
  await pressButton(page, 'Save');
}

/** Each row has the days left on Sunday 10 January 2027, the run-out, the repeats and the expiry. */
const EXPECTED_FORECASTS = [
  ['Alendronate 70 mg', 22, '1 Feb', 5, '1 Dec'],
  ['Atorvastatin 40 mg', 24, '3 Feb', 4, '1 Dec'],
  // Each bottle is discarded before it is empty: 18 days remain of the open one, and 28 of the next.
  ['Latanoprost 50 mcg/mL', 46, '25 Feb', 5, '1 Dec'],
  ['Norspan 10 mcg/hour', 18, '28 Jan', 1, '1 Jun'],
  ['Optisulin 100 units/mL', 35, '14 Feb', 1, '1 Dec'],
  ['Paracetamol 500 mg', 25, '4 Feb', 4, '1 Dec'],
  ['Perindopril 5 mg', 12, '22 Jan', 3, '1 Dec'],
  ['Prolia 60 mg', 95, '15 Apr', 1, '1 Oct'],
  // The second press of + gives 1½ tablets.
  ['Warfarin 1 mg', 32, '11 Feb', 2, '1 Oct'],
  ['Warfarin 3 mg', 40, '19 Feb', 2, '1 Oct'],
] as const;

test(`ten medications from two prescribers take at most ${MAX_TYPED_FIELD_COUNT} typed fields`, async ({
  page,
}) => {
  test.slow();
  let typedFieldCount = 0;
  // `fill` dispatches one input event for each field.
  await page.exposeFunction('countTypedField', () => typedFieldCount++);
  await page.addInitScript("addEventListener('input', () => countTypedField(), true)");
  await openBlankReview(page);
  await page.evaluate(() => window.preview.services.billing.emitEntitlement('subscribed'));

  await enterFirstPrescriberMedications(page);
  await enterSecondPrescriberMedications(page);

  for (const [name, daysLeft, runOutDate, repeatCount, expiryDate] of EXPECTED_FORECASTS) {
    await expect(page.getByRole('button', { name: new RegExp(`^${name},`) })).toHaveAccessibleName(
      new RegExp(
        ` ${daysLeft} days left, Runs out ${runOutDate},.* ${repeatCount} repeats? · Script expires ${expiryDate}`,
      ),
    );
  }
  expect(typedFieldCount).toBeGreaterThan(EXPECTED_FORECASTS.length);
  expect(typedFieldCount).toBeLessThanOrEqual(MAX_TYPED_FIELD_COUNT);
});

test.describe('on a 390 × 844 phone', () => {
  test.beforeEach(({ page }) => emulatePhone(page, STANDARD_PHONE));

  test('a typed name and its count are visible together', async ({ page }) => {
    await openBlankReview(page);

    await fillTypicalMedication(page);

    await expect(page.getByText('Name', { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('Current stock')).toBeInViewport({ ratio: 1 });
  });

  test('a suggested name and its count are visible together', async ({ page }) => {
    await openBlankReview(page);

    await chooseSuggestion(page, 'lip', 'Lipitor');
    await fillFields(page, { Bedtime: '1', 'Current stock': '24' });

    await expect(page.getByRole('heading', { name: 'Lipitor' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByLabel('Current stock')).toBeInViewport({ ratio: 1 });
  });
});

test('the container count fields stack at a width of 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Type it in/);

  await chooseDosageForm(page, 'Inhaler');

  const getBox = (name: string) => page.getByRole('textbox', { name }).boundingBox();
  expect((await getBox('Left in the open one'))!.x).toBe((await getBox('Unopened'))!.x);
});
