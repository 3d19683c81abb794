import { type Entry, shows } from '../entry'
import { memoised } from '../collections'
import { createLexicon } from '../evidence/lexicon'
import { type Figure, figuresIn } from '../evidence/numbers'
import { type Word, splitWords } from '../evidence/words'
import { PART_LABELS } from '../vocabulary/loans'
import type { LoanParts } from './annuity'

type PartName = 'interest' | 'principal'

const findLabels = createLexicon(PART_LABELS)
const labelsIn = (words: Word[]): PartName[] => [...findLabels(words).topics.keys()]

/** The part that a booking is wholly, going by its words. */
export const namesOnePart = (entry: Entry): PartName | null => {
  if (shows(entry, 'specialRepayment')) {
    return 'principal'
  }
  if (shows(entry, 'interest') === shows(entry, 'principal') || shows(entry, 'including')) {
    return null
  }
  return shows(entry, 'interest') ? 'interest' : 'principal'
}

export const partsWith = (name: PartName, partCents: number, cents: number): LoanParts => {
  const interestCents = name === 'interest' ? partCents : cents - partCents
  return { interestCents, principalCents: cents - interestCents }
}

export type ParsePrintedParts = (entry: Entry) => LoanParts | null

/**
 * Makes the function that reads the split which a bank prints: two figures that add up to the amount, with a label before or
 * behind either. Failing that, one labelled sum is enough, and the rest is the other part.
 */
export const createPrintedPartsParser = (): ParsePrintedParts => {
  const labelsBefore = memoised((text: string) => labelsIn(splitWords(text).slice(-4)))
  const labelsAfter = memoised((text: string) => labelsIn(splitWords(text).slice(0, 2)))

  const nameOfFirst = (first: Figure, second: Figure): PartName | undefined => {
    const [leading, between, [trailing]] = [labelsBefore(first.before), labelsBefore(second.before).at(-1), labelsAfter(second.after)]
    if (!between) {
      return leading[0]
    }
    const other = between === 'interest' ? 'principal' : 'interest'
    return trailing === other && leading.join() !== other ? between : other
  }

  return ({ booking, cents }) => {
    const figures = figuresIn(booking.remittance).filter((figure) => figure.cents <= cents)
    for (const [index, first] of figures.entries()) {
      const second = figures.find((other, at) => at > index && first.cents + other.cents === cents)
      const name = second && nameOfFirst(first, second)
      if (name) {
        return partsWith(name, first.cents, cents)
      }
    }
    for (const name of ['principal', 'interest'] as const) {
      const labelled = figures.find(({ hasCents, before }) => hasCents && labelsBefore(before).join() === name)
      if (labelled) {
        return partsWith(name, labelled.cents, cents)
      }
    }
    return null
  }
}
