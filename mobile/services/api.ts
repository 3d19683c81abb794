import { Done, type Endpoint, type EndpointName, type Endpoints, endpoints, IDEMPOTENCY_KEY_HEADER } from '@mietfluss/types'
import type { AxiosRequestConfig } from 'axios'
import type { DocumentPickerAsset } from 'expo-document-picker'
import type { z } from 'zod'
import { isAccountDeleted, isNotFound } from './ApiError'
import { send, sendSignedIn } from './http'
import type { Tokens } from './session'

const FILE_TIMEOUT_MS = 300_000

export interface Download {
  mimeType: string
  bytes: ArrayBuffer
}

interface Upload {
  file: Pick<DocumentPickerAsset, 'uri' | 'name' | 'mimeType' | 'file'>
  /** Told the share that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void
}

export type RequestOf<Name extends EndpointName> = { signal?: AbortSignal }
  & (Endpoints[Name] extends { params: infer Schema } ? { params: z.input<Schema> } : unknown)
  & (Endpoints[Name] extends { query: infer Schema } ? { query?: z.input<Schema> } : unknown)
  & (Endpoints[Name] extends { body: infer Schema } ? { body: z.input<Schema> } : unknown)
  & (Endpoints[Name] extends { upload: true } ? Upload : unknown)
  & (Endpoints[Name] extends { acceptsIdempotencyKey: true } ? { idempotencyKey: string } : unknown)

export type AnswerOf<Name extends EndpointName> = Endpoints[Name] extends { answer: infer Schema } ? z.output<Schema> : Download

type Api = {
  [Name in EndpointName]: object extends RequestOf<Name>
    ? (request?: RequestOf<Name>) => Promise<AnswerOf<Name>>
    : (request: RequestOf<Name>) => Promise<AnswerOf<Name>>
}

export interface AnyRequest extends Partial<Upload> {
  params?: Record<string, unknown>
  query?: object
  body?: object
  idempotencyKey?: string
  signal?: AbortSignal
}

const multipart = ({ file, onProgress }: Upload, fields: object = {}): AxiosRequestConfig => {
  const data = new FormData()
  Object.entries(fields).filter(([, value]) => value !== undefined).forEach(([name, value]) => data.append(name, value))
  // React Native streams a file from its address, which the DOM's types do not know of.
  data.append('file', file.file ?? ({ uri: file.uri, name: file.name, type: file.mimeType ?? 'application/octet-stream' } as unknown as Blob))
  return {
    data,
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  }
}

/** A delete that is repeated after a lost response gets a 404, or `account_deleted`. The resource is gone either way, so that counts as success. */
const recoverRepeatedDelete = (name: EndpointName, error: unknown): z.output<typeof Done> => {
  const { method, answer }: Endpoint = endpoints[name]
  const isDeleted = name === 'deleteUser' ? isAccountDeleted(error) : isNotFound(error)
  if (method === 'delete' && answer === Done && isDeleted) {
    return { ok: true }
  }
  throw error
}

export const call = async <Answer>(name: EndpointName, request: AnyRequest = {}): Promise<Answer> => {
  const { params, query, body, idempotencyKey, signal, file, onProgress } = request
  const { method, path, open, download }: Endpoint = endpoints[name]
  const config: AxiosRequestConfig = {
    method,
    url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(params?.[key]))),
    params: query,
    data: body,
    signal,
    headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey, ...(file && { 'Content-Type': 'multipart/form-data' }) },
    ...(file && multipart({ file, onProgress }, body)),
    ...(download && { responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS }),
  }
  const sendRequest = (tokens?: Tokens | null): Promise<unknown> => send(config, tokens).catch((error: unknown) => recoverRepeatedDelete(name, error))
  const answer = await (open ? sendRequest() : sendSignedIn(sendRequest))
  return (download ? { mimeType: download, bytes: answer } : answer) as Answer
}

/** A typed function for each route of the API: `api.changeProperty({ params: { id }, body })`. */
export const api = Object.fromEntries(
  (Object.keys(endpoints) as EndpointName[]).map((name) => [name, (request?: AnyRequest) => call(name, request)]),
) as Record<EndpointName, unknown> as Api
