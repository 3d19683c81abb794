import { BankError } from '../BankProvider'
import type { Xs2aProfile } from '../directory/Profile'
import { textAt } from '../entries/tree'

/** A link is `{ href }` since version 1.1 of the standard, and was a plain string before. */
export const hrefIn = (body: unknown, name: string): string | undefined =>
  (textAt(body, '_links', name, 'href') ?? textAt(body, '_links', name))?.trim()

/** A relative link may or may not include the base path. */
const resolve = (baseUrl: string, href: string, foundAt = `${baseUrl}/`): URL => {
  const basePath = new URL(baseUrl).pathname.replace(/\/$/, '')
  const path = href.replace(/^(?=v1\/)/, '/')
  const target = /^\/(?!\/)/.test(path) && !path.startsWith(`${basePath}/`) ? basePath + path : path
  if (!URL.canParse(target, foundAt)) {
    throw new BankError('unreadable', 'The bank sent a link that is no address')
  }
  return new URL(target, foundAt)
}

const within = (url: URL, allowed: string[]): string => {
  if (!allowed.some((address) => new URL(address).origin === url.origin)) {
    throw new BankError('unreadable', `The bank linked to another origin: ${url.origin}`)
  }
  return url.href
}

/** Calls carry the consent and its token, so they never leave the bank's origin. */
export const apiUrl = ({ baseUrl }: Xs2aProfile, href: string, foundAt?: string): string => within(resolve(baseUrl, href, foundAt), [baseUrl])

/** An OAuth server may also be at an origin that the profile names. */
export const oauthUrl = ({ baseUrl, tokenUrl, preStep, oauthOrigins = [] }: Xs2aProfile, href: string): string =>
  within(resolve(baseUrl, href), [baseUrl, tokenUrl ?? baseUrl, preStep?.tokenUrl ?? baseUrl, ...oauthOrigins])

/** A page for the owner's browser may be on any host, but is never less secure than the bank's interface. */
export const pageUrl = ({ baseUrl }: Xs2aProfile, href: string, query: Record<string, string> = {}): string => {
  const url = resolve(baseUrl, href)
  if (!['https:', new URL(baseUrl).protocol].includes(url.protocol)) {
    throw new BankError('unreadable', 'The bank\'s consent page is not an https address')
  }
  for (const [name, value] of Object.entries(query)) {
    url.searchParams.set(name, value)
  }
  return url.href
}

/** The form in which to keep a link, so that it still holds after the bank's address has changed. */
export const portable = ({ baseUrl }: Xs2aProfile, url: string): string => (url.startsWith(`${baseUrl}/`) ? url.slice(baseUrl.length) : url)
