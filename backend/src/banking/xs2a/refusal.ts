import type { BankProblem } from '@mietfluss/types'
import { BankError } from '../BankProvider'
import { listAt, textAt } from '../entries/tree'
import type { Reply } from './Session'

const MAX_WAIT_MS = 86_400_000

const PROBLEM_BY_CODE: [RegExp, BankProblem][] = [
  [/^(CONSENT_(EXPIRED|UNKNOWN)|INVALID_GRANT|INVALID_TOKEN|TOKEN_\w+)$/, 'consent_ended'],
  [/^ACCESS_EXCEEDED$/, 'rate_limited'],
  [/^SERVICE_BLOCKED$/, 'blocked'],
  [/^(CONSENT_INVALID|RESOURCE_\w+)$/, 'account_unavailable'],
  [/^((CERTIFICATE|SIGNATURE|PARAMETER)_\w+|ROLE_INVALID|FORMAT_ERROR|INVALID_CLIENT)$/, 'operator_fault'],
]

const PROBLEM_BY_STATUS: Record<number, BankProblem> = { 403: 'blocked', 404: 'account_unavailable', 408: 'unreachable', 429: 'rate_limited' }

/** From `tppMessages`, an RFC 7807 problem or an OAuth error. Free text is dropped, since it may name an account. */
const codesIn = (body: unknown): string[] =>
  [...listAt(body, 'tppMessages'), ...listAt(body), ...listAt(body, 'additionalErrors')]
    .filter((message) => textAt(message, 'category') !== 'WARNING')
    .map((message) => (textAt(message, 'code') ?? textAt(message, 'error') ?? '').trim().toUpperCase())
    .filter((code) => /^[A-Z_]{1,50}$/.test(code))

const retryAtOf = (retryAfter: unknown, now: Date): Date | undefined => {
  const waitMs = /^\d+$/.test(String(retryAfter)) ? Number(retryAfter) * 1000 : Date.parse(String(retryAfter)) - now.getTime()
  return Number.isNaN(waitMs) ? undefined : new Date(now.getTime() + Math.min(waitMs, MAX_WAIT_MS))
}

/** What an answer other than a success means. A failing server's codes are not believed: they must not end a consent. */
export const refusalOf = ({ status, json, headers }: Reply, now: Date): BankError => {
  const codes = codesIn(json)
  const byCode = PROBLEM_BY_CODE.find(([pattern]) => codes.some((code) => pattern.test(code)))?.[1]
  const problem = status >= 500 ? 'unreachable' : byCode ?? PROBLEM_BY_STATUS[status] ?? 'operator_fault'
  return new BankError(problem, ['The bank answered', status, ...codes].join(' '), { status, codes, retryAt: retryAtOf(headers['retry-after'], now) })
}
