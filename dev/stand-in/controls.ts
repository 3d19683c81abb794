import { setTimeout as sleep } from 'node:timers/promises'
import { serverFault } from '@mietfluss/backend/lang/errors'
import { answerErrors } from '@mietfluss/backend/middlewares/answerErrors'
import { validate } from '@mietfluss/backend/middlewares/validate'
import { ApiError } from '@mietfluss/backend/utils/ApiError'
import { IdParams } from '@mietfluss/types'
import express, { type Request, type RequestHandler, Router } from 'express'
import { z } from 'zod'
import type { Stack } from '../stack'
import { runDailyJob } from './runDailyJob'
import type { SettableClock } from './settableClock'

const SLOW_MS = 3000

const ClockSetting = z.object({ now: z.iso.datetime({ offset: true }).nullable() })
const Entries = z.array(z.unknown()).nullish()
const BankData = z.object({ name: z.string().default('Musterbank'), accounts: z.array(z.looseObject({ booked: Entries, pending: Entries })) })
const Fault = z.object({ target: z.enum(['api', 'bank']), mode: z.enum(['none', 'slow', 'unreachable', 'refusing']) })

const answering = (act: (request: Request<Record<string, string>>) => unknown): RequestHandler<Record<string, string>> => async (request, response) => {
  response.json(await act(request) ?? { ok: true })
}

/** The /dev routes, and the fault switch that stands in front of the API. */
export const controls = (stack: Stack, clock: SettableClock): Router => {
  let apiFault: z.infer<typeof Fault>['mode'] = 'none'

  const routes = Router()
    .use(express.json({ limit: '60mb', type: () => true }))
    .post('/clock', answering(({ body }) => {
      const { now } = validate(ClockSetting, body)
      clock.set(now === null ? null : new Date(now))
    }))
    .post('/faults', answering(({ body }) => {
      const { target, mode } = validate(Fault, body)
      if (target === 'api') {
        apiFault = mode
      } else {
        stack.sandboxBank.setFault(mode)
      }
    }))
    .put('/banks/:id', answering(({ params, body }) => stack.sandboxBank.putBank(validate(IdParams, params).id, validate(BankData, body))))
    .post('/daily-job', answering(async () => {
      await runDailyJob(stack.context)
      await stack.context.background.idle()
    }))
    .get('/mail', answering(({ query }) => ({
      items: stack.mailCatcher.mails.filter(({ to }) => !query.to || to.toLowerCase() === String(query.to).toLowerCase()),
      nextCursor: null,
    })))

  const faultSwitch: RequestHandler = async (request, _response, next) => {
    const fault = /^\/(app(\/|$)|$)/.test(request.path) || request.method === 'OPTIONS' ? 'none' : apiFault
    if (fault === 'unreachable') {
      request.socket.destroy()
      return
    }
    if (fault === 'refusing') {
      throw new ApiError(503, 'server_fault', serverFault)
    }
    if (fault === 'slow') {
      await sleep(SLOW_MS)
    }
    next()
  }

  return Router().use('/dev', routes).use(faultSwitch).use(answerErrors(stack.context.logger))
}
