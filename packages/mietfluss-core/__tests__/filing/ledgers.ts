import { readdirSync, readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import type { ContractType, RentStatus, Term } from '@mietfluss/types'
import { readJsonEntries } from '../../../../backend/src/banking/entries/readJsonEntries'
import { addDays, type Booking, type Books } from '../../src'

export interface Label {
  kind: string
  contract: string | null
  property: string | null
  interestCents?: number
  principalCents?: number
}

export interface TrueContract {
  key: string
  type: ContractType
  property: string | null
  counterparty: string | null
  counterpartyIban: string | null
  startDate: string
  endDate: string | null
  dueDay: number
  graceDays?: number
  intervalMonths?: number
  terms: Term[]
}

/** An invented landlord's bank history, with model-labelled answers. */
export interface Ledger {
  id: string
  today: string
  accounts: { iban: string, name: string, currency: string, ownerName: string, booked: unknown[] }[]
  truth: {
    properties: { key: string, name: string, street: string, postcode: string, city: string, units: string[] }[]
    contracts: TrueContract[]
    /** By transaction id. A booking that is not listed is private. */
    bookings: Record<string, Label>
    rent: { contract: string, month: string, status: RentStatus, paidCents: number }[]
  }
}

/** What the owner has entered, and how far back the bank's data goes. */
export interface Setting {
  properties?: number
  withoutUnits?: boolean
  /** Properties have neither an address nor a name that reveals one. */
  withoutAddresses?: boolean
  days?: number
}

export const readLedgers = (directory: string): Ledger[] =>
  readdirSync(directory).filter((name) => /\.json(\.gz)?$/.test(name)).map((name) => {
    const bytes = readFileSync(`${directory}/${name}`)
    return JSON.parse(String(name.endsWith('.gz') ? gunzipSync(bytes) : bytes)) as Ledger
  })

/** The books after the first sync. Bookings have the ledger's ids, and properties its keys. */
export const buildBooks = ({ today, accounts, truth }: Ledger, { properties, withoutUnits, withoutAddresses, days }: Setting = {}): Books => {
  const firstDay = days ? addDays(today, -days) : '2000-01-01'
  const bookings = accounts.flatMap((account) =>
    readJsonEntries(account.booked, account).bookings.map(({ bankId, ...facts }): Booking => ({ ...facts, id: bankId ?? '', accountId: account.iban })))
    .filter(({ bookingDate }) => bookingDate >= firstDay)
  const getCoverageStart = (iban: string): string =>
    bookings.reduce((start, { accountId, bookingDate }) => (accountId === iban && bookingDate < start ? bookingDate : start), addDays(today, -89))
  return {
    today,
    ownerName: null,
    homes: [],
    accounts: accounts.map(({ iban, name, ownerName, currency }) =>
      ({ id: iban, iban, name, ownerName, currency, propertyId: null, coverage: [{ from: getCoverageStart(iban), to: today }] })),
    properties: truth.properties.slice(0, properties).map(({ key, units, ...property }) => ({
      ...withoutAddresses ? { name: `Objekt ${key}`, street: null, postcode: null, city: null } : property,
      id: key,
      units: withoutUnits ? [] : units,
      deleted: false,
    })),
    bookings,
    contracts: [],
    rules: [],
    dismissals: [],
    suggestionChoices: [],
    rentChoices: [],
  }
}
