import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { newId } from '@/lib/device/newId';

/** The provider gets the hash. Only our server gets the nonce, as proof. */
export async function newNonce() {
  const nonce = newId();
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  return { nonce, hash };
}
