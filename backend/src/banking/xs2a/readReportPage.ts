import { distinct } from '@mietfluss/core/collections'
import { decompressBytes } from '../../utils/compression'
import { packList } from '../../utils/packedList'
import type { PackedEntries } from '../BankProvider'
import { readCamtEntries } from '../camt/readCamt'
import { BrokenXmlError } from '../camt/walkXml'
import { type EntriesAccount, type ReadEntries, readJsonEntries } from '../entries/readJsonEntries'
import { listAt, valueAt } from '../entries/tree'
import { balanceIn } from './balance'
import { type Body, type CompressedBody, decodeBody, jsonOf } from './body'
import { hrefIn } from './links'

export interface UnreadPage extends CompressedBody {
  account: EntriesAccount
}

export interface ReportPage extends PackedEntries {
  balanceCents: number | null
  nextHref?: string
}

const packEntries = ({ bookings, unreadable }: ReadEntries): PackedEntries =>
  ({ bookings: packList(bookings), bookingDates: distinct(bookings.map(({ bookingDate }) => bookingDate)), unreadable })

const readCamtPage = (body: Body, account: EntriesAccount): ReportPage | null => {
  try {
    return { ...packEntries(readCamtEntries(decodeBody(body), account)), balanceCents: null }
  } catch (error) {
    if (error instanceof BrokenXmlError) {
      return null
    }
    throw error
  }
}

/** Null if the answer is no report, which must not pass for an empty one: that would show rent as missing. */
export const readReportPage = ({ gzipBytes, contentType, account }: UnreadPage): ReportPage | null => {
  const body = { bytes: decompressBytes(gzipBytes), contentType }
  const json = jsonOf(body)
  if (json === undefined) {
    return readCamtPage(body, account)
  }
  const report = valueAt(json, 'transactions')
  const entries = listAt(report, 'booked')
  const download = entries.length === 0 ? hrefIn(json, 'download') ?? hrefIn(report, 'download') : undefined
  if (Array.isArray(report) || !(report ?? download ?? valueAt(json, 'account'))) {
    return null
  }
  return {
    ...packEntries(readJsonEntries(entries, account)),
    balanceCents: balanceIn(json, account.currency),
    nextHref: hrefIn(report, 'next') ?? hrefIn(json, 'next') ?? download,
  }
}
