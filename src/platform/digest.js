import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Resolves to the SHA-256 of some bytes, which the system works out in native code. */
export const deviceDigest = async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
