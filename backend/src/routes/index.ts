import { endpoints } from '@mietfluss/types'
import { Router } from 'express'
import type { Context } from '../Context'
import { accountRoutes } from './accountRoutes'
import { alertRoutes } from './alertRoutes'
import { contractRoutes } from './contractRoutes'
import { detectionRoutes } from './detectionRoutes'
import { propertyRoutes } from './propertyRoutes'
import { rentRoutes } from './rentRoutes'
import type { Route } from './route'
import { transactionRoutes } from './transactionRoutes'

export const routes: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...contractRoutes,
  ...detectionRoutes,
  ...propertyRoutes,
  ...rentRoutes,
  ...transactionRoutes,
]

export const apiRouter = (context: Context): Router => {
  const router = Router()
  for (const { name, handler } of routes) {
    const { method, path } = endpoints[name]
    router[method](path, handler(context))
  }
  return router
}
