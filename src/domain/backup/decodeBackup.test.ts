import { Buffer } from 'buffer';

import { decodeBackup } from './decodeBackup';

describe('decodeBackup', () => {
  it('decodes UTF-8', () => {
    expect(decodeBackup(Buffer.from('Renée ½ 💊'))).toBe('Renée ½ 💊');
  });

  it.each([
    ['Latin-1', Buffer.from('Renée', 'latin1')],
    ['UTF-16', Buffer.from('\ufeff{}', 'utf16le')],
  ])('rejects %s', (_encoding, bytes) => {
    expect(() => decodeBackup(bytes)).toThrow(expect.objectContaining({ code: 'notUtf8' }));
  });
});
