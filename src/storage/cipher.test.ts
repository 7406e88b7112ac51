import { randomBytes } from 'node:crypto';

import { createCipher, KEY_BYTE_COUNT } from './cipher';
import { FakeCipherService } from '../../dev/cipher.fake';

const createRandomCipher = () =>
  createCipher(randomBytes(KEY_BYTE_COUNT), {
    cipher: new FakeCipherService(),
    random: { getRandomBytes: randomBytes },
  });

describe('createCipher', () => {
  const cipher = createRandomCipher();

  it('round-trips text outside ASCII', () => {
    expect(cipher.decryptText(cipher.encryptText('Zoë ½ 药 💊', 'row'), 'row')).toBe('Zoë ½ 药 💊');
  });

  it('encrypts the same text differently each time', () => {
    expect(cipher.encryptText('Metformin', 'row')).not.toEqual(
      cipher.encryptText('Metformin', 'row'),
    );
  });

  it('throws for another key', () => {
    const bytes = cipher.encryptText('Metformin', 'row');

    expect(() => createRandomCipher().decryptText(bytes, 'row')).toThrow('invalid tag');
  });

  it('throws for other associatedData', () => {
    const bytes = cipher.encryptText('Metformin', 'row');

    expect(() => cipher.decryptText(bytes, 'otherRow')).toThrow('invalid tag');
  });
});
