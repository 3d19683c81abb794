import { createHmac, randomBytes } from 'node:crypto'
import type { Context } from '../../Context'

export const randomToken = (): string => randomBytes(32).toString('base64url')

/** A hash that nobody can compute, or guess the input of, from the database alone. Each purpose has hashes of its own. */
export const keyedHash = ({ settings }: Context, purpose: string, value: string): string =>
  createHmac('sha256', settings.tokenSecret).update(`${purpose}\n${value}`).digest('base64url')
