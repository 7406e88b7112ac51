import { expect, type Page, test as baseTest } from '@playwright/test';

import type { ScenarioName } from '../dev/scenarios/loadScenario';

/** The preview's date, unless a test passes `today`. It is a Sunday. */
const TODAY = '2027-01-10';

/** Dates each click a second after the last, so that only `dblclick` is a double tap and no test waits. */
function separateClicks(): void {
  let timeStamp = 0;
  function setTimeStamp(event: MouseEvent) {
    timeStamp += event.type === 'mousedown' && event.detail === 1 ? 1000 : 1;
    Object.defineProperty(event, 'timeStamp', { value: timeStamp });
  }
  window.addEventListener('mousedown', setTimeStamp, { capture: true });
  window.addEventListener('mouseup', setTimeStamp, { capture: true });
}

/** Fails on any uncaught error or `console.error`, which is how React reports text outside `<Text>`. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
    await page.addInitScript(separateClicks);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

type PreviewParameters = { scenario?: ScenarioName; [name: string]: string | undefined };

/** Without `scenario` this relaunches the app on the data that it stored. */
export async function openPreview(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  await page.goto(
    `/?${new URLSearchParams({ today: TODAY, ...parameters } as Record<string, string>)}`,
  );
  await page.waitForFunction(() => 'preview' in window, null, { timeout: 90_000 });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Ignores the screens that are mounted beneath the current one. */
export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
