import { Router } from 'express'
import type { Context } from '../Context'
import * as connections from '../controllers/connectionController'
import { CONSENT_RETURN_PATH } from '../services/connections/startConsent'
import { route } from './route'

export const connectionRoutes = [
  route('listBanks', connections.listBanks),
  route('listConnections', connections.list),
  route('startConsent', connections.start),
  route('finishConsent', connections.finish),
  route('renewConnection', connections.renew),
  route('syncConnection', connections.sync),
  route('removeConnection', connections.remove),
  route('removeSample', connections.removeSample),
]

export const bankReturnRouter = (context: Context): Router =>
  Router().get(`${CONSENT_RETURN_PATH}{/:state{/:outcome}}`, connections.bankReturn(context))
