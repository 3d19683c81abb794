import { type InputRule, ruleMessage } from '@mietfluss/types'
import * as texts from '../lang/errors'
import { inEachLanguage, type Wording } from '../lang/Wording'

/** A refusal that the caller is told of, in their language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly fields?: Record<string, Wording>,
    /** The id of the stored resource that the request conflicts with. */
    readonly resourceId?: string,
  ) {
    super(code)
  }
}

export const notFound = (): ApiError => new ApiError(404, 'not_found', texts.notFound)

export const unauthorised = (): ApiError => new ApiError(401, 'unauthorised', texts.signInAgain)

export const createAccountDeletedError = (): ApiError => new ApiError(401, 'account_deleted', texts.accountDeleted)

export const isAccountDeleted = (error: unknown): boolean => error instanceof ApiError && error.code === 'account_deleted'

export const invalidFields = (fields: Record<string, Wording>): ApiError => new ApiError(400, 'invalid_input', texts.checkInput, fields)

/** A 400 that names, for each field, the rule that it breaks. */
export const invalid = (rules: Record<string, InputRule>): ApiError =>
  invalidFields(Object.fromEntries(Object.entries(rules).map(([field, rule]) => [field, inEachLanguage((language) => ruleMessage(rule, language))])))
