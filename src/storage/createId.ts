import { bytesToHex } from '@noble/ciphers/utils.js';

import type { RandomService } from '../services/RandomService';

const ID_BYTE_COUNT = 10;

export function createId(random: RandomService): string {
  return bytesToHex(random.getRandomBytes(ID_BYTE_COUNT));
}
