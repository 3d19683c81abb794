import type { Readable } from 'node:stream'
import type { Endpoint, EndpointName, Endpoints, Language } from '@mietfluss/types'
import type { Request } from 'express'
import type { z } from 'zod'
import type { Context } from '../Context'
import type { Owner } from '../database/Owner'
import type { Idempotency } from '../services/idempotency'
import type { SerializedJson } from '../utils/json'

type Parsed<Of, Part extends keyof Endpoint> = Of extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined

/** A request that has passed its endpoint's schemas and, unless that is open, the check of its token. */
export type Call<Of> = {
  context: Context
  language: Language
  request: Request
  params: Parsed<Of, 'params'>
  query: Parsed<Of, 'query'>
  body: Parsed<Of, 'body'>
  /** Set if the endpoint accepts an idempotency key and the request has one. */
  idempotency?: Idempotency
} & (Of extends { open: true } ? unknown : { owner: Owner, sessionId: string })

export interface Download {
  fileName: string
  content: Readable
}

type JsonResponse<Value> = Value | SerializedJson<Value>

export type Controller<Name extends EndpointName> =
  (call: Call<Endpoints[Name]>) => Promise<Endpoints[Name] extends { download: string } ? Download : JsonResponse<Parsed<Endpoints[Name], 'answer'>>>

/** The answer of a route that has nothing to tell but that it worked. */
export const done = (): { ok: true } => ({ ok: true })
