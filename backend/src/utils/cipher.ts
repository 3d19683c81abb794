import { createSecretKey, hkdfSync } from 'node:crypto'
import { EncryptJWT, jwtDecrypt } from 'jose'

/** Encrypts secrets that are stored, such as consent ids and a bank's tokens. */
export interface Cipher {
  seal: (value: unknown) => Promise<string>
  open: <Value>(sealed: string) => Promise<Value>
}

export const createCipher = (secret: string): Cipher => {
  const key = createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', 'mietfluss stored secrets', 32)))
  return {
    seal: (value) => new EncryptJWT({ value }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key),
    open: async <Value>(sealed: string) => (await jwtDecrypt<{ value: Value }>(sealed, key)).payload.value,
  }
}
