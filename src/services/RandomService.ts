export interface RandomService {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}
