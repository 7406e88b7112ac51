import { type DeepLink, formatDeepLink, parseDeepLink } from './deepLink';

describe('parseDeepLink', () => {
  it.each<DeepLink>([
    { target: 'home' },
    { target: 'box', id: 'primary' },
    { target: 'visit-prep', id: '0a1b2c' },
    { target: 'medication', id: '0a1b2c' },
    { target: 'pharmacy-run' },
  ])('inverts formatDeepLink for target $target', link => {
    expect(parseDeepLink(formatDeepLink(link))).toEqual(link);
  });

  it('accepts a trailing slash', () => {
    expect(parseDeepLink('daysworth://box/')).toEqual({ target: 'box' });
  });

  it.each([
    '',
    'home',
    'other://home',
    'daysworth://',
    'daysworth://unknown',
    'daysworth://medication',
    'daysworth://home/a/b',
    'daysworth://home/a b',
  ])('returns null for "%s"', url => {
    expect(parseDeepLink(url)).toBeNull();
  });
});
