import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

export type Distortion = { rotationDegrees: number; skewDegrees: number; blurPixels: number };

// An embedded font makes the image independent of the fonts that the machine has.
const FONT_BASE64 = readFileSync(
  require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  'base64',
);

/** Returns a PNG of `rows` printed on a sheet, as a hand-held camera would see it. */
export async function drawPhoto(
  page: Page,
  rows: string[][],
  { rotationDegrees, skewDegrees, blurPixels }: Distortion,
): Promise<Buffer> {
  const paragraphs = rows.map(row => `<p>${row.map(text => `<span>${text}</span>`).join('')}</p>`);
  await page.setViewportSize({ width: 1000, height: 700 });
  await page.setContent(`
    <style>
      @font-face { font-family: Print; src: url(data:font/woff2;base64,${FONT_BASE64}); }
      body { margin: 60px; background: #f3eccb; color: #333; font: 24px Print; }
      main {
        transform: rotate(${rotationDegrees}deg) skewX(${skewDegrees}deg);
        filter: blur(${blurPixels}px);
      }
      p { display: flex; gap: 40px; }
    </style>
    <main>${paragraphs.join('')}</main>
  `);
  await page.evaluate(() => document.fonts.ready);
  return page.screenshot();
}
