import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { emulatePhone, SMALL_PHONE, STANDARD_PHONE } from './emulatePhone';
import { test } from './preview';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONES = [STANDARD_PHONE, SMALL_PHONE];
const FONT_SCALES = [1, 2];
const MIN_TARGET_SIZE = 44;
const LAYOUT_DELAY_MS = 250;

async function setColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    for (const fontScale of FONT_SCALES) {
      await page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
      for (const phone of PHONES) {
        await emulatePhone(page, phone);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `screenshots/${name}.${phone.width}.${fontScale * 100}.${colorScheme}.png`,
        });
      }
    }
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Both rules concern a browser's Tab key. On a phone a hidden view takes no focus, and a screen reader scrolls any list.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          // A switch's touch target is its whole row.
          .map(element =>
            element.role === 'switch'
              ? element.parentElement!.closest<HTMLElement>('[tabindex]')!
              : element,
          )
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            element =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    expect(await listSeriousViolations(page), `axe violations in ${colorScheme}`).toEqual([]);
  }
  expect(await listSmallTargets(page), `targets under ${MIN_TARGET_SIZE} points`).toEqual([]);
}

/** Registers one state of one screen. The `accessibility` project audits it; `screenshots` captures it. */
export function defineState(name: string, reachState: (page: Page) => Promise<void>): void {
  test(name, async ({ page }, { project }) => {
    await emulatePhone(page, STANDARD_PHONE);
    await reachState(page);
    await (project.name === 'screenshots'
      ? captureScreenshots(page, name)
      : expectAccessible(page));
  });
}
