import type { SampleScript } from './sampleLinks';
import { addDays, type CalendarDate } from '../../src/domain/calendar/calendarDate';
import { formatDateWithYear } from '../../src/shared/format/formatDate';

export const JAVASCRIPT_SHELL_PAGE =
  '<!doctype html><title>Script</title><noscript>Enable JavaScript.</noscript><div id="app"></div><script src="/app.js"></script>';

/** A made-up page. It is not a copy of eRx's, whose markup is unknown. */
export function createSamplePage(
  script: SampleScript,
  today: CalendarDate,
  status = 'active',
): string {
  return `<!doctype html>
<html lang="en">
  <head><title>Electronic prescription</title></head>
  <body>
    <h1>Your electronic prescription</h1>
    <p>Show this page at any pharmacy. Once this prescription is dispensed, its code stops working.</p>
    <table>
      <tr><th>Patient</th><td>Margaret Citizen</td></tr>
      <tr><th>Status</th><td>${status}</td></tr>
      <tr><th>Medicine</th><td>${script.description}</td></tr>
      <tr><th>Repeats authorised</th><td>5</td></tr>
      <tr><th>Repeats remaining</th><td>${script.repeatsLeft}</td></tr>
      <tr><th>Prescriber</th><td>Dr Example</td></tr>
      <tr><th>Date prescribed</th><td>${formatDateWithYear(addDays(today, -159))}</td></tr>
      <tr><th>Expiry date</th><td>${formatDateWithYear(addDays(today, 206))}</td></tr>
    </table>
  </body>
</html>`;
}
