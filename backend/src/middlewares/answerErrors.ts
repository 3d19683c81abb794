import type { ErrorAnswer } from '@mietfluss/types'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'winston'
import { isDatabaseUnavailable } from '../database/errors'
import * as texts from '../lang/errors'
import { ApiError } from '../utils/ApiError'
import { traceOf } from '../utils/logger'
import { languageOf } from './language'

/** Express and its body parser mark a caller's mistakes with a 4xx status. */
const refusalFor = (error: unknown): ApiError | null => {
  if (error instanceof ApiError) {
    return error
  }
  const { status = 500 } = Object(error) as { status?: number }
  if (status === 413) {
    return new ApiError(413, 'too_large', texts.requestTooLarge)
  }
  return status >= 400 && status < 500 ? new ApiError(400, 'unreadable_request', texts.unreadableRequest) : null
}

const toServerError = (error: unknown): ApiError => (isDatabaseUnavailable(error)
  ? new ApiError(503, 'database_unreachable', texts.serverFault)
  : new ApiError(500, 'server_fault', texts.serverFault))

export const answerErrors = (logger: Logger): ErrorRequestHandler => (error: unknown, request, response, _next) => {
  const refusal = refusalFor(error)
  if (!refusal) {
    logger.error('request failed', { method: request.method, route: request.route?.path, ...traceOf(error) })
  }
  if (response.headersSent) {
    response.destroy()
    return
  }
  const language = languageOf(request)
  const { status, code, wording, fields, resourceId } = refusal ?? toServerError(error)
  const messages = fields && Object.fromEntries(Object.entries(fields).map(([field, text]) => [field, text[language]]))
  response.removeHeader('Content-Disposition')
  response.status(status).type('json').json({ error: { code, message: wording[language], fields: messages, resourceId } } satisfies ErrorAnswer)
}
