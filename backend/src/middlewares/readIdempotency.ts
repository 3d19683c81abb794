import { IDEMPOTENCY_KEY_HEADER, IdempotencyHeaders } from '@mietfluss/types'
import type { Request } from 'express'
import type { Idempotency } from '../services/idempotency'
import { digestOf } from '../utils/digest'
import { validate } from './validate'

/** Returns the request's idempotency key with the fingerprint of `payload`, or undefined without the header. An invalid key is a 400. */
export const readIdempotency = (request: Request, payload: object): Idempotency | undefined => {
  const headers = validate(IdempotencyHeaders, { [IDEMPOTENCY_KEY_HEADER]: request.get(IDEMPOTENCY_KEY_HEADER) })
  const key = headers[IDEMPOTENCY_KEY_HEADER]?.replaceAll('"', '')
  return key === undefined ? undefined : { key, fingerprint: digestOf(payload) }
}
