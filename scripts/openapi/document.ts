import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import * as types from '@mietfluss/types'
import { z } from 'zod'

const json = (schema: z.ZodType) => ({ 'application/json': { schema } })
const File = z.string().meta({ format: 'binary' })

const toRouteConfig = (
  name: string,
  { method, path, summary, open, params, query, body, upload, acceptsIdempotencyKey, answer, download }: types.Endpoint,
): RouteConfig => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  operationId: name,
  summary,
  tags: path.split('/').slice(1, 2),
  security: open ? [] : [{ accessToken: [] }],
  request: {
    params,
    query,
    headers: acceptsIdempotencyKey && types.IdempotencyHeaders,
    body: body && { content: upload ? { 'multipart/form-data': { schema: body.extend({ file: File }) } } : json(body) },
  },
  responses: {
    200: { description: 'Done', content: answer ? json(answer) : { [String(download)]: { schema: File } } },
    default: { description: 'Refused or failed', content: json(types.ErrorAnswer) },
  },
})

/** The OpenAPI description of the route table. Each exported object or enum schema becomes a component of its name. */
export const openApiDocument = (version: string): object => {
  for (const [id, schema] of Object.entries(types)) {
    if (schema instanceof z.ZodObject || schema instanceof z.ZodEnum) {
      z.globalRegistry.add(schema, { id })
    }
  }
  const operations = Object.entries(types.endpoints).map(([name, endpoint]) => ({ type: 'route' as const, route: toRouteConfig(name, endpoint) }))
  return new OpenApiGeneratorV31([
    { type: 'component', componentType: 'securitySchemes', name: 'accessToken', component: { type: 'http', scheme: 'bearer' } },
    ...operations,
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Mietfluss', version, license: { name: 'MIT', identifier: 'MIT' } } })
}
