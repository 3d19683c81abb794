import { distinct } from '@mietfluss/core/collections'
import { packList } from '../../utils/packedList'
import type { PackedEntries } from '../BankProvider'
import { readCamtEntries } from '../camt/readCamt'
import { BrokenXmlError } from '../camt/walkXml'
import { type EntriesAccount, type ReadEntries, readJsonEntries } from '../entries/readJsonEntries'
import { listAt, valueAt } from '../entries/tree'
import { balanceIn } from './balance'
import { type Body, decodeBody, jsonOf } from './body'
import { hrefIn } from './links'

export interface UnreadPage extends Body {
  account: EntriesAccount
}

export interface ReportPage extends PackedEntries {
  balanceCents: number | null
  nextHref?: string
}

const packEntries = ({ bookings, unreadable }: ReadEntries): PackedEntries =>
  ({ bookings: packList(bookings), bookingDates: distinct(bookings.map(({ bookingDate }) => bookingDate)), unreadable })

const readCamtPage = (page: UnreadPage): ReportPage | null => {
  try {
    return { ...packEntries(readCamtEntries(decodeBody(page), page.account)), balanceCents: null }
  } catch (error) {
    if (error instanceof BrokenXmlError) {
      return null
    }
    throw error
  }
}

/** Null if the answer is no report, which must not pass for an empty one: that would show rent as missing. */
export const readReportPage = (page: UnreadPage): ReportPage | null => {
  const json = jsonOf(page)
  if (json === undefined) {
    return readCamtPage(page)
  }
  const report = valueAt(json, 'transactions')
  const entries = listAt(report, 'booked')
  const download = entries.length === 0 ? hrefIn(json, 'download') ?? hrefIn(report, 'download') : undefined
  if (Array.isArray(report) || !(report ?? download ?? valueAt(json, 'account'))) {
    return null
  }
  return {
    ...packEntries(readJsonEntries(entries, page.account)),
    balanceCents: balanceIn(json, page.account.currency),
    nextHref: hrefIn(report, 'next') ?? hrefIn(json, 'next') ?? download,
  }
}
