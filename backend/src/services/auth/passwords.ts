import { createHmac } from 'node:crypto'
import bcrypt from 'bcrypt'

const COST = 10

/** bcrypt reads only 72 bytes, so it gets a digest of the whole password. Keyboards differ in how they encode an umlaut. */
const condense = (password: string): string => createHmac('sha256', 'mietfluss password').update(password.normalize('NFKC')).digest('base64')

export const hashPassword = (password: string): Promise<string> => bcrypt.hash(condense(password), COST)

/** Takes as long without a hash as with one. */
export const matchesPassword = (password: string, hash?: string | null): Promise<boolean> =>
  hash ? bcrypt.compare(condense(password), hash) : hashPassword(password).then(() => false)
