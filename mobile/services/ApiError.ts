import { ErrorAnswer } from '@mietfluss/types'
import { AxiosError, type AxiosResponse } from 'axios'
import { t } from '@/lang/i18n'

/** The refusal of a download arrives as bytes, like the file would have. */
const bodyOf = ({ data, headers, config }: AxiosResponse): unknown =>
  config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(data)) : data

const failureOf = ({ response, code }: AxiosError): ErrorAnswer['error'] => {
  if (response) {
    return ErrorAnswer.safeParse(bodyOf(response)).data?.error ?? { code: 'unknown', message: t('common.failure.unknown') }
  }
  const cause = code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable'
  return { code: cause, message: t(`common.failure.${cause}`) }
}

/** A failed call, with a message for the owner. It keeps nothing of the request, so no token can leak through it. */
export class ApiError extends Error {
  /** Null where no answer came. */
  readonly status: number | null
  readonly code: string
  readonly fields: Record<string, string>
  /** The resource that the request's idempotency key has already created from another body. */
  readonly resourceId: string | null

  constructor(failure: AxiosError) {
    const { code, message, fields = {}, resourceId = null } = failureOf(failure)
    super(message)
    this.status = failure.response?.status ?? null
    this.code = code
    this.fields = fields
    this.resourceId = resourceId
  }
}

/** What to tell the owner about any failure. */
export const messageOf = (error: unknown): string => (error instanceof ApiError ? error.message : t('common.failure.unknown'))

/** True for the API's own 404, and false for that of a proxy. */
export const isNotFound = (error: unknown): boolean => error instanceof ApiError && error.code === 'not_found'

export const isAccountDeleted = (error: unknown): boolean => error instanceof ApiError && error.code === 'account_deleted'

/** True after a timeout, a network error or a 5xx: the server may have stored the write. */
export const isOutcomeUnknown = (error: unknown): boolean => error instanceof ApiError && (error.status === null || error.status >= 500)

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof ApiError && statuses.some((status) => status === error.status)
