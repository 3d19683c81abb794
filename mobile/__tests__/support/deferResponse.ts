import { settle } from './renderApp'

/** Returns a fake API `handler` that keeps its request pending until `send` responds with `body`. */
export const deferResponse = (body: object) => {
  let resolveResponse: (body: object) => void
  const response = new Promise((resolve) => {
    resolveResponse = resolve
  })
  const send = async () => {
    resolveResponse(body)
    await settle()
  }
  return { handler: () => response, send }
}
