import type { Page } from '@playwright/test';

import { fillField, openPreview, pressButton } from './preview';
import type { ScenarioName } from '../dev/scenarios/loadScenario';

export async function openMedicationDetail(
  page: Page,
  scenario: ScenarioName,
  name: string,
  parameters: Record<string, string> = {},
): Promise<void> {
  await openPreview(page, { scenario, ...parameters });
  await pressButton(page, new RegExp(`^${name}`));
}

export async function openBlankReview(page: Page): Promise<void> {
  await openPreview(page, { scenario: 'empty' });
  await pressButton(page, /^Type it in/);
}

/** 28 tablets at ½ in the morning and 1 in the evening. */
export async function fillTypicalMedication(page: Page): Promise<void> {
  await fillField(page, 'Name', 'Metformin');
  await fillField(page, 'Morning', '½');
  await fillField(page, 'Evening', '1');
  await fillField(page, 'Current stock', '28');
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).first().click();
}

export async function chooseFrequency(page: Page, name: string): Promise<void> {
  await pressButton(page, /How often$/);
  await chooseOption(page, name);
}

export async function chooseDosageForm(page: Page, name: string): Promise<void> {
  await pressButton(page, /, Form$/);
  await chooseOption(page, name);
}

/** Types `query` as the name, and presses the first suggestion that starts with `name`. */
export async function chooseSuggestion(page: Page, query: string, name: string): Promise<void> {
  await fillField(page, 'Name', query);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

export function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.scrollIntoView());
}
