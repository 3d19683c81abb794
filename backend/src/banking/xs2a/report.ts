import { distinct } from '@mietfluss/core/collections'
import { countItems } from '../../utils/packedList'
import { asBankError, BankError, type BankReport, type ListedAccount } from '../BankProvider'
import { accountPath } from './accounts'
import { read } from './call'
import { apiUrl } from './links'
import type { ReportPage } from './readReportPage'
import type { Session } from './Session'

const MAX_PAGES = 5000
const MAX_BOOKINGS = 200_000
const EMPTY_PAGE: ReportPage = { bookings: [], newBookings: [], bookingDates: [], digest: '', unreadable: 0, balanceCents: null }

const fetchPage = async (session: Session, account: ListedAccount, url: string, previousPage = EMPTY_PAGE): Promise<ReportPage> => {
  const accept = session.profile.reports === 'camt' ? 'application/xml' : 'application/json'
  const reply = await read(session, url, { headers: { Accept: accept }, report: true })
  const page = reply.status === 204 ? EMPTY_PAGE : await session.client.readPage({ ...reply.content, account, previousBookings: previousPage.bookings })
  if (!page) {
    throw new BankError('unreadable', 'The bank\'s answer is no report')
  }
  return page
}

/** Reads all pages of an account's report. A link or a page that comes a second time ends it. */
export const readReport = async (session: Session, account: ListedAccount, since: string): Promise<BankReport> => {
  let url = apiUrl(session.profile, `${accountPath(account)}/transactions?bookingStatus=booked&dateFrom=${since}`)
  let page = await fetchPage(session, account, url)
  const parts = [page.bookings]
  const report = { since, bookingDates: page.bookingDates, unreadable: page.unreadable, balanceCents: page.balanceCents }
  const seen = new Set<string>()
  try {
    while (page.nextHref) {
      seen.add(url).add(page.digest)
      url = apiUrl(session.profile, page.nextHref, url)
      if (parts.length >= MAX_PAGES || countItems(parts.flat()) >= MAX_BOOKINGS) {
        throw new BankError('unreadable', 'The bank\'s report does not end')
      }
      const next = seen.has(url) ? null : await fetchPage(session, account, url, page)
      if (!next || (next.bookings.length > 0 && seen.has(next.digest))) {
        break
      }
      parts.push(next.newBookings)
      report.bookingDates = distinct([...report.bookingDates, ...next.bookingDates])
      report.unreadable += next.unreadable
      page = next
    }
  } catch (error) {
    return { ...report, bookings: parts.flat(), failure: asBankError(error) }
  }
  return { ...report, bookings: parts.flat(), failure: null }
}
