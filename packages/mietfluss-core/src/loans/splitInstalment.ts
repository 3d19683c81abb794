import type { SplitReason } from '@mietfluss/types'
import type { ContractFacts } from '../books'
import { monthFromNumber, monthNumber } from '../calendar'
import type { Entry } from '../entry'
import type { Link } from '../detection/links'
import { shareOf } from '../money'
import { termIn } from '../terms'
import { type LoanParts, rollAnnuity } from './annuity'
import { getPartsMonth } from './partsMonths'
import { namesOnePart, partsWith, type ParsePrintedParts } from './printedParts'

/** Without their sign. */
export interface Split extends LoanParts {
  reason: SplitReason
}

const toSplit = ({ interestCents, principalCents }: LoanParts, reason: SplitReason): Split => ({ interestCents, principalCents, reason })

/** Parts that are neither printed nor typed are never invented. */
const unsplit = ({ cents }: Entry): Split => ({ interestCents: cents, principalCents: 0, reason: 'unknown' })

/** How a loan booking divides by its own text. */
export const splitByText = (entry: Entry, parsePrintedParts: ParsePrintedParts): Split => {
  const printed = parsePrintedParts(entry)
  if (printed) {
    return toSplit(printed, 'printed')
  }
  const named = namesOnePart(entry)
  return named ? toSplit(partsWith(named, entry.cents, entry.cents), 'named') : unsplit(entry)
}

const splitByTerms = ({ entry, period, agreement }: Link, { terms, split, interestRatePct, intervalMonths }: ContractFacts): Split | null => {
  const term = termIn(terms, monthFromNumber(period))
  const stored = { interestCents: term.interestCents ?? 0, principalCents: term.principalCents ?? 0 }
  const whole = stored.interestCents + stored.principalCents
  if (whole === 0) {
    return null
  }
  const since = period - monthNumber(agreement.saved ? getPartsMonth(agreement.saved, term) : term.from)
  const rolls = split === 'annuity' && interestRatePct !== null
  const { interestCents } = rolls ? rollAnnuity(stored, { interestRatePct, intervalMonths }, since) : stored
  return toSplit(partsWith('interest', shareOf(entry.cents, interestCents, whole), entry.cents), rolls ? 'annuity' : 'stored')
}

/** Typed parts outrank the text, except on a booking that is only one part of an instalment, or comes on top of it. */
const splitPayment = (link: Link, contract: ContractFacts, parsePrintedParts: ParsePrintedParts): Split => {
  const byText = splitByText(link.entry, parsePrintedParts)
  const typed = contract.split === 'stored' || contract.split === 'annuity'
  const isWhole = link.entry.cents === termIn(contract.terms, monthFromNumber(link.period)).installmentCents
  const textHolds = link.role === 'extra' || (byText.reason === 'printed' && !typed) || (byText.reason === 'named' && !(typed && isWhole))
  return textHolds ? byText : splitByTerms(link, contract) ?? byText
}

/** Returns a function that splits the bookings of one loan, called oldest first. A return mirrors the instalment that it takes back. */
export const createLoanSplitter = (contract: ContractFacts, parsePrintedParts: ParsePrintedParts): ((link: Link) => Split) => {
  const latestByAmount = new Map<number, Split>()
  return (link) => {
    const split = (link.role === 'return' ? latestByAmount.get(link.entry.cents) : undefined) ?? splitPayment(link, contract, parsePrintedParts)
    latestByAmount.set(link.entry.cents, split)
    return split
  }
}
