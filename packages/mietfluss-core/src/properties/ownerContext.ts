import type { BankAccount, Books, OwnedProperty } from '../books'
import { HINT, isPrivate, type Nature } from '../categorising/clues'
import { type Entry, showsAny } from '../categorising/classifyBookings'
import { countOf, distinct, groupBy, indexBy, memoised, sole } from '../collections'
import { hasRentHint } from '../detection/occupancy'
import { mostAtOnce } from '../detection/periods'
import type { Series } from '../detection/series'
import { isPerson, NAMED, naming, type Party } from '../evidence/parties'
import type { Profile } from '../evidence/readEvidence'
import { sameUnit, type Unit } from '../evidence/units'
import { fold } from '../evidence/words'
import { LETTING_ACCOUNT_NAME } from '../vocabulary/codes'
import { countFlats, type ListedUnit, listedUnitsOf } from './dwellings'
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
  isLetUnit: (unit: Unit | null) => boolean
  /** Concurrent payers of rent minus listed flats. Above zero, some must share a flat. Null if no flat is listed. */
  surplusPayerCount: number | null
  /** The units of all properties. */
  listedUnits: ListedUnit[]
  /** The listed units at an address. For null, those of the only property. */
  listUnitsAt: (place: Place | null) => ListedUnit[]
  /** The counterparties, such as joint accounts, whose name contains this party's full name and more. */
  findJointNames: (party: Party) => Party[]
  calledBy: (profile: Profile) => Called
  unitsOf: (property: OwnedProperty) => ListedUnit[]
}

const PRIVATE_LIFE = new Set<Nature>(['household', 'income', 'consumer_credit', 'own_home'])
const MIN_BOOKINGS = 5

/** Taxes, transfers and bank fees are on both kinds of account, and count for neither. */
const isPrivateLife = (entry: Entry): boolean => PRIVATE_LIFE.has(entry.verdict.nature) && !showsAny(entry, ['municipality', 'diyStore'])

const isUsedForLetting = (account: BankAccount, entries: Entry[]): boolean => {
  const letting = countOf(entries, ({ verdict }) => !isPrivate(verdict.nature) && verdict.weight >= HINT)
  const living = countOf(entries, isPrivateLife)
  const tolerated = LETTING_ACCOUNT_NAME.test(fold(account.name)) ? 0.3 : 0.08
  return letting >= MIN_BOOKINGS && living <= letting * tolerated && entries.some(({ verdict }) => verdict.nature === 'rent')
}

/** Learns what each account is used for, and where the owner lives. */
export const inferOwnerContext = (books: Books, entries: Entry[], series: Series[]): OwnerContext => {
  const byAccount = groupBy(entries, ({ account }) => account)
  const isLetting = memoised((account: BankAccount | null) => account !== null && isUsedForLetting(account, byAccount.get(account) ?? []))
  const leases = series.filter(({ type, totals }) => type === 'lease' && totals.size > 1)
  const homes = findHomes(books, entries, series.filter(({ totals }) => totals.size > 1), isLetting)

  const unitsOf = memoised(listedUnitsOf)
  const live = books.properties.filter(({ deleted }) => !deleted)
  const listedUnits = live.flatMap(unitsOf)
  const tenantsOf = indexBy(leases, ({ place, parking }) => (place && !parking ? place.properties : []))
  const isFull = (property: OwnedProperty): boolean =>
    property.units.length > 0 && mostAtOnce(tenantsOf.get(property) ?? []) >= countFlats(unitsOf(property))
  const letUnits = [...listedUnits, ...leases].filter(({ unit }) => unit)
  const letPlaces = distinct(entries.map(({ place }) => place)).filter((place) => homes.useOf(place)?.endsWith('let'))
  const jointNames = indexBy(distinct(entries.map(({ profile }) => profile.party)), (party) => (isPerson(party) && party.words.length > 2 ? party.words : []))
  const flatCount = countFlats(listedUnits)
  return {
    ...homes,
    isLetting,
    isPersonal: memoised((account) =>
      account !== null && !isLetting(account) && countOf(byAccount.get(account) ?? [], isPrivateLife) >= MIN_BOOKINGS),
    isFullyLet: live.length > 0 && live.every(isFull),
    locatedLoans: new Map(series.filter(({ type, place }) => type === 'loan' && place).map((loan) => [loan.payer, loan])),
    onlyPlace: live.length > 1 ? null : sole(letPlaces),
    isLetUnit: memoised((unit) => letUnits.some((other) => sameUnit(other.unit, unit))),
    surplusPayerCount: flatCount > 0 ? mostAtOnce(leases.filter((lease) => !lease.parking && hasRentHint([lease]))) - flatCount : null,
    listedUnits,
    listUnitsAt: memoised((place) => (place?.properties ?? (live.length === 1 && letPlaces.length < 2 ? live : [])).flatMap(unitsOf)),
    findJointNames: memoised((party) =>
      (jointNames.get(party.surnames[0] ?? '') ?? []).filter(({ key, words }) => key !== party.key && naming(words, party) === NAMED.inFull)),
    calledBy: nicknameReader(books.properties),
    unitsOf,
  }
}
