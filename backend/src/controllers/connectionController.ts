import type { RequestHandler } from 'express'
import type { Context } from '../Context'
import { consentSpent } from '../lang/banks'
import { languageOf } from '../middlewares/language'
import { ownerIpOf } from '../middlewares/ownerIp'
import { finishConsent } from '../services/connections/finishConsent'
import * as removal from '../services/connections/removeConnections'
import { returnFromBank } from '../services/connections/returnFromBank'
import { startConsent, startRenewal } from '../services/connections/startConsent'
import { requestSync } from '../services/connections/sync'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'
import { presentConnection } from './presentConnection'

export const listBanks: Controller<'listBanks'> = async ({ context, query, language }) => {
  const { items, nextCursor } = pageFrom(context.bankProvider.listBanks(query.query), query)
  return {
    items: items.map(({ customerNumber: asked, ...bank }) =>
      ({ ...bank, customerNumber: asked && { hint: asked.hint[language], pattern: asked.pattern } })),
    nextCursor,
  }
}

export const list: Controller<'listConnections'> = async ({ context, owner, query, language }) =>
  pageFrom((await owner.connections.find({}, { sort: { _id: 1 } })).map((row) => presentConnection(row, context, language)), query)

export const start: Controller<'startConsent'> = async ({ owner, body, request }) =>
  ({ consentUrl: await startConsent(owner, body.bankId, body, ownerIpOf(request)) })

export const renew: Controller<'renewConnection'> = async ({ owner, params, body, request }) =>
  ({ consentUrl: await startRenewal(owner, params.id, body, ownerIpOf(request)) })

export const finish: Controller<'finishConsent'> = async ({ context, owner, body, request, language }) =>
  presentConnection(await finishConsent(owner, body.code, ownerIpOf(request)), context, language)

export const sync: Controller<'syncConnection'> = async ({ context, owner, params, request, language }) =>
  presentConnection(await requestSync(owner, params.id, ownerIpOf(request)), context, language)

export const remove: Controller<'removeConnection'> = ({ owner, params, query }) =>
  removal.removeConnection(owner, params.id, query.transactions).then(done)

export const removeSample: Controller<'removeSample'> = ({ owner }) => removal.removeSample(owner).then(done)

/** Where a bank sends the owner's browser. It is a page and no part of the API, so it takes no token. */
export const bankReturn = (context: Context): RequestHandler => async (request, response) => {
  const [state, code, error, outcome] = [request.params.state ?? request.query.state, request.query.code, request.query.error, request.params.outcome]
    .map((value) => (typeof value === 'string' && value ? value : undefined))
  const next = state && await returnFromBank(context, state, { code, error: error ?? outcome }, ownerIpOf(request))
  if (next) {
    response.redirect(next)
  } else {
    response.status(404).type('text').send(consentSpent[languageOf(request)])
  }
}
