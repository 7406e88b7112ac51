import type { Page } from '@playwright/test';

import { expectText, openPreview, openTab, pressButton } from './preview';

export async function openBoxTab(
  page: Page,
  parameters: Parameters<typeof openPreview>[1],
): Promise<void> {
  await openPreview(page, parameters);
  await openTab(page, 'Box');
}

export async function startGuidedFill(page: Page): Promise<void> {
  await pressButton(page, 'Start guided fill');
  await pressButton(page, 'Start');
}

export async function confirmSteps(page: Page, stepCount: number): Promise<void> {
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
    await expectText(page, new RegExp(`^${stepNumber}\\sof \\d+$`));
    await pressButton(page, /^(Next|Finish)$/);
  }
}
