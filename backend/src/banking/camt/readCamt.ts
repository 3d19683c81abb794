import type { Balance, StatementPart } from '../ReadBooking'
import { readIban, readName } from '../entries/counterparty'
import { readDay } from '../entries/day'
import { type EntriesAccount, isInCurrency, type ReadEntries } from '../entries/readJsonEntries'
import { type Entry, toBooking } from '../entries/toBooking'
import { listAt, textAt } from '../entries/tree'
import { centsOf, dateAt, type EntryFault, figureAt, isBooked, readCamtEntry } from './readCamtEntry'
import { BrokenXmlError, walkXml } from './walkXml'

export interface CamtReport extends StatementPart {
  faults: (EntryFault & { line: number })[]
}

interface ReadNtry {
  line: number
  currency: string | undefined
  read: Entry[] | EntryFault
}

const balancesOf = (report: unknown, currency: string, ...types: string[]): Balance[] =>
  listAt(report, 'Bal').flatMap((balance) => {
    const cents = centsOf(figureAt(balance, 'Amt'), textAt(balance, 'CdtDbtInd'))
    const wanted = types.includes(textAt(balance, 'Tp', 'CdOrPrtry', 'Cd') ?? '') && isInCurrency(textAt(balance, 'Amt', 'Ccy'), currency)
    return wanted && cents !== null ? [{ cents, day: readDay(dateAt(balance, 'Dt')) }] : []
  })

const reportOf = (report: unknown, ntries: ReadNtry[]): CamtReport => {
  const named = textAt(report, 'Acct', 'Ccy') ?? ntries[0]?.currency ?? textAt(listAt(report, 'Bal')[0], 'Amt', 'Ccy')
  const currency = /[A-Z]{3}/.exec(named?.toUpperCase() ?? '')?.[0] ?? 'EUR'
  const results = ntries.map(({ line, read, currency: own }) => ({
    line,
    read: isInCurrency(own, currency) ? read : { field: 'currency' as const, value: own ?? '' },
  }))
  const interim = balancesOf(report, currency, 'ITBD')
  return {
    iban: readIban(textAt(report, 'Acct', 'Id', 'IBAN') ?? textAt(report, 'Acct', 'Id', 'Othr', 'Id')),
    accountNumber: textAt(report, 'Acct', 'Id', 'Othr', 'Id')?.trim(),
    currency,
    name: readName(textAt(report, 'Acct', 'Nm')),
    ownerName: readName(textAt(report, 'Acct', 'Ownr', 'Nm')),
    bankName: readName(textAt(report, 'Acct', 'Svcr', 'FinInstnId', 'Nm')),
    closing: balancesOf(report, currency, 'CLBD').at(-1) ?? interim.pop(),
    opening: balancesOf(report, currency, 'OPBD', 'PRCD')[0] ?? interim[0],
    from: readDay(textAt(report, 'FrToDt', 'FrDtTm')?.slice(0, 10)),
    to: readDay(textAt(report, 'FrToDt', 'ToDtTm')?.slice(0, 10)),
    entries: results.flatMap(({ read }) => (Array.isArray(read) ? read : [])),
    faults: results.flatMap(({ line, read }) => (Array.isArray(read) ? [] : [{ ...read, line }])),
  }
}

/** The reports of a camt.052 document or the statements of a camt.053, of version 2 or later; null for other XML. */
export const readCamtReports = (xml: string): CamtReport[] | null => {
  const reports: CamtReport[] = []
  const ntries: ReadNtry[] = []
  let isCamt = false
  const takeEntry = (ntry: unknown, line: number): void => {
    if (isBooked(ntry)) {
      ntries.push({ line, currency: textAt(ntry, 'Amt', 'Ccy'), read: readCamtEntry(ntry) })
    }
  }
  const takeReport = (report: unknown): void => {
    reports.push(reportOf(report, ntries.splice(0)))
  }
  const takeMessage = (): void => {
    isCamt = true
  }
  walkXml(xml, { Ntry: takeEntry, Rpt: takeReport, Stmt: takeReport, BkToCstmrAcctRpt: takeMessage, BkToCstmrStmt: takeMessage })
  return isCamt ? reports : null
}

/** Reads a bank's camt answer for one account. Unreadable entries are counted; an answer that is no whole camt document throws. */
export const readCamtEntries = (xml: string, account: EntriesAccount): ReadEntries => {
  const reports = readCamtReports(xml)
  if (!reports) {
    throw new BrokenXmlError(1)
  }
  const own = reports.filter(({ iban, currency }) => iban === account.iban && isInCurrency(currency, account.currency))
  // The bank was asked about one account, so reports that all name it in another way are still its own.
  const wanted = own.length > 0 ? own : reports
  return {
    bookings: wanted.flatMap(({ entries, ownerName }) => {
      const owner = { iban: account.iban, ownerName: account.ownerName ?? ownerName }
      return entries.map((entry) => toBooking(entry, owner))
    }),
    unreadable: wanted.reduce((count, { faults }) => count + faults.length, 0),
  }
}
