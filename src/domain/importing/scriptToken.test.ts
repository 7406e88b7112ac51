import { hasValidCheckCharacter, parseScriptToken } from './scriptToken';

describe('hasValidCheckCharacter', () => {
  it.each(['2TEST0BCDFGHJKMNP2', '1TEST0QRTVWXY12344'])('accepts %s', code => {
    expect(hasValidCheckCharacter(code)).toBe(true);
  });

  it.each([
    ['two transposed characters', '2TEST0CBDFGHJKMNP2'],
    ['a missing character', '2TEST0BCDFGHJKMNP'],
    ['no characters', ''],
  ])('rejects a code with %s', (_description, code) => {
    expect(hasValidCheckCharacter(code)).toBe(false);
  });
});

describe('parseScriptToken', () => {
  it.each(['1TESTOQRTVWXY12344', '1TEST0QRTVWXYI2344', 'lTEST0QRTVWXYl2344'])(
    'corrects the confusable letters of %s',
    text => {
      expect(parseScriptToken(text)).toBe('1TEST0QRTVWXY12344');
    },
  );

  it('keeps a token whose check character does not match', () => {
    expect(parseScriptToken('2TEST0BCDFGHJKMNP9')).toBe('2TEST0BCDFGHJKMNP9');
  });

  it('rejects a correction that the check character does not confirm', () => {
    expect(parseScriptToken('1TEST0QRTVWXYI2349')).toBeNull();
  });

  it('rejects an 18-digit number', () => {
    expect(parseScriptToken('123456789012345678')).toBeNull();
  });
});
