import { parseScriptPage } from './parseScriptPage';
import { JAVASCRIPT_SHELL_PAGE } from '../../../dev/samples/createSamplePage';
import { toQuantity } from '../quantity/quantity';

const ORIGINAL_CODE = '2TEST0BCDFGHJKMNP2';
const REPEAT_CODE = '1TEST0QRTVWXY12344';

const PAIRS = [
  ['Patient', 'Dr Margaret Citizen'],
  ['Date of birth', '02/03/1948'],
  ['Medicine', 'atorvastatin 40&nbsp;mg tablet'],
  ['Directions', 'Take 2 tablets (80 mg) at night'],
  ['Quantity', '30'],
  ['Repeats remaining', '3'],
  ['Prescriber', 'Dr Alex O&#39;Sample'],
  ['Date prescribed', '4 Aug 2026'],
  ['Expiry date', '04/08/2027'],
] as const;

function renderPairs(renderPair: (label: string, value: string) => string): string {
  return PAIRS.map(([label, value]) => renderPair(label, value)).join('');
}

const LAYOUTS = {
  'a table with row headers': `<table>${renderPairs((label, value) => `<tr><th>${label}<td>${value}`)}</table>`,
  'a table of plain cells': `<table>${renderPairs((label, value) => `<tr><td>${label}<td>${value}`)}</table>`,
  'a table with column headers': `<table><tr>${renderPairs(label => `<th>${label}</th>`)}<tr>${renderPairs((_, value) => `<td>${value}`)}</table>`,
  'a definition list': `<dl>${renderPairs((label, value) => `<dt>${label}:<dd>${value}`)}</dl>`,
  'adjacent blocks': renderPairs((label, value) => `<div><h4>${label}</h4><p>\n${value}</p></div>`),
  'adjacent spans': renderPairs(
    (label, value) => `<p><span>${label}</span><span>${value}</span></p>`,
  ),
  'bold labels': renderPairs((label, value) => `<b>${label}</b>: ${value}<br>`),
  'plain lines': renderPairs((label, value) => `${label.toUpperCase()}: ${value}<br>`),
  'preformatted lines': `<pre>${renderPairs((label, value) => `${label}: ${value}\r\n`)}</pre>`,
};

describe('parseScriptPage', () => {
  it.each(Object.entries(LAYOUTS))('reads %s', (_description, html) => {
    expect(parseScriptPage(html).fields).toEqual({
      name: 'Atorvastatin',
      strength: '40 mg',
      form: 'tablet',
      quantity: toQuantity(30),
      repeatsLeft: 3,
      prescriber: "Dr Alex O'Sample",
      scriptDate: '2026-08-04',
      expiryDate: '2027-08-04',
    });
  });

  it('reads a description that has no label', () => {
    expect(parseScriptPage('<h2>sertraline 50 mg tablet, 30</h2>').fields.name).toBe('Sertraline');
  });

  it.each([
    '<span>Margaret Citizen</span><span>sertraline 50 mg tablet</span>',
    '<h1>Prescription for Margaret Citizen - sertraline 50 mg tablet</h1>',
    '<h1>Margaret’s sertraline 50 mg tablet</h1>',
  ])("does not put the patient in the medication's name for %j", html => {
    expect(parseScriptPage(html).fields.name).toBeUndefined();
  });

  it('combines a name, strength and form that have separate labels', () => {
    const html = '<p>Drug name: Eliquis<p>Strength: 5mg<p>Form: Tablet';

    expect(parseScriptPage(html).fields).toEqual({
      name: 'Eliquis',
      strength: '5 mg',
      form: 'tablet',
    });
  });

  it('reads the printed token when the link has none', () => {
    expect(parseScriptPage(`<p>Token: ${REPEAT_CODE}`).fields.code).toBe(REPEAT_CODE);
  });

  it.each([
    ['an empty JavaScript shell', JAVASCRIPT_SHELL_PAGE],
    ['a placeholder', '<dl><dt>Medicine<dd>Loading…<dt>Prescriber<dd>Loading…</dl>'],
    ['hidden elements', '<p hidden>Repeats left: 2</p><p style="display: none">Dr Alex Sample</p>'],
    ['an empty cell', '<dl><dt>Prescriber<dd></dd><dd>Margaret Citizen</dl>'],
    ['empty blocks', '<div></div><div>Prescriber</div><div></div><div>Margaret Citizen</div>'],
    ['a missing value', '<p>Prescriber: Not Available'],
    ['an unlabelled doctor', '<h1>Dr Margaret Citizen</h1>'],
    ['more than 1000 lines', '<p>Repeats left: 2'.repeat(1001)],
    ['values that differ', '<p>Repeats left: 2<p>Repeats left: 3'],
    ['a value in the next tile', '<div><p>2<p>Repeats left</div><div><p>30<p>Quantity</div>'],
    ['a date that does not exist', '<p>Expires: 31/02/2027'],
    ['an expiry before the script date', '<p>Prescribed: 04/08/2026<p>Expires: 04/08/2021'],
  ])('takes no field from %s', (_description, html) => {
    expect(parseScriptPage(html).fields).toEqual({});
  });

  it.each([
    ['Repeats: 5', ORIGINAL_CODE, 5],
    ['No repeats', ORIGINAL_CODE, 0],
    ['Supplies left: 6', ORIGINAL_CODE, 5],
    ['Repeats left: 2<br>Supplies left: 3', REPEAT_CODE, 3],
    ['Repeats left: 1<br>2 of 6 supplies remaining', REPEAT_CODE, 2],
    ['Repeats remaining: 3 of 5', REPEAT_CODE, 3],
    ['<b>3</b> of 5 <span>repeats left</span>', REPEAT_CODE, 3],
    ['Repeats: 3 remaining', REPEAT_CODE, 3],
    ['Repeats: 5', REPEAT_CODE, undefined],
    ['Repeat 2 of 5', REPEAT_CODE, undefined],
  ])('reads %j for token %s as repeatsLeft %j', (html, code, repeatsLeft) => {
    expect(parseScriptPage(html, code).fields.repeatsLeft).toBe(repeatsLeft);
  });

  it.each([
    ['<table><tr><th>Status<td>Dispensed</table>', 'dispensed'],
    ['<h1>ALREADY DISPENSED</h1>', 'dispensed'],
    ['<p>This electronic prescription has already been <b>dispensed</b>.', 'dispensed'],
    ['<p>Dispensed on 3 Jan 2027', 'dispensed'],
    ['<p>Dispensed: Yes', 'dispensed'],
    ['<p>This prescription is no longer valid. It has been dispensed.', 'dispensed'],
    ['<p>This token has already been used.', 'dispensed'],
    ['<p>Status: Supplied', 'dispensed'],
    ['<p>Supplies left: 0', 'dispensed'],
    ['<h2>Atorvastatin 40 mg tablet <span>Dispensed</span></h2>', 'dispensed'],
    ['<p>Prescription status: Canceled by prescriber', 'cancelled'],
    ['<p>After review, this prescription was cancelled.', 'cancelled'],
    ['<p>Your script for atorvastatin 40 mg was ceased. If unsure, ask.', 'ceased'],
    ['<h2>Token expired</h2>', 'expired'],
    ['<div><h2>Expired</h2><p>Ask your doctor for a new one.</p></div>', 'expired'],
  ])('reads %j as %s', (html, status) => {
    expect(parseScriptPage(html).unusableStatus).toBe(status);
  });

  it.each([
    '<p>Status: Not yet dispensed',
    '<p>Status: Ready to be dispensed',
    '<p>Status: Pending',
    '<p>Once this prescription has been dispensed, its code stops working.',
    '<p>Last dispensed: 3 Jan 2027',
    '<p>Status: Active<p>Dispensed: 3 Jan 2027',
    '<div>Dispensed</div><div>2 of 6</div>',
    '<p>Your previous repeat was dispensed on 3 Jan 2027.',
    '<p>Original prescription dispensed 3/10/2026',
    '<p>Repeat dispensed 2 times',
    '<h3>Has your script expired?</h3>',
    '<p>This token is used to collect your medicine.',
    '<button>Dispensed</button>',
    '<script>const message = "This script has expired";</script>',
  ])('does not read %j as unusable', html => {
    expect(parseScriptPage(html).unusableStatus).toBeNull();
  });

  it('reads the status at the end of more than 1000 lines', () => {
    expect(parseScriptPage(`${'<p>Help'.repeat(1000)}<p>Status: Ceased`).unusableStatus).toBe(
      'ceased',
    );
  });

  it('yields only the medication from an unusable page', () => {
    const html = `<p>Status: Dispensed<p>Sertraline 50 mg tablet<p>Repeats left: 3<p>${REPEAT_CODE}`;

    expect(parseScriptPage(html, REPEAT_CODE).fields).toEqual({
      name: 'Sertraline',
      strength: '50 mg',
      form: 'tablet',
    });
  });

  it('reads the text before elements that are nested too deeply', () => {
    const html = `<p>Repeats left: 3</p>${'<div>'.repeat(20_000)}`;

    expect(parseScriptPage(html).fields).toEqual({ repeatsLeft: 3 });
  });
});
