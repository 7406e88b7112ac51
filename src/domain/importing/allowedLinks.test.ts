import { isAllowedLink } from './allowedLinks';

describe('isAllowedLink', () => {
  it.each(['https://erx.com.au/a', 'https://ausscripts.erx.com.au/a', 'HTTPS://A.B.ERX.COM.AU'])(
    'allows %s',
    link => {
      expect(isAllowedLink(link)).toBe(true);
    },
  );

  it.each([
    'http://ausscripts.erx.com.au/a',
    'https://noterx.com.au/a',
    'https://erx.com.au.other.example/a',
    'https://erx.com.au@other.example/a',
    'https://erx.com.au:443@other.example/a',
    'https://erx.com.au:8443/a',
    'https://other.example/x@erx.com.au/a',
    'https://other.example\\.erx.com.au/a',
    'https://other.example#.erx.com.au/a',
  ])('rejects %s', link => {
    expect(isAllowedLink(link)).toBe(false);
  });
});
