import { digestOf } from '../../utils/digest'
import { asBankError, BankError, type BankReport, type ListedAccount } from '../BankProvider'
import type { ReadBooking } from '../ReadBooking'
import { accountPath } from './accounts'
import { read } from './call'
import { apiUrl } from './links'
import type { ReportPage } from './readReportPage'
import type { Session } from './Session'

const MAX_PAGES = 5000
const MAX_BOOKINGS = 200_000
const EMPTY_PAGE: ReportPage = { bookings: [], unreadable: 0, balanceCents: null }

const fetchPage = async (session: Session, account: ListedAccount, url: string): Promise<ReportPage> => {
  const accept = session.profile.reports === 'camt' ? 'application/xml' : 'application/json'
  const reply = await read(session, url, { headers: { Accept: accept }, report: true })
  const page = reply.status === 204 ? EMPTY_PAGE : await session.client.readPage({ ...reply.content, account })
  if (!page) {
    throw new BankError('unreadable', 'The bank\'s answer is no report')
  }
  return page
}

/** Pages overlap where a bank pages by date, or books something meanwhile. Without an id, an equal booking may be a twin, and stays. */
const withoutOverlap = (bookings: ReadBooking[], pageBefore: ReadBooking[]): ReadBooking[] => {
  const seen = new Set(pageBefore.filter(({ bankId }) => bankId).map((booking) => JSON.stringify(booking)))
  return seen.size === 0 ? bookings : bookings.filter((booking) => !seen.has(JSON.stringify(booking)))
}

/** Reads all pages of an account's report. A link or a page that comes a second time ends it. */
export const readReport = async (session: Session, account: ListedAccount, since: string): Promise<BankReport> => {
  let url = apiUrl(session.profile, `${accountPath(account)}/transactions?bookingStatus=booked&dateFrom=${since}`)
  let page = await fetchPage(session, account, url)
  const parts = [page.bookings]
  const report = { since, unreadable: page.unreadable, balanceCents: page.balanceCents }
  const seen = new Set<string>()
  try {
    while (page.nextHref) {
      seen.add(url).add(digestOf(page.bookings))
      url = apiUrl(session.profile, page.nextHref, url)
      if (parts.length >= MAX_PAGES || parts.reduce((count, part) => count + part.length, 0) >= MAX_BOOKINGS) {
        throw new BankError('unreadable', 'The bank\'s report does not end')
      }
      const next = seen.has(url) ? null : await fetchPage(session, account, url)
      if (!next || (next.bookings.length > 0 && seen.has(digestOf(next.bookings)))) {
        break
      }
      parts.push(withoutOverlap(next.bookings, page.bookings))
      report.unreadable += next.unreadable
      page = next
    }
  } catch (error) {
    return { ...report, bookings: parts.flat(), failure: asBankError(error) }
  }
  return { ...report, bookings: parts.flat(), failure: null }
}
