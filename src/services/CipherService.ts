export type CipherParameters = {
  /** 32 bytes. */
  key: Uint8Array;
  /** 24 bytes. */
  nonce: Uint8Array;
  associatedData: string;
};

/** XChaCha20-Poly1305. Text and associated data are encoded as UTF-8. */
export interface CipherService {
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptText(text: string, parameters: CipherParameters): Uint8Array;
  /** Throws if one of `parameters` is wrong, or if `bytes` were altered. */
  decryptText(bytes: Uint8Array, parameters: CipherParameters): string;
}
