import { parseScriptLinks } from './parseScriptLinks';

const CODE = '2TEST0BCDFGHJKMNP2';
const OTHER_CODE = '1TEST0QRTVWXY12344';
const BASE_URL = 'https://ausscripts.erx.com.au/scripts';
const LINK = `${BASE_URL}/${CODE}`;
const OTHER_LINK = `${BASE_URL}/${OTHER_CODE}`;

describe('parseScriptLinks', () => {
  it.each([
    ['alone', LINK],
    ['in a message', `Hi Sam, your script from Dr Example: ${LINK}. Do not reply.`],
    ['in brackets', `Your script (<${LINK}>)`],
    ['in curly quotes', `“${LINK}”`],
    ['joined to the previous word', `Tap here:${LINK}`],
    ['joined to the next sentence', `${LINK}.Do not reply`],
    ['with a trailing slash', `${LINK}/`],
    ['without its scheme', LINK.replace('https://', '')],
    ['without its scheme, after a colon', LINK.replace('https://', 'Link:')],
    ['joined to a signature', `${LINK}-Pharmacy`],
    ['inside an email redirect', `https://mail.example/?url=${encodeURIComponent(LINK)}&id=1`],
    ['with the http scheme', LINK.replace('https', 'http')],
    ['with a capitalised scheme', LINK.replace('https', 'Https')],
    ['in lower case', LINK.toLowerCase()],
    ['with invisible characters', `\ufeff\u202a${BASE_URL}/\u200b${CODE}\u202c\r\n`],
    ['wrapped before its token', `${BASE_URL}/\n${CODE}`],
    ['wrapped inside its token', `${LINK.slice(0, -6)}\r\n${LINK.slice(-6)}`],
    ['twice', `${LINK}\n${LINK}`],
    ['after its own token', `Token: ${CODE}\n${LINK}`],
    ['beside an eRx help link', `${LINK}\nPrivacy: https://www.erx.com.au/privacy`],
  ])('reads a link %s', (_description, text) => {
    expect(parseScriptLinks(text)).toEqual([{ link: LINK, code: CODE }]);
  });

  it.each([
    CODE,
    ` ${CODE.toLowerCase()}\n`,
    '2TEST0 BCDFGH JKMNP2',
    `eRx:${CODE}`,
    `Your code is ${CODE}.`,
  ])('reads the bare token in %j', text => {
    expect(parseScriptLinks(text)).toEqual([{ link: null, code: CODE }]);
  });

  it.each(['\n\n', ',', ''])('keeps the order of links that are separated by %j', separator => {
    const scriptLinks = parseScriptLinks([LINK, OTHER_LINK].join(separator));

    expect(scriptLinks.map(({ code }) => code)).toEqual([CODE, OTHER_CODE]);
  });

  it('keeps the query of a link', () => {
    expect(parseScriptLinks(`${LINK}?from=sms`)).toEqual([
      { link: `${LINK}?from=sms`, code: CODE },
    ]);
  });

  it('keeps the suffix of a medication chart token', () => {
    expect(parseScriptLinks(`${BASE_URL}/3TEST0BCDFGHJKMNP3-1`)[0]?.code).toBe(
      '3TEST0BCDFGHJKMNP3-1',
    );
  });

  it('returns no code for a truncated link', () => {
    const link = LINK.slice(0, -3);

    expect(parseScriptLinks(link)).toEqual([{ link, code: null }]);
  });

  it.each([
    '',
    'See you on Friday',
    'Visit erx.com.au for help',
    `https://other.example/scripts/${CODE}`,
    `https://erx.com.au.other.example/scripts/${CODE}`,
    `https://other.example/x@ausscripts.erx.com.au/scripts/${CODE}`,
  ])('finds nothing in %j', text => {
    expect(parseScriptLinks(text)).toEqual([]);
  });
});
