import type { RentPayment, RentPeriod, RentStatus } from '@mietfluss/types'
import type { SavedContract } from '../books'
import { addMonths, monthOf, monthRange, monthsBetween } from '../calendar'
import { sumOf } from '../money'
import { type CoverageIn, type DataLimits, findDataLimits } from './bankData'
import type { Payment } from './payments'
import { runsIn, unpaidPeriod } from './period'
import { getEarliestPaymentDay, type Prepayment } from './prepayment'

/** One month of the ledger. */
export interface Due extends DataLimits {
  period: RentPeriod
  manual: boolean
  /** What the payments leave of the month's rent. */
  lackingCents: number
  paidBy: Map<Payment, number>
}

const statusOf = ({ period, manual, lackingCents, dataFrom }: Due, missing: boolean): RentStatus => {
  if (manual || lackingCents <= 0) {
    return 'paid'
  }
  if (lackingCents < period.expectedCents && !dataFrom) {
    return 'partial'
  }
  return missing ? 'overdue' : 'expected'
}

const listPayments = ({ period, paidBy }: Due): RentPayment[] => {
  const payments = [...paidBy.keys()].filter((payment) => paidBy.get(payment) !== 0 || payment.linkedMonth === period.month).map((payment): RentPayment => {
    const { id: transactionId, bookingDate, counterparty, remittance } = payment.booking
    return { transactionId, bookingDate, counterparty, remittance, amountCents: paidBy.get(payment) ?? 0, linked: payment.linkedMonth === period.month }
  })
  return payments.sort((a, b) => a.bookingDate.localeCompare(b.bookingDate))
}

/** Writes the payments and the status into `due.period`, and returns it. */
export const completePeriod = (due: Due, today: string): RentPeriod => {
  const { period, manual } = due
  period.paidCents = manual ? period.expectedCents : Math.max(0, period.expectedCents - due.lackingCents)
  const unpaid = period.paidCents < period.expectedCents
  const late = unpaid && today > period.deadline
  const missing = late && !due.dataFrom && !due.dataUntil
  period.status = statusOf(due, missing)
  period.arrearsCents = missing ? period.expectedCents - period.paidCents : 0
  period.dataFrom = unpaid ? due.dataFrom : null
  period.dataUntil = late ? due.dataUntil : null
  period.payments = listPayments(due)
  period.transactionIds = period.payments.map(({ transactionId }) => transactionId)
  period.manual = manual
  return period
}

const isUnsettled = ({ lackingCents, manual, dataFrom }: Due): boolean => lackingCents > 0 && !manual && !dataFrom

/** Links are posted first, so `paidBy` may hold payments from after `day`, a `dayNumber`. */
const sumPaidUntil = ({ paidBy }: Due, day: number): number => Math.max(0, sumOf([...paidBy], ([payment, cents]) => (payment.day <= day ? cents : 0)))

/** One lease's months and credit. Money moves only through its methods, so that no cent counts twice or vanishes. */
export class LeaseLedger {
  /** The months from the first that can be judged to the one after today's, oldest first. */
  private readonly dues: Due[]
  /** No month before this index of `dues` is unsettled. */
  private firstUnsettledIndex = 0
  /** The months with a posting, oldest first. */
  private readonly postedDues: Due[] = []
  private readonly byMonth = new Map<string, Due>()
  /** Money that no month has taken, oldest first. */
  private readonly surplus: { payment: Payment, cents: number }[] = []
  /** What returns took beyond the rent, such as the bank's fee. A later surplus repays it. */
  private chargedCents = 0

  constructor(
    readonly lease: SavedContract,
    private readonly coverageIn: CoverageIn,
    private readonly prepayment: Prepayment | null,
    private readonly markedMonths: Set<string>,
    private readonly today: string,
  ) {
    const entered = monthOf(lease.enteredOn < today ? lease.enteredOn : today)
    const start = monthOf(lease.startDate)
    const dataStart = coverageIn(start).flat().reduce((first, { from }) => (from < first ? monthOf(from) : first), entered)
    const dues = monthRange(dataStart > start ? dataStart : start, addMonths(monthOf(today), 1))
      .filter((month) => runsIn(lease, month))
      .map((month) => this.due(month))
    const first = dues.findIndex(({ dataFrom, period }) => !dataFrom || period.month >= entered)
    this.dues = first < 0 ? [] : dues.slice(first)
    markedMonths.forEach((month) => this.due(month))
  }

  /** Any month. One outside the lease lacks nothing, and so takes nothing. */
  due(month: string): Due {
    let due = this.byMonth.get(month)
    if (!due) {
      const period = unpaidPeriod(this.lease, month)
      const { dataFrom, dataUntil } = findDataLimits(this.coverageIn(month), getEarliestPaymentDay(month, this.prepayment), period.deadline)
      due = { period, manual: this.markedMonths.has(month), lackingCents: period.expectedCents, paidBy: new Map(), dataFrom, dataUntil }
      this.byMonth.set(month, due)
    }
    return due
  }

  /** Whether the bank data shows on a day that a month which has begun is not fully paid. */
  isOpen(due: Due, day: string): boolean {
    return isUnsettled(due) && (!due.dataUntil || due.dataUntil >= day) && due.period.month <= monthOf(day)
  }

  listOpenDues(day: string): Due[] {
    for (let due = this.dues[this.firstUnsettledIndex]; due && !isUnsettled(due); due = this.dues[this.firstUnsettledIndex]) {
      this.firstUnsettledIndex += 1
    }
    return this.dues.slice(this.firstUnsettledIndex, this.countDuesBefore(day) + 1).filter((due) => this.isOpen(due, day))
  }

  private countDuesBefore(dayOrMonth: string): number {
    return Math.max(0, monthsBetween(this.dues[0]?.period.month ?? dayOrMonth, dayOrMonth))
  }

  /** Pays the months in turn, and answers what is left. */
  pay(payment: Payment, cents: number, dues: Due[]): number {
    return dues.reduce((left, due) => left - this.post(due, payment, Math.min(left, due.lackingCents)), cents)
  }

  /** Takes up to `cents` of what a month was paid, and answers what it took. */
  reopen(refund: Payment, cents: number, due: Due): number {
    return -this.post(due, refund, -Math.min(cents, Math.max(0, due.period.expectedCents - due.lackingCents)))
  }

  /** `reopen` for the months from newest to oldest. With `payment`, it takes only what that payment paid. */
  reopenNewestDues(refund: Payment, cents: number, payment?: Payment): number {
    let takenCents = 0
    for (let index = this.postedDues.length - 1; index >= 0 && takenCents < cents; index -= 1) {
      const due = this.postedDues[index] as Due
      const maxCents = payment ? due.paidBy.get(payment) ?? 0 : sumPaidUntil(due, refund.day)
      takenCents += this.reopen(refund, Math.min(cents - takenCents, maxCents), due)
    }
    return takenCents
  }

  post(due: Due, payment: Payment, cents: number): number {
    const { period: { month }, paidBy } = due
    if (cents === 0 && payment.linkedMonth !== month) {
      return cents
    }
    if (paidBy.size === 0) {
      this.postedDues.splice(this.postedDues.findLastIndex(({ period }) => period.month < month) + 1, 0, due)
    }
    if (cents < 0) {
      this.firstUnsettledIndex = Math.min(this.firstUnsettledIndex, this.countDuesBefore(month))
    }
    paidBy.set(payment, (paidBy.get(payment) ?? 0) + cents)
    due.lackingCents -= cents
    return cents
  }

  /** Repays up to `cents` of what returns took beyond the rent, and answers how much. */
  repayCharges(cents: number): number {
    const repaid = Math.min(cents, this.chargedCents)
    this.chargedCents -= repaid
    return repaid
  }

  carryForward(payment: Payment, cents: number): void {
    const repaid = this.repayCharges(cents)
    if (cents > repaid) {
      this.surplus.push({ payment, cents: cents - repaid })
    }
  }

  charge(cents: number): void {
    this.chargedCents += cents
  }

  get hasSurplus(): boolean {
    return this.surplus.length > 0
  }

  get creditCents(): number {
    return sumOf(this.surplus, ({ cents }) => cents) - this.chargedCents
  }

  /** Pays months from the oldest surplus. */
  spendSurplus(dues: Due[]): void {
    for (let oldest = this.surplus[0]; oldest; oldest = this.surplus[0]) {
      oldest.cents = this.pay(oldest.payment, oldest.cents, dues)
      if (oldest.cents > 0) {
        return
      }
      this.surplus.shift()
    }
  }

  /** Takes up to `cents` from the newest surplus, and answers what it took. */
  takeSurplus(cents: number): number {
    let taken = 0
    for (let newest = this.surplus.at(-1); newest && taken < cents; newest = this.surplus.at(-1)) {
      const part = Math.min(newest.cents, cents - taken)
      taken += part
      newest.cents -= part
      if (newest.cents === 0) {
        this.surplus.pop()
      }
    }
    return taken
  }

  /** Every month that is listed, marked or paid, oldest first. */
  allDues(): Due[] {
    const listed = new Set(this.dues)
    return [...this.byMonth.values()]
      .filter((due) => listed.has(due) || ((due.manual || due.paidBy.size > 0) && runsIn(this.lease, due.period.month)))
      .sort((a, b) => (a.period.month < b.period.month ? -1 : 1))
  }
}
