import type { BankAccount, Books, OwnedProperty } from '../books'
import { HINT, type Nature } from '../categorising/clues'
import { type Entry, type Evidence, mayBeLetting, showsAny } from '../entry'
import { countOf, distinct, groupBy, indexBy, memoised, sole } from '../collections'
import { hasRentHint } from '../detection/occupancy'
import { mostAtOnce } from '../detection/periods'
import type { Series } from '../detection/series'
import { NAMED, scoreNameMatch, type Party } from '../evidence/parties'
import type { Profile } from '../evidence/profiles'
import { sameUnit, serialiseUnit, type Unit } from '../evidence/units'
import { fold } from '../evidence/words'
import { LETTING_ACCOUNT_NAME } from '../vocabulary/codes'
import { countFlats, type ListedUnit, listedUnitsOf, unitsMatching } from './dwellings'
import { findHomes, type Homes } from './homes'
import { type Called, nicknameReader } from './nicknames'
import type { Place } from './places'

/** What the books as a whole tell about the owner. */
export interface OwnerContext extends Homes {
  /** Whether an account is used almost only for letting. */
  isLetting: (account: BankAccount | null) => boolean
  /** Whether the owner's private life runs through it. An account with few bookings may be neither. */
  isPersonal: (account: BankAccount | null) => boolean
  /** Each flat that the owner has listed has a tenant who names its address. */
  isFullyLet: boolean
  /** By payer, a loan whose bookings name an address. That lender's loans without one are less likely mortgages. */
  locatedLoans: Map<string, Series>
  /** The address of all that is let, if there is just one. */
  onlyPlace: Place | null
  /** Whether the owner has listed this unit, or a tenant names it. */
  isLetUnit: (unit: Unit) => boolean
  /** Concurrent payers of rent minus listed flats. Above zero, some must share a flat. Null if no flat is listed. */
  surplusPayerCount: number | null
  /** Whether any property lists a flat that matches this unit. */
  isListedFlat: (unit: Unit) => boolean
  /** The listed units at an address. For null, those of the only property. */
  listUnitsAt: (place: Place | null) => ListedUnit[]
  /** The counterparties, such as joint accounts, whose name contains this party's full name and more. */
  findJointNames: (party: Party) => Party[]
  calledBy: (profile: Profile) => Called
  unitsOf: (property: OwnedProperty) => ListedUnit[]
}

const PRIVATE_LIFE = new Set<Nature>(['household', 'income', 'consumer_credit', 'own_home'])
const MIN_BOOKINGS = 5
/** Private bookings per letting booking on a letting account. */
const MAX_PRIVATE_RATIO = 0.08
/** The limit instead if the account is named as a letting account, or its private bookings are debits of a few payees. */
const MAX_EXPLAINED_PRIVATE_RATIO = 0.3
const MAX_PRIVATE_PAYEE_COUNT = 2

/** Taxes, transfers and bank fees are on both kinds of account, and count for neither. */
const isPrivateLife = (entry: Entry): boolean => PRIVATE_LIFE.has(entry.verdict.nature) && !showsAny(entry, ['municipality', 'diyStore'])

/** A tax adviser's or a phone company's monthly debit adds many bookings, but does not make an account personal. */
const areBillsOfFewPayees = (privateEntries: Entry[]): boolean =>
  privateEntries.every(({ verdict, profile }) => verdict.nature === 'household' && !profile.isCardPayment)
  && distinct(privateEntries.map(({ payer }) => payer)).length <= MAX_PRIVATE_PAYEE_COUNT

const isPrivateUseMinor = (account: BankAccount, privateEntries: Entry[], lettingCount: number): boolean => {
  const ratio = privateEntries.length / lettingCount
  return ratio <= MAX_PRIVATE_RATIO
    || (ratio <= MAX_EXPLAINED_PRIVATE_RATIO && (LETTING_ACCOUNT_NAME.test(fold(account.name)) || areBillsOfFewPayees(privateEntries)))
}

const inferAccountUse = (account: BankAccount, entries: Entry[]): 'letting' | 'personal' | null => {
  const lettingCount = countOf(entries.filter(mayBeLetting), ({ verdict }) => verdict.weight >= HINT)
  const privateEntries = entries.filter(isPrivateLife)
  if (lettingCount >= MIN_BOOKINGS && isPrivateUseMinor(account, privateEntries, lettingCount) && entries.some(({ verdict }) => verdict.nature === 'rent')) {
    return 'letting'
  }
  return privateEntries.length >= MIN_BOOKINGS ? 'personal' : null
}

/** Learns what each account is used for, and where the owner lives. */
export const inferOwnerContext = (books: Books, evidence: Evidence, series: Series[]): OwnerContext => {
  const accountUses = new Map([...groupBy(evidence.entries, ({ account }) => account)].map(([account, entries]) => [account, inferAccountUse(account, entries)]))
  const isLetting = (account: BankAccount | null): boolean => account !== null && accountUses.get(account) === 'letting'
  const unitsOf = memoised(listedUnitsOf)
  const leases = series.filter(({ type, totals }) => type === 'lease' && totals.size > 1)
  const homes = findHomes(books, evidence, series.filter(({ totals }) => totals.size > 1), { isLetting, unitsOf })
  const { letPlaces } = homes

  const live = books.properties.filter(({ deleted }) => !deleted)
  const listedUnits = live.flatMap(unitsOf)
  const tenantsOf = indexBy(leases, ({ place, parking }) => (place && !parking ? place.properties : []))
  const isFull = (property: OwnedProperty): boolean =>
    property.units.length > 0 && mostAtOnce(tenantsOf.get(property) ?? []) >= countFlats(unitsOf(property))
  const letUnits = [...listedUnits, ...leases].filter(({ unit }) => unit)
  const jointNames = indexBy(distinct(evidence.profiles.map(({ party }) => party)), (party) => (party.isPerson && party.words.length > 2 ? party.words : []))
  const flatCount = countFlats(listedUnits)
  return {
    isLetting,
    isPersonal: (account) => account !== null && accountUses.get(account) === 'personal',
    isFullyLet: live.length > 0 && live.every(isFull),
    locatedLoans: new Map(series.filter(({ type, place }) => type === 'loan' && place).map((loan) => [loan.payer, loan])),
    onlyPlace: live.length > 1 ? null : sole(letPlaces),
    isLetUnit: memoised((unit) => letUnits.some((other) => sameUnit(other.unit, unit)), serialiseUnit),
    surplusPayerCount: flatCount > 0 ? mostAtOnce(leases.filter((lease) => !lease.parking && hasRentHint([lease]))) - flatCount : null,
    isListedFlat: memoised((unit) => unitsMatching(listedUnits, unit, false).length > 0, serialiseUnit),
    listUnitsAt: memoised((place) => (place?.properties ?? (live.length === 1 && letPlaces.length < 2 ? live : [])).flatMap(unitsOf)),
    findJointNames: memoised((party) =>
      (jointNames.get(party.surnames[0] ?? '') ?? []).filter(({ key, words }) => key !== party.key && scoreNameMatch(words, party) === NAMED.inFull)),
    calledBy: nicknameReader(books.properties),
    unitsOf,
    ...homes,
  }
}
