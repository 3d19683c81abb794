import type { Category } from '@mietfluss/types'
import type { Booking, Books, SavedContract } from '../books'
import { addMonths, daysBetween, monthOf } from '../calendar'
import { groupBy } from '../collections'
import type { Filing } from '../derived'
import { sumOf } from '../money'
import { type Mention, mentionsIn, monthsMeant } from './monthMentions'
import { getEarliestRentDay, rentDueIn, runsIn } from './period'

interface Receipt {
  booking: Booking
  /** The part of the booking that is this lease's rent; negative for a return. */
  cents: number
  /** The month to which the owner has linked it. */
  linkedMonth: string | null
}

export interface Payment extends Receipt {
  payer: string
  /** The months that its text says it pays. */
  namedMonths: string[]
  /** Its text speaks of a remainder or of arrears. */
  catchesUp: boolean
  /** The same payer's next payment. */
  next: Payment | null
}

const RENT_CATEGORIES: Category[] = ['rent', 'utilities']
const CATCHING_UP = /\b(?:rest|teil|raten?\b|nachz|nachtr|differenz|arrears|remain)|r(?:ü|ue|u)ckst/i
/** A standing order repeats after this many days, even if it skips a month. */
const REPEAT_DAYS = { min: 20, max: 70 }
const MAX_RENT_CHANGE = 0.25
/** One payer's standing orders with the same text, such as for base rent and utilities. */
const MAX_ORDERS = 4

const payerOf = (booking: Booking): string => booking.counterpartyIban ?? booking.counterparty?.toLowerCase() ?? ''

/** Oldest first, and on one day money in before money back. */
const inBookingOrder = ({ booking: a }: Receipt, { booking: b }: Receipt): number =>
  daysBetween(b.bookingDate, a.bookingDate) || b.amountCents - a.amountCents
  || a.remittance.localeCompare(b.remittance) || a.id.localeCompare(b.id)

const daysApart = (earlier: Receipt, later: Receipt): number => daysBetween(earlier.booking.bookingDate, later.booking.bookingDate)

/** The rent may have been raised in between. */
const isRepetition = (earlier: Receipt, later: Receipt): boolean =>
  daysApart(earlier, later) >= REPEAT_DAYS.min && daysApart(earlier, later) <= REPEAT_DAYS.max
  && Math.abs(later.cents - earlier.cents) <= earlier.cents * MAX_RENT_CHANGE

/** Mentions that a payer repeats month after month: a standing order's stale text, or a Jan who lives in August-Bebel-Straße. */
const repeatedMentions = (texts: { receipt: Receipt, mentions: Mention[] }[]): Set<Mention> => {
  const uses = texts.flatMap(({ receipt, mentions }) => mentions.map((mention) => ({ receipt, mention })))
  const repeated = new Set<Mention>()
  for (const alike of groupBy(uses, ({ receipt, mention }) => `${payerOf(receipt.booking)} ${mention.spelling}`).values()) {
    for (const [index, { receipt, mention }] of alike.entries()) {
      const earlier = alike.slice(Math.max(0, index - MAX_ORDERS), index).findLast((use) => isRepetition(use.receipt, receipt))
      if (earlier) {
        repeated.add(earlier.mention).add(mention)
      }
    }
  }
  return repeated
}

const readPayments = (receipts: Receipt[]): Payment[] => {
  const texts = receipts.sort(inBookingOrder)
    .map((receipt) => ({ receipt, mentions: mentionsIn(receipt.booking.remittance), catchesUp: CATCHING_UP.test(receipt.booking.remittance) }))
  const repeated = repeatedMentions(texts.filter(({ receipt, catchesUp }) => receipt.cents > 0 && !catchesUp))
  const latest = new Map<string, Payment>()
  return texts.map(({ receipt, mentions, catchesUp }) => {
    const namedMonths = monthsMeant(mentions.filter((mention) => !repeated.has(mention)), receipt.booking.bookingDate)
    const payment: Payment = { payer: payerOf(receipt.booking), namedMonths, catchesUp, next: null, ...receipt }
    if (payment.cents > 0) {
      const previous = latest.get(payment.payer)
      if (previous) {
        previous.next = payment
      }
      latest.set(payment.payer, payment)
    }
    return payment
  })
}

/** A lone payment well before the start is the first rent. A series of them is rent for a time that the lease does not cover. */
const withinLease = (lease: SavedContract, payments: Payment[]): Payment[] => {
  const firstDay = getEarliestRentDay(monthOf(lease.startDate))
  const early = new Set(payments.filter(({ booking, linkedMonth, namedMonths }) =>
    booking.bookingDate < firstDay && !linkedMonth && !namedMonths.some((month) => runsIn(lease, month))))
  return payments.filter((payment) => !early.has(payment) || (early.size === 1 && payment.namedMonths.length === 0))
}

const rentCentsOf = (booking: Booking, filing: Filing): number => {
  if (booking.choice?.shares) {
    return sumOf(booking.choice.shares, (share) => (share.category === 'rent' ? share.amountCents : 0))
  }
  return (filing.role === 'regular' || filing.role === 'return') && RENT_CATEGORIES.includes(filing.category) ? booking.amountCents : 0
}

/** One transfer of exactly the rent for all of a tenant's leases, such as flat and garage, pays each of them. */
const spreadOverLeases = (booking: Booking, cents: number, leases: SavedContract[]): [SavedContract, number][] | undefined => {
  if (leases.length < 2) {
    return undefined
  }
  const month = [0, 1].map((ahead) => addMonths(monthOf(booking.bookingDate), ahead))
    .find((candidate) => sumOf(leases, (lease) => rentDueIn(lease, candidate)) === Math.abs(cents))
  const running = month ? leases.filter((lease) => runsIn(lease, month)) : []
  return month && running.length > 1 ? running.map((lease) => [lease, Math.sign(cents) * rentDueIn(lease, month)]) : undefined
}

/** Each lease's rent payments and returns, oldest first. A booking counts once: where the owner linked it, else where it is filed. */
export const paymentsByLease = (books: Books, filings: Filing[]): Map<SavedContract, Payment[]> => {
  const leases = new Map(books.contracts.filter((contract) => contract.type === 'lease').map((lease) => [lease.id, lease]))
  const receipts = new Map([...leases.values()].map((lease): [SavedContract, Receipt[]] => [lease, []]))
  const byTenant = groupBy([...leases.values()], (lease) => lease.counterparty)
  const links = new Map(books.rentChoices.flatMap(({ contractId, month, transactionIds }) => {
    const lease = leases.get(contractId)
    return lease && runsIn(lease, month) ? transactionIds.map((id) => [id, { lease, month }] as const) : []
  }))

  for (const [index, booking] of books.bookings.entries()) {
    const filing = filings[index]
    const link = links.get(booking.id)
    const lease = link?.lease ?? leases.get(filing?.contractId ?? '')
    if (!filing || !lease) {
      continue
    }
    const cents = rentCentsOf(booking, filing)
    if (link) {
      receipts.get(lease)?.push({ booking, cents: cents || booking.amountCents, linkedMonth: link.month })
    } else if (cents !== 0) {
      for (const [paid, share] of spreadOverLeases(booking, cents, byTenant.get(lease.counterparty) ?? []) ?? [[lease, cents]]) {
        receipts.get(paid)?.push({ booking, cents: share, linkedMonth: null })
      }
    }
  }
  return new Map([...receipts].map(([lease, own]) => [lease, withinLease(lease, readPayments(own))]))
}
