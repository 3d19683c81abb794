import { hash } from 'node:crypto'
import { distinct } from '@mietfluss/core/collections'
import { digestOf } from '../../utils/digest'
import { type PackedList, packList, unpackList } from '../../utils/packedList'
import type { PackedEntries } from '../BankProvider'
import { readCamtEntries } from '../camt/readCamt'
import { BrokenXmlError } from '../camt/walkXml'
import { type EntriesAccount, type ReadEntries, readJsonEntries } from '../entries/readJsonEntries'
import { listAt, valueAt } from '../entries/tree'
import type { ReadBooking } from '../ReadBooking'
import { balanceIn } from './balance'
import { type CompressedBody, decodeBody, parseJsonBody } from './body'
import { hrefIn } from './links'

export interface UnreadPage extends CompressedBody {
  account: EntriesAccount
  /** The `bookings` of the previous page. */
  previousBookings: PackedList<ReadBooking>
}

interface PageMetadata {
  balanceCents: number | null
  nextHref?: string
}

export interface ReportPage extends PackedEntries, PageMetadata {
  /** `bookings` without those that overlap with the previous page. */
  newBookings: PackedList<ReadBooking>
  /** Equal for pages with equal `bookings`. */
  digest: string
}

type ParsedPage = ReadEntries & PageMetadata

const parseCamtPage = (body: CompressedBody, account: EntriesAccount): ParsedPage | null => {
  try {
    return { ...readCamtEntries(decodeBody(body), account), balanceCents: null }
  } catch (error) {
    if (error instanceof BrokenXmlError) {
      return null
    }
    throw error
  }
}

const parseJsonPage = (json: unknown, account: EntriesAccount): ParsedPage | null => {
  const report = valueAt(json, 'transactions')
  const entries = listAt(report, 'booked')
  const download = entries.length === 0 ? hrefIn(json, 'download') ?? hrefIn(report, 'download') : undefined
  if (Array.isArray(report) || !(report ?? download ?? valueAt(json, 'account'))) {
    return null
  }
  return {
    ...readJsonEntries(entries, account),
    balanceCents: balanceIn(json, account.currency),
    nextHref: hrefIn(report, 'next') ?? hrefIn(json, 'next') ?? download,
  }
}

/** Pages overlap where a bank pages by date, or books something meanwhile. Without an id, an equal booking may be a second payment, and stays. */
const removeOverlap = (bookings: ReadBooking[], previousBookings: ReadBooking[]): ReadBooking[] => {
  const previousKeys = new Set(previousBookings.filter(({ bankId }) => bankId).map((booking) => JSON.stringify(booking)))
  return previousKeys.size === 0 ? bookings : bookings.filter((booking) => !previousKeys.has(JSON.stringify(booking)))
}

/** Null if the answer is no report, which must not pass for an empty one: that would show rent as missing. */
export const readReportPage = ({ account, previousBookings, ...body }: UnreadPage): ReportPage | null => {
  const json = parseJsonBody(body)
  const page = json === undefined ? parseCamtPage(body, account) : parseJsonPage(json, account)
  if (!page) {
    return null
  }
  const bookings = packList(page.bookings)
  const newBookings = removeOverlap(page.bookings, unpackList(previousBookings))
  return {
    ...page,
    bookings,
    newBookings: newBookings.length === page.bookings.length ? bookings : packList(newBookings),
    bookingDates: distinct(page.bookings.map(({ bookingDate }) => bookingDate)),
    digest: digestOf(bookings.map(({ content }) => hash('sha1', content))),
  }
}
