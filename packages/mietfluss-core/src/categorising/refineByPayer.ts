import { commonest, distinct, flatMap, groupBy, hasSeveralValues, mostly, type Some } from '../collections'
import { isTradeName } from '../evidence/parties'
import type { Sign } from '../evidence/profiles'
import { namesOnePart } from '../loans/printedParts'
import { type Entry, type Evidence, NO_VERDICT, shows, showsAny } from '../entry'
import { CONVINCING, HINT, isPrivate, type Nature, SMALL_AMOUNT_CENTS } from './clues'

const DAYS_PER_MONTH = 30
/** A larger monthly debit by a property manager is more likely the owner's own rent than a maintenance fee. */
const MAX_UNLABELLED_FEE_CENTS = 50_000
const REFUND_SIGNS: Sign[] = ['returned', 'returnCode', 'refund']

/** Whether a booking is of the nature that most of its payer's are, though it does not say so. */
const inheritsNature = (entry: Entry, usual: Nature, isOnlyPrivate: boolean): boolean => {
  const { nature, weight } = entry.verdict
  if (usual === 'cost') {
    return (weight < CONVINCING || nature === 'settlement') && showsAny(entry, ['credit', 'refund', 'returned', 'invoice'])
  }
  if (usual === 'own_home' && !entry.place && showsAny(entry, ['utilities', 'statement', 'rent'])) {
    return !isPrivate(nature) && !entry.chosen.category
  }
  return nature === 'unknown' && isOnlyPrivate && !entry.place && usual !== 'deposit'
}

const getNature = ({ verdict }: Entry): Nature => verdict.nature

/** A debit without evidence is a fee or an instalment if another debit of that amount to the same payee is recognised as one. */
const propagateVerdictByAmount = (payerEntries: Entry[]): void => {
  const contractDebits = payerEntries.filter(({ verdict, amountCents }) =>
    amountCents < 0 && (verdict.nature === 'fee' || verdict.nature === 'loan') && verdict.weight >= CONVINCING && verdict.reason !== 'chosen')
  const verdictsByAmount = new Map(contractDebits.map(({ amountCents, verdict }) => [amountCents, verdict]))
  for (const entry of payerEntries.filter(({ verdict }) => verdict.nature === 'unknown')) {
    entry.verdict = verdictsByAmount.get(entry.amountCents) ?? entry.verdict
  }
}

/** Applies a payer's majority nature to its inconclusive bookings, such as a supplier's refund or an employer's transfer without text. */
const propagatePayerNature = (payerEntries: Entry[]): void => {
  if (!hasSeveralValues(payerEntries, getNature)) {
    return
  }
  const nature = commonest(payerEntries, getNature) ?? 'unknown'
  if (nature === 'unknown') {
    propagateVerdictByAmount(payerEntries)
    return
  }
  const outliers = payerEntries.filter(({ verdict }) => verdict.nature !== nature)
  const isOnlyPrivate = isPrivate(nature) && outliers.every(({ verdict }) => verdict.nature === 'unknown' || isPrivate(verdict.nature))
  for (const entry of outliers.filter((outlier) => outliers.length * 2 < payerEntries.length && inheritsNature(outlier, nature, isOnlyPrivate))) {
    entry.verdict = { nature, weight: HINT, reason: isPrivate(nature) ? nature : 'payee', evidence: entry.booking.counterparty }
  }
}

/** A property manager settles once a year. One that pays every month is forwarding rent. */
const classifyForwardedRent = (payerCredits: Entry[]): void => {
  const credits = payerCredits.filter((entry) => shows(entry, 'manager') && !isPrivate(entry.verdict.nature)
    && !showsAny(entry, [...REFUND_SIGNS, 'association', 'credit']) && entry.verdict.nature !== 'settlement' && !entry.chosen.category)
  const months = new Set(credits.map(({ date }) => date.month))
  if (mostly([...months], (month) => months.has(month - 1) || months.has(month + 1))) {
    for (const entry of credits.filter((credit) => !shows(credit, 'rent'))) {
      entry.verdict = { nature: 'rent', weight: CONVINCING, reason: 'payee', evidence: entry.booking.counterparty }
    }
  }
}

const markIfMonthApart = (previous: Entry | undefined, entry: Entry): void => {
  if (previous && Math.abs(entry.date.day - previous.date.day - DAYS_PER_MONTH) < DAYS_PER_MONTH / 2) {
    previous.isRecurring = true
    entry.isRecurring = true
  }
}

const markRecurringTexts = (profileGroup: Entry[]): void => profileGroup.slice(1).forEach((entry, index) => markIfMonthApart(profileGroup[index], entry))

const markRecurringAmounts = (payerEntries: Entry[]): void => {
  const latestByAmount = new Map<number, Entry>()
  for (const entry of payerEntries) {
    markIfMonthApart(latestByAmount.get(entry.amountCents), entry)
    latestByAmount.set(entry.amountCents, entry)
  }
}

/** A refund does not recur monthly. Such a credit is rent if it names a unit or an address; else a firm's is private income. */
const classifyRecurringCredit = (entry: Entry): void => {
  if (!entry.isRecurring || entry.verdict.nature !== 'cost' || showsAny(entry, [...REFUND_SIGNS, 'utilities', 'statement'])) {
    return
  }
  const evidence = entry.booking.counterparty
  const isFromIndividual = shows(entry, 'person') && !isTradeName(entry.profile.party)
  if (showsAny(entry, ['dwelling', 'parking']) || (entry.place && !showsAny(entry, ['supplier', 'insurer', 'repair']))) {
    entry.verdict = { nature: 'rent', weight: HINT, reason: 'payee', evidence }
  } else if (isFromIndividual) {
    entry.verdict = NO_VERDICT
  } else if (!entry.place || shows(entry, 'supplier')) {
    entry.verdict = { nature: 'income', weight: HINT, reason: 'income', evidence }
  }
}

/** A property manager's monthly debit often holds only account numbers. Its amount must fit the fee of a flat or a parking space. */
const classifyManagerDebit = (entry: Entry): void => {
  const isUnexplained = entry.isRecurring && entry.verdict.nature === 'unknown' && shows(entry, 'out') && !shows(entry, 'invoice')
  const isSmallAmount = entry.cents < SMALL_AMOUNT_CENTS
  const hasFeeAmount = shows(entry, 'parking') ? isSmallAmount : !isSmallAmount && entry.cents <= MAX_UNLABELLED_FEE_CENTS
  if (isUnexplained && hasFeeAmount) {
    entry.verdict = { nature: 'fee', weight: HINT, reason: 'payee', evidence: entry.booking.counterparty }
  }
}

/** If a loan is regularly debited twice on one day and only one booking names its part, the other booking is the other part. */
const inferUnnamedLoanParts = (payerEntries: Entry[]): void => {
  const instalments = payerEntries.filter((entry) => entry.verdict.nature === 'loan' && entry.references.length > 0
    && entry.cents >= SMALL_AMOUNT_CENTS && !showsAny(entry, ['specialRepayment', 'transfer', 'bankCharge', 'buildingSociety']))
  for (const loanEntries of groupBy(instalments, ({ references }) => references.join()).values()) {
    const pairs = [...groupBy(loanEntries, ({ date }) => date.day).values()].filter(({ length }) => length === 2)
    // Interest falls with each repayment. Two constant amounts are two loans.
    const amountsVary = distinct(flatMap(pairs, (pair) => pair.map(({ cents }) => cents))).length > 2
    for (const pair of amountsVary ? pairs : []) {
      const unnamed = pair.find((entry) => !showsAny(entry, ['interest', 'principal']))
      const namedPart = pair.map(namesOnePart).find((part) => part !== null)
      if (unnamed && namedPart) {
        unnamed.profile.signs.set(namedPart === 'interest' ? 'principal' : 'interest', null)
      }
    }
  }
}

/** Bookings without a name share a payer key, but are unrelated. */
const hasPartyName = ({ profile }: Entry): boolean => profile.party.key !== ''

const refinePayerEntries = (payerEntries: Some<Entry>): void => {
  if (payerEntries.some(({ verdict }) => verdict.nature === 'loan')) {
    inferUnnamedLoanParts(payerEntries)
  }
  const namedEntries = payerEntries.filter(hasPartyName)
  const credits = namedEntries.filter(({ amountCents }) => amountCents >= 0)
  classifyForwardedRent(credits)
  propagatePayerNature(namedEntries)
  markRecurringAmounts(namedEntries)
  credits.forEach(classifyRecurringCredit)
  if (shows(payerEntries[0], 'propertyManager')) {
    namedEntries.forEach(classifyManagerDebit)
  }
}

/** Updates the entries in place with what the other bookings of each payer show. */
export const refineByPayer = ({ profileGroups, payerGroups }: Evidence): void => {
  profileGroups.filter((group) => hasPartyName(group[0])).forEach(markRecurringTexts)
  payerGroups.forEach(refinePayerEntries)
}
