import type { Category, Part } from '@mietfluss/types'
import type { Booking, Books, SavedContract } from '../books'
import { addMonths, dayNumber, monthOf } from '../calendar'
import { addTo, flatMap, groupBy, memoised, type Some } from '../collections'
import type { Filing } from '../derived'
import { sumOf } from '../money'
import { type Mention, mentionsIn, monthsMeant } from './monthMentions'
import { getEarliestRentDay, rentDueIn, runsIn } from './period'
import { indexRentLinks, type RentLink } from './rentLinks'
import { hasRentShare, sumRentShares } from './rentShares'

/** The part of a booking that belongs to one lease. */
export interface LeaseShare {
  booking: Booking
  /** The index of `booking` in `Books.bookings`. */
  bookingIndex: number
  /** Negative for a return. */
  cents: number
  /** The month to which the owner has linked it. */
  linkedMonth: string | null
}

export interface Payment extends LeaseShare {
  /** The `dayNumber` of its booking date. */
  day: number
  payer: string
  /** The months that its text says it pays. */
  namedMonths: string[]
  /** Its text speaks of a remainder or of arrears. */
  catchesUp: boolean
  /** The same payer's next payment. */
  next: Payment | null
}

interface MentionUse {
  payment: Payment
  mention: Mention
}

const RENT_CATEGORIES: Category[] = ['rent', 'utilities']
const CATCHING_UP = /\b(?:rest|teil|raten?\b|nachz|nachtr|differenz|arrears|remain)|r(?:ü|ue|u)ckst/i
/** A standing order repeats after this many days, even if it skips a month. */
const REPEAT_DAYS = { min: 20, max: 70 }
const MAX_RENT_CHANGE = 0.25
/** One payer's standing orders with the same text, such as for base rent and utilities. */
const MAX_ORDERS = 4

const createPayment = ({ booking, bookingIndex, cents, linkedMonth }: LeaseShare): Payment => ({
  booking,
  bookingIndex,
  day: dayNumber(booking.bookingDate),
  cents,
  linkedMonth,
  payer: booking.counterpartyIban ?? booking.counterparty?.toLowerCase() ?? '',
  namedMonths: [],
  catchesUp: CATCHING_UP.test(booking.remittance),
  next: null,
})

/** Oldest first, and on one day money in before money back. */
const comparePayments = (a: Payment, b: Payment): number => a.day - b.day || b.booking.amountCents - a.booking.amountCents
  || a.booking.remittance.localeCompare(b.booking.remittance) || a.booking.id.localeCompare(b.booking.id)

/** The rent may have been raised in between. */
const isRepetition = (earlier: Payment, later: Payment): boolean =>
  later.day - earlier.day >= REPEAT_DAYS.min && later.day - earlier.day <= REPEAT_DAYS.max
  && Math.abs(later.cents - earlier.cents) <= earlier.cents * MAX_RENT_CHANGE

/** Mentions that a payer repeats month after month: a standing order's stale text, or a Jan who lives in August-Bebel-Straße. */
const findRepeatedUses = (uses: MentionUse[]): Set<MentionUse> => {
  const repeated = new Set<MentionUse>()
  for (const payerUses of groupBy(uses, ({ payment }) => payment.payer).values()) {
    groupBy(payerUses, ({ mention }) => mention.spelling).forEach((alike) => alike.forEach((use, index) => {
      const earlier = alike.slice(Math.max(0, index - MAX_ORDERS), index).findLast(({ payment }) => isRepetition(payment, use.payment))
      if (earlier) {
        repeated.add(earlier).add(use)
      }
    }))
  }
  return repeated
}

const assignNamedMonths = (payments: Payment[]): void => {
  const getMentions = memoised(mentionsIn)
  const uses = flatMap(payments, (payment) => getMentions(payment.booking.remittance).map((mention) => ({ payment, mention })))
  const repeated = findRepeatedUses(uses.filter(({ payment }) => payment.cents > 0 && !payment.catchesUp))
  groupBy(uses, (use) => (repeated.has(use) ? null : use.payment)).forEach((paymentUses, payment) => {
    payment.namedMonths = monthsMeant(paymentUses.map(({ mention }) => mention), payment.booking.bookingDate)
  })
}

const linkNextPayments = (payments: Payment[]): void => {
  const latestByPayer = new Map<string, Payment>()
  for (const payment of payments.filter(({ cents }) => cents > 0)) {
    const previous = latestByPayer.get(payment.payer)
    if (previous) {
      previous.next = payment
    }
    latestByPayer.set(payment.payer, payment)
  }
}

/** A lone payment well before the start is the first rent. A series of them is rent for a time that the lease does not cover. */
const withinLease = (lease: SavedContract, payments: Payment[]): Payment[] => {
  const firstDay = getEarliestRentDay(monthOf(lease.startDate))
  const early = new Set(payments.filter(({ booking, linkedMonth, namedMonths }) =>
    booking.bookingDate < firstDay && !linkedMonth && !namedMonths.some((month) => runsIn(lease, month))))
  return payments.filter((payment) => !early.has(payment) || (early.size === 1 && payment.namedMonths.length === 0))
}

/** A lease's rent payments and returns, oldest first. */
export const buildPayments = (lease: SavedContract, shares: LeaseShare[]): Payment[] => {
  const payments = shares.map(createPayment).sort(comparePayments)
  assignNamedMonths(payments)
  linkNextPayments(payments)
  return withinLease(lease, payments)
}

const isRentPayment = ({ reason, parts, role, category }: Filing): boolean =>
  (reason.category === 'divided' ? hasRentShare(parts) : (role === 'regular' || role === 'return') && RENT_CATEGORIES.includes(category))

interface LeaseAmount {
  lease: SavedContract
  cents: number
}

type SplitTransfer = (booking: Booking, cents: number) => LeaseAmount[] | null

/** One transfer of exactly the rent for all of a tenant's `leases`, such as flat and garage, pays each of them. Any other is not split. */
const createTransferSplitter = (leases: SavedContract[]): SplitTransfer => {
  if (leases.length < 2) {
    return () => null
  }
  const getTotalCents = memoised((month: string) => sumOf(leases, (lease) => rentDueIn(lease, month)))
  return ({ bookingDate }, cents) => {
    const month = [0, 1].map((offset) => addMonths(bookingDate, offset)).find((candidate) => getTotalCents(candidate) === Math.abs(cents))
    const running = month ? leases.filter((lease) => runsIn(lease, month)) : []
    return month && running.length > 1 ? running.map((lease) => ({ lease, cents: Math.sign(cents) * rentDueIn(lease, month) })) : null
  }
}

/** Where the owner has given rent to the property of `lease`, the shares of other properties do not pay that lease. */
const splitDividedBooking = (booking: Booking, parts: Part[], { lease, month }: RentLink, splitTransfer: SplitTransfer): LeaseAmount[] => {
  const totalCents = sumRentShares(parts, lease.terms, month)
  const propertyParts = parts.filter(({ propertyId }) => propertyId === lease.propertyId)
  const cents = hasRentShare(propertyParts) ? sumRentShares(propertyParts, lease.terms, month) : totalCents
  return splitTransfer(booking, totalCents) ?? [{ lease, cents }]
}

/** A booking counts once: for the lease to which the owner linked it, else for the one to which it is filed. */
export const groupSharesByLease = (books: Books, leases: SavedContract[], filings: Filing[]): Map<SavedContract, LeaseShare[]> => {
  const leasesById = new Map(leases.map((lease) => [lease.id, lease]))
  const leasesByTenant = groupBy(leases, ({ counterparty }) => counterparty)
  const getSplitter = memoised((tenant: string) => createTransferSplitter(leasesByTenant.get(tenant) ?? []))
  const links = indexRentLinks(books)

  const shares = new Map<SavedContract, Some<LeaseShare>>()
  books.bookings.forEach((booking, bookingIndex) => {
    const filing = filings[bookingIndex]
    const link = links.size > 0 ? links.get(booking.id) : undefined
    const lease = link?.lease ?? leasesById.get(filing?.contractId ?? '')
    if (!filing || !lease || !(link || (booking.amountCents !== 0 && isRentPayment(filing)))) {
      return
    }
    const splitTransfer = getSplitter(lease.counterparty)
    const amounts = filing.reason.category === 'divided'
      ? splitDividedBooking(booking, filing.parts, link ?? { lease, month: monthOf(booking.bookingDate) }, splitTransfer)
      : splitTransfer(booking, booking.amountCents) ?? [{ lease, cents: booking.amountCents }]
    for (const amount of amounts) {
      addTo(shares, amount.lease, { booking, bookingIndex, cents: amount.cents, linkedMonth: amount.lease === link?.lease ? link.month : null })
    }
  })
  return shares
}
