import { Agent } from 'node:https'
import { APP_REDIRECT_URL } from '@mietfluss/types'
import axios from 'axios'

interface BrowseOptions {
  destination?: string
  decision?: string
  ca?: string
}

/** Follows redirects as a browser does, until one leads to `destination`. On a consent page it presses `decision`. */
export const followRedirects = async (start: string, { destination = APP_REDIRECT_URL, decision = 'approve', ca }: BrowseOptions = {}): Promise<URL> => {
  const browser = axios.create({ maxRedirects: 0, validateStatus: null, proxy: false, httpsAgent: new Agent({ ca }) })
  let url = new URL(start)
  while (!url.href.startsWith(destination)) {
    const page = await browser.get(url.href)
    const { status, headers } = page.status === 200 ? await browser.post(url.href, new URLSearchParams({ decision })) : page
    if (!headers.location) {
      throw new Error(`The browser stopped with ${status}`)
    }
    url = new URL(headers.location, url)
  }
  return url
}
