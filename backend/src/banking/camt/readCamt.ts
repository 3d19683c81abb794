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

const buildReport = (report: unknown, ntries: ReadNtry[], accountCurrency?: string): CamtReport => {
  const named = textAt(report, 'Acct', 'Ccy') ?? ntries[0]?.currency ?? textAt(listAt(report, 'Bal')[0], 'Amt', 'Ccy')
  const currency = /[A-Z]{3}/.exec(named?.toUpperCase() ?? '')?.[0] ?? 'EUR'
  const results = ntries.map(({ line, read, currency: entryCurrency = currency }) => {
    const hasExpectedCurrency = isInCurrency(entryCurrency, currency) && isInCurrency(entryCurrency, accountCurrency ?? currency)
    return { line, read: hasExpectedCurrency ? read : { field: 'currency' as const, value: entryCurrency } }
  })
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

/**
 * The reports of a camt.052 document or the statements of a camt.053, of version 2 or later; null for other XML.
 * An entry whose currency differs from its report's or from `accountCurrency` is returned as a fault.
 */
export const readCamtReports = (xml: string, accountCurrency?: string): CamtReport[] | null => {
  const reports: CamtReport[] = []
  const ntries: ReadNtry[] = []
  let isCamt = false
  const takeEntry = (ntry: unknown, line: number): void => {
    if (isBooked(ntry)) {
      ntries.push({ line, currency: textAt(ntry, 'Amt', 'Ccy'), read: readCamtEntry(ntry) })
    }
  }
  const takeReport = (report: unknown): void => {
    reports.push(buildReport(report, ntries.splice(0), accountCurrency))
  }
  const takeMessage = (): void => {
    isCamt = true
  }
  walkXml(xml, { Ntry: takeEntry, Rpt: takeReport, Stmt: takeReport, BkToCstmrAcctRpt: takeMessage, BkToCstmrStmt: takeMessage })
  return isCamt ? reports : null
}

const preferMatches = (reports: CamtReport[], isMatch: (report: CamtReport) => boolean): CamtReport[] =>
  (reports.some(isMatch) ? reports.filter(isMatch) : reports)

/** Reads a bank's camt answer for one account. Unreadable entries are counted; an answer that is no whole camt document throws. */
export const readCamtEntries = (xml: string, account: EntriesAccount): ReadEntries => {
  const reports = readCamtReports(xml, account.currency)
  if (!reports) {
    throw new BrokenXmlError(1)
  }
  // The bank was asked about one account, so reports that all name it in another way are still its own.
  const ibanReports = preferMatches(reports, ({ iban }) => iban === account.iban)
  const accountReports = preferMatches(ibanReports, ({ currency }) => isInCurrency(currency, account.currency))
  return {
    bookings: accountReports.flatMap(({ entries, ownerName }) => {
      const owner = { iban: account.iban, ownerName: account.ownerName ?? ownerName }
      return entries.map((entry) => toBooking(entry, owner))
    }),
    unreadable: accountReports.reduce((count, { faults }) => count + faults.length, 0),
  }
}
