import type { Amounts, Term } from '@mietfluss/types'
import type { SavedContract } from '../books'
import { termIn } from '../terms'

type Loan = Pick<SavedContract, 'terms' | 'partsMonth' | 'partsMonthsByTerm'>

export const haveSameParts = (a: Partial<Amounts>, b: Partial<Amounts>): boolean =>
  a.interestCents === b.interestCents && a.principalCents === b.principalCents

/** The month in which the parts of `term` hold exactly. An annuity rolls them from there. */
export const getPartsMonth = ({ terms, partsMonth, partsMonthsByTerm }: Loan, term: Term): string =>
  partsMonthsByTerm?.[term.from] ?? (termIn(terms, partsMonth).from === term.from ? partsMonth : term.from)

/**
 * The `partsMonthsByTerm` of `loan` once `newTerms` replace its terms. New parts of the term in force are those of `currentMonth`.
 * Any other term keeps its month, also if its `from` was edited, and one that is new or has not begun rolls from its start.
 */
export const buildPartsMonths = (loan: Loan, newTerms: Term[], currentMonth: string): Record<string, string> => {
  const currentTerm = termIn(newTerms, currentMonth)
  const removedTerms = loan.terms.filter(({ from }) => !newTerms.some((term) => term.from === from))
  const selectMonth = (term: Term): string => {
    if (term.from > currentMonth) {
      return term.from
    }
    const sameStartTerm = loan.terms.find(({ from }) => from === term.from)
    const samePartsTerm = [...removedTerms, sameStartTerm].findLast((previous) => previous && haveSameParts(previous, term))
    if (term === currentTerm && !samePartsTerm) {
      return currentMonth
    }
    const previous = samePartsTerm ?? sameStartTerm
    return previous && previous.from <= currentMonth ? getPartsMonth(loan, previous) : term.from
  }
  return Object.fromEntries(newTerms.map((term) => [term.from, selectMonth(term)]))
}
