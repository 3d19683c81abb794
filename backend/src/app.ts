import compression from 'compression'
import cors from 'cors'
import express, { type Express } from 'express'
import helmet from 'helmet'
import type { Context } from './Context'
import { answerErrors } from './middlewares/answerErrors'
import { webApp } from './middlewares/webApp'
import { apiRouter } from './routes'
import { bankReturnRouter } from './routes/connectionRoutes'
import { notFound } from './utils/ApiError'

export const createApp = (context: Context): Express => {
  const { publicUrl, trustProxy, webDir, webOrigins } = context.settings
  const app = express().set('trust proxy', trustProxy).set('etag', false)

  app.use(helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null } },
    // Sign-in with Google on the web talks to its pop-up.
    crossOriginOpenerPolicy: false,
  }))
  app.use(cors({ origin: webOrigins, exposedHeaders: ['Content-Disposition'], maxAge: 600 }))
  app.use(compression())
  if (webDir) {
    app.use(webApp(webDir))
  }
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store')
    next()
  })
  // Any body but an upload is read as JSON, so that one sent under another type is not silently taken for empty.
  app.use(express.json({ limit: '100kb', type: (request) => !request.headers['content-type']?.startsWith('multipart/') }))
  app.use(bankReturnRouter(context))
  app.use(apiRouter(context))
  app.use(() => {
    throw notFound()
  })
  app.use(answerErrors(context.logger))
  return app
}
