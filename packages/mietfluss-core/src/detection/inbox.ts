import { DEFAULT_GRACE_DAYS, type Proposal, type Term } from '@mietfluss/types'
import type { SavedContract } from '../books'
import { dayIn, lastDayOf, monthFromNumber } from '../calendar'
import type { Entry } from '../entry'
import { distinct, groupBy, isSome, lastOf, sole, type Some } from '../collections'
import type { Filed, PrintedParts, Suggestion } from '../derived'
import type { ParsePrintedParts } from '../loans/printedParts'
import type { Assigner } from '../properties/assignProperties'
import { unitsMatching } from '../properties/dwellings'
import type { OwnerContext } from '../properties/ownerContext'
import { AHEAD_FROM_DAY } from '../rent/period'
import { termIn } from '../terms'
import type { Agreement, Detected } from './agreements'
import { getDueCents } from './savedContracts'
import { counterpartyOf } from './counterparty'
import type { ResolveStatus } from './endings'
import { idFrom } from './ids'
import { levelsOf } from './levels'
import type { Link, Links } from './links'
import { parseInterestRate, sumLoanParts, buildTerm } from './observedTerms'
import { intervalOf, periodsOf, findUsualDay } from './periods'

/** What the earlier passes know. */
export interface Knowledge {
  ownerContext: OwnerContext
  detected: Detected
  links: Links
  assigner: Assigner
  parsePrintedParts: ParsePrintedParts
  resolveStatus: ResolveStatus
}

/** Unless agreed otherwise, rent is due by the third working day (§ 556b BGB). */
const USUAL_RENT_DAY = 3
const LAST_DUE_DAY = 28
const MAX_TERMS = 240

/** A tenant who pays late is not thereby due late: only one who always pays around the middle of the month is. */
const dueDayOf = ({ type }: Agreement, entries: Some<Entry>): number => {
  const usualDay = findUsualDay(entries)
  const days = entries.map(({ date }) => date.dayOfMonth)
  const earliest = days.reduce((first, day) => (day < first && day >= usualDay - 2 ? day : first), usualDay)
  if (type !== 'lease') {
    return Math.min(earliest, LAST_DUE_DAY)
  }
  return usualDay >= 10 && usualDay < AHEAD_FROM_DAY && days.every((day) => day >= usualDay - 4) ? earliest : USUAL_RENT_DAY
}

const suggest = (agreement: Agreement, links: Link[], knowledge: Knowledge): Suggestion[] => {
  const { ownerContext, assigner, parsePrintedParts, resolveStatus } = knowledge
  const { id, type, place } = agreement
  const regular = links.filter(({ role }) => role === 'regular')
  const entries = regular.map(({ entry }) => entry)
  const levels = levelsOf(links, type).slice(-MAX_TERMS)
  if (!isSome(entries) || !isSome(levels)) {
    return []
  }
  const terms = levels.map((level) => buildTerm(level, type, parsePrintedParts))
  const intervalMonths = intervalOf(periodsOf(regular)) ?? 1
  const status = resolveStatus(agreement, intervalMonths)
  const { property, reason } = assigner.ofAgreement(agreement)
  const listed = property ? ownerContext.unitsOf(property) : []
  const unit = sole(unitsMatching(listed, agreement.unit, agreement.parking)) ?? sole(listed.filter(({ parking }) => parking === agreement.parking))
  const { counterparty, counterpartyIban } = counterpartyOf(agreement, entries)
  return [{
    id,
    type,
    counterparty,
    counterpartyIban,
    propertyId: property?.id ?? null,
    unit: type === 'lease' ? unit?.label ?? null : null,
    terms,
    amountCents: lastOf(levels).cents,
    interestRatePct: type === 'loan' ? parseInterestRate(lastOf(entries), intervalMonths, parsePrintedParts) : null,
    split: terms.some(({ interestCents = null }) => interestCents !== null) ? 'printed' : null,
    intervalMonths: type === 'lease' ? 1 : intervalMonths,
    dueDay: dueDayOf(agreement, entries),
    graceDays: DEFAULT_GRACE_DAYS,
    startDate: dayIn(monthFromNumber(levels[0].from), 1),
    endDate: status === 'ended' ? lastDayOf(monthFromNumber(Math.max(agreement.last, levels[0].from))) : null,
    transactionIds: links.map(({ entry }) => entry.booking.id),
    months: distinct(links.map(({ entry }) => entry.date.month)).map(monthFromNumber),
    address: place && place.properties.length === 0 && !property ? place.label : null,
    question: (reason === 'contract' ? null : agreement.doubt?.question) ?? (status === 'silent' ? 'ended_or_arrears' : null),
  }]
}

/** A rise whose text gives no split leaves the prepayment as it was. */
const keepingUtilities = (term: Term, { utilitiesCents }: Term): Term =>
  term.utilitiesCents === null && term.baseRentCents && utilitiesCents && utilitiesCents < term.baseRentCents
    ? { ...term, baseRentCents: term.baseRentCents - utilitiesCents, utilitiesCents }
    : term

/** An amount has lasted once it was paid twice. A tenant who ignores a rise that the owner has entered changes nothing. */
const buildProposals = (agreement: Agreement, contract: SavedContract, links: Link[], { parsePrintedParts, resolveStatus }: Knowledge): Proposal[] => {
  const { id: contractId, type, counterparty, terms, startDate, endDate } = contract
  const about = { contractId, contractType: type, counterparty }
  const proposals: Proposal[] = []
  const level = levelsOf(links, type).findLast(({ paid }) => paid.length > 1)
  if (level && !endDate) {
    const term = buildTerm(level, type, parsePrintedParts)
    const previousCents = getDueCents(contract, lastOf(level.paid).period)
    const isStill = !links.some(({ role, period, entry }) => role === 'regular' && period > lastOf(level.paid).period && entry.cents === previousCents)
    if (level.cents !== previousCents && isStill && terms.every(({ from }) => from < term.from)) {
      const id = idFrom('proposal', contractId, term.from, level.cents)
      proposals.push({ id, ...about, kind: 'amount', term: keepingUtilities(term, termIn(terms, term.from)), previousCents, amountCents: level.cents })
    }
  }
  if (!endDate && resolveStatus(agreement, contract.intervalMonths) === 'ended') {
    const lastDay = lastDayOf(monthFromNumber(agreement.last))
    if (lastDay >= startDate && links.every(({ role, period }) => role !== 'regular' || period <= agreement.last)) {
      proposals.push({ id: idFrom('proposal', contractId, lastDay), ...about, kind: 'end', endDate: lastDay })
    }
  }
  return proposals.filter(({ id }) => !contract.declinedProposalIds.includes(id))
}

/** Only parts that add up to the saved instalment, so that the contract stays valid. */
const findLatestPrintedParts = (contract: SavedContract, links: Link[], { parsePrintedParts }: Knowledge): PrintedParts[] =>
  [...groupBy(links, ({ role, period }) => (role === 'regular' ? period : null))].slice(-3).flatMap(([period, paid]) => {
    const parts = sumLoanParts({ entries: paid.map(({ entry }) => entry) }, parsePrintedParts)
    return parts && parts.interestCents + parts.principalCents === getDueCents(contract, period) ? [{ contractId: contract.id, ...parts }] : []
  }).slice(-1)

/** Fills in a suggestion for each contract found, and proposes the changes that a saved one's bookings show. */
export const buildInbox = (knowledge: Knowledge): Omit<Filed, 'filings'> => {
  const all = [...knowledge.links.ofAgreement]
  return {
    suggestions: all.flatMap(([agreement, links]) => (agreement.saved ? [] : suggest(agreement, links, knowledge))),
    proposals: all.flatMap(([agreement, links]) => (agreement.saved ? buildProposals(agreement, agreement.saved, links, knowledge) : [])),
    printedParts: all.flatMap(([{ saved }, links]) => (saved?.type === 'loan' ? findLatestPrintedParts(saved, links, knowledge) : [])),
  }
}
