import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Resolves with the SHA-256 of `bytes` in lower-case hexadecimal. */
export type Sha256Function = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

export const calculateNativeSha256: Sha256Function = async (bytes) => {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
};
