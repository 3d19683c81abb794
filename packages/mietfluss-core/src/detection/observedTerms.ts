import type { ContractType, Term } from '@mietfluss/types'
import { monthFromNumber } from '../calendar'
import { type Entry, shows } from '../entry'
import { figuresIn } from '../evidence/numbers'
import { topicsIn } from '../evidence/wording'
import { type Word, splitWords } from '../evidence/words'
import type { LoanParts } from '../loans/annuity'
import type { ParsePrintedParts } from '../loans/printedParts'
import { splitByText } from '../loans/splitInstalment'
import { sumOf } from '../money'
import type { Level, Paid } from './levels'

/** A split that the last few texts do not give is not in the older ones either. */
const PERIODS_READ = 4
const RATE = /(?:zins\p{L}*|interest(?: rate)?|nominal)[ :.(]*(\d{1,2}(?:[.,]\d{1,4})?) ?%|(\d{1,2}(?:[.,]\d{1,4})?) ?% ?(?:p\. ?a|(?:soll)?zins|interest)/iu

const namesUtilities = (words: Word[]): boolean => [...topicsIn(words).topics.keys()].some((topic) => topic === 'utilities' || topic === 'prepayment')

/** "Miete 440,00 NK 190,00", "960 cold + 220 utilities", or "inkl. 150 NK". Base rent is the larger part. */
const utilitiesIn = (entry: Entry): number => {
  if (!shows(entry, 'utilities')) {
    return 0
  }
  const figures = figuresIn(entry.booking.remittance).filter(({ cents }) => cents < entry.cents && cents * 20 > entry.cents)
  for (const [index, { cents: base }] of figures.entries()) {
    if (base * 2 > entry.cents && [2, 3, 4].some((count) => sumOf(figures.slice(index, index + count), ({ cents }) => cents) === entry.cents)) {
      return entry.cents - base
    }
  }
  const [only, other] = figures
  return only && !other && only.cents * 2 < entry.cents && shows(entry, 'including')
    && namesUtilities([...splitWords(only.before).slice(-2), ...splitWords(only.after).slice(0, 2)])
    ? only.cents
    : 0
}

const utilitiesOf = ({ entries, cents }: Paid): number =>
  sumOf(entries, (entry) => (shows(entry, 'utilities') && !shows(entry, 'rent') && entry.cents * 2 < cents ? entry.cents : utilitiesIn(entry)))

/** The parts of one period's instalment, if its bookings give both. */
export const sumLoanParts = ({ entries }: Pick<Paid, 'entries'>, parsePrintedParts: ParsePrintedParts): LoanParts | null => {
  const splits = entries.map((entry) => splitByText(entry, parsePrintedParts))
  return splits.some(({ reason }) => reason === 'unknown')
    ? null
    : { interestCents: sumOf(splits, (split) => split.interestCents), principalCents: sumOf(splits, (split) => split.principalCents) }
}

/** A level as a contract's term, with its parts as far as the texts give them. */
export const buildTerm = ({ from: period, cents, paid }: Level, type: ContractType, parsePrintedParts: ParsePrintedParts): Term => {
  const from = monthFromNumber(period)
  const recent = paid.slice(-PERIODS_READ)
  switch (type) {
    case 'lease': {
      const utilitiesCents = [paid[0], ...recent].map(utilitiesOf).findLast((part) => part > 0) ?? null
      return { from, baseRentCents: cents - (utilitiesCents ?? 0), utilitiesCents }
    }
    case 'loan': {
      const parts = recent.map((one) => sumLoanParts(one, parsePrintedParts)).findLast((found) => found !== null)
      return { from, installmentCents: cents, interestCents: null, principalCents: null, ...parts }
    }
    case 'maintenance_fee':
      return { from, amountCents: cents }
  }
}

/** The rate that a bank prints, or that follows from the interest and the balance that it prints. */
export const parseInterestRate = (entry: Entry, intervalMonths: number, parsePrintedParts: ParsePrintedParts): number | null => {
  const { remittance } = entry.booking
  const [, labelled, trailing = labelled] = RATE.exec(remittance) ?? []
  const debt = figuresIn(remittance).find(({ before, hasCents }) => hasCents && /(?:saldo|restschuld|restkapital|balance)[\s:]*(?:eur ?)?$/i.test(before))
  const interestCents = parsePrintedParts(entry)?.interestCents
  const implied = debt && interestCents ? Math.round((interestCents * 120_000) / (debt.cents * intervalMonths)) / 100 : 0
  const rate = trailing ? Number(trailing.replace(',', '.')) : implied
  return rate > 0 && rate <= 15 ? rate : null
}
