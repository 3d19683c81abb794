import { readAmount, signedBy } from '../entries/amount'
import { isInCurrency } from '../entries/readJsonEntries'
import { listAt, textAt, valueAt } from '../entries/tree'

/** In order of preference. An available balance is never taken, since it can include the overdraft. */
const BALANCE_TYPES = ['interimBooked', 'closingBooked', 'expected']

/** The best of the `balances` in an answer; the latest where a type comes for several days. */
export const balanceIn = (body: unknown, currency: string): number | null => {
  const usable = listAt(body, 'balances').flatMap((balance) => {
    const rank = BALANCE_TYPES.indexOf(textAt(balance, 'balanceType') ?? '')
    const cents = readAmount(valueAt(balance, 'balanceAmount', 'amount'))
    const own = isInCurrency(textAt(balance, 'balanceAmount', 'currency'), currency) && valueAt(balance, 'creditLimitIncluded') !== true
    const day = textAt(balance, 'referenceDate') ?? ''
    return rank >= 0 && cents !== null && own ? [{ rank, day, cents: signedBy(cents, textAt(balance, 'creditDebitIndicator')) }] : []
  })
  return usable.sort((a, b) => a.rank - b.rank || b.day.localeCompare(a.day))[0]?.cents ?? null
}
