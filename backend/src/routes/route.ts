import { type Endpoint, type EndpointName, endpoints, type Endpoints } from '@mietfluss/types'
import type { Request, RequestHandler, Response } from 'express'
import type { Context } from '../Context'
import type { Call, Controller, Download } from '../controllers/Controller'
import { ownerOf } from '../database/Owner'
import { authenticate } from '../middlewares/authenticate'
import { languageOf } from '../middlewares/language'
import { readIdempotency } from '../middlewares/readIdempotency'
import { sendDownload } from '../middlewares/sendDownload'
import { validate } from '../middlewares/validate'
import { notFound } from '../utils/ApiError'
import { createKeyedLimit } from '../utils/keyedLimit'

/** Runs after the token is checked and before the input is validated: a rate limit, say, or reading an upload. */
export type Guard = (call: { context: Context, request: Request, response: Response }) => Promise<void>

export interface Route {
  name: EndpointName
  handler: (context: Context) => RequestHandler
}

type SignedIn = Awaited<ReturnType<typeof authenticate>>

const MEMORY_INTENSIVE_ROUTES = new Set<EndpointName>(['importStatement', 'exportData', 'getReport', 'getReportCsv', 'getReportPdf'])
/** Per owner and process. Further requests to those routes wait. */
export const MAX_MEMORY_INTENSIVE_REQUESTS = 3

const queueByOwner = createKeyedLimit(MAX_MEMORY_INTENSIVE_REQUESTS)

export const route = <Name extends EndpointName>(name: Name, controller: Controller<Name>, ...guards: Guard[]): Route => {
  const endpoint: Endpoint = endpoints[name]
  const handleRequest = async (context: Context, request: Request, response: Response, signedIn?: SignedIn): Promise<void> => {
    for (const guard of guards) {
      await guard({ context, request, response })
    }
    const params = endpoint.params?.safeParse(request.params)
    if (params?.error) {
      throw notFound()
    }
    const query = endpoint.query && validate(endpoint.query, withoutBlanks(request.query))
    const body = endpoint.body && validate(endpoint.body, request.body ?? {})
    const answer = await controller({
      context,
      request,
      language: languageOf(request),
      params: params?.data,
      query,
      body,
      idempotency: endpoint.acceptsIdempotencyKey && readIdempotency(request, { name, params: params?.data, body, fileHash: request.file?.filename }),
      ...signedIn && { owner: ownerOf(context, signedIn.userId), sessionId: signedIn.sessionId },
    } as Call<Endpoints[Name]>)

    if (endpoint.download) {
      await sendDownload(response, answer as Download, endpoint.download)
    } else if (ArrayBuffer.isView(answer)) {
      response.type('json').send(answer)
    } else {
      response.json(answer)
    }
  }
  const handler = (context: Context): RequestHandler => async (request, response) => {
    const signedIn = endpoint.open ? undefined : await authenticate(context, request)
    if (signedIn && MEMORY_INTENSIVE_ROUTES.has(name)) {
      // A client may have given up while its request was queued.
      await queueByOwner(signedIn.userId, async () => response.closed || handleRequest(context, request, response, signedIn))
    } else {
      await handleRequest(context, request, response, signedIn)
    }
  }
  return { name, handler }
}

/** `?month=&search=` asks for no filter. */
const withoutBlanks = (query: object): object => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))
