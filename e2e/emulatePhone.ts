import type { Page } from '@playwright/test';

export const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

/** Sets the viewport, and the values that the browser gives `env(safe-area-inset-*)`. */
export async function emulatePhone(
  page: Page,
  { insets, ...size }: typeof STANDARD_PHONE,
): Promise<void> {
  await page.setViewportSize(size);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
