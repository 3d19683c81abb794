import type { Page, Request } from '@playwright/test'

/** Returns an array that receives each later request of `page` with this `method` and `pathname`. */
export const recordRequests = (page: Page, method: string, pathname: string) => {
  const requests: Request[] = []
  page.on('request', (request) => {
    if (request.method() === method && new URL(request.url()).pathname === pathname) {
      requests.push(request)
    }
  })
  return requests
}

/** Lets the backend process the next request with this `method` and `pathname`, then fails that request in the browser. */
export const dropNextResponse = async (page: Page, method: string, pathname: string) => {
  let isDropped = false
  await page.route((url) => url.pathname === pathname, async (route) => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback()
    }
    isDropped = true
    await route.fetch()
    return route.abort('connectionreset')
  })
}

/** Waits until all requests have completed and rendering their responses has triggered no further request. */
export const waitForPendingRequests = async (page: Page) => {
  const requests = await page.requests()
  await Promise.all(requests.map(async (request) => (await request.response())?.body().catch(() => null)))
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(null))))
  if ((await page.requests()).at(-1) !== requests.at(-1)) {
    await waitForPendingRequests(page)
  }
}
