import { endpoints } from '@mietfluss/types'
import { Router } from 'express'
import type { Context } from '../Context'
import { accountRoutes } from './accountRoutes'
import { alertRoutes } from './alertRoutes'
import { authRoutes } from './authRoutes'
import { connectionRoutes } from './connectionRoutes'
import { contractRoutes } from './contractRoutes'
import { detectionRoutes } from './detectionRoutes'
import { propertyRoutes } from './propertyRoutes'
import { rentRoutes } from './rentRoutes'
import { reportRoutes } from './reportRoutes'
import type { Route } from './route'
import { serverRoutes } from './serverRoutes'
import { statementRoutes } from './statementRoutes'
import { transactionRoutes } from './transactionRoutes'
import { userRoutes } from './userRoutes'

export const routes: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...connectionRoutes,
  ...contractRoutes,
  ...detectionRoutes,
  ...propertyRoutes,
  ...rentRoutes,
  ...reportRoutes,
  ...serverRoutes,
  ...statementRoutes,
  ...transactionRoutes,
  ...userRoutes,
]

export const apiRouter = (context: Context): Router => {
  const router = Router()
  for (const { name, handler } of routes) {
    const { method, path } = endpoints[name]
    router[method](path, handler(context))
  }
  return router
}
