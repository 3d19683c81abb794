import { type Entry, shows } from '../entry'
import { bestOf, lastOf, type Some } from '../collections'
import { toStreetKey } from '../evidence/addresses'
import { isFirstName } from '../evidence/firstNames'
import { NAMED, scoreNameMatch } from '../evidence/parties'
import { fold, inTitleCase, rankSpelling, type Word, splitWords } from '../evidence/words'
import type { Agreement } from './agreements'
import type { Series } from './series'

const MAX_NAME_LENGTH = 140
const MAX_SPELLINGS_COMPARED = 24

const spell = (words: Word[]): string | null => inTitleCase(words.map(({ spelled }) => spelled).join(' ')) || null

/** Whom an office or a parent pays for, as in "KdU Wollschon" or "Miete für Tim". */
const findBeneficiary = ({ names, party }: Series, entry: Entry): string | null => {
  const { booking, profile: { wording, principal } } = entry
  const named = wording.names.filter(({ folded }) => names.includes(folded) && toStreetKey(folded) !== entry.place?.street)
  if (booking.ultimateParty && principal.isPerson) {
    return booking.ultimateParty
  }
  if (shows(entry, 'welfare')) {
    return spell(named.slice(0, 3))
  }
  const first = named.find(({ folded }) => isFirstName(folded))
  if (!first || !party.isPerson || wording.words.some((word) => isFirstName(word) && party.words.includes(word))) {
    return null
  }
  const position = wording.words.indexOf(first.folded)
  const surname = named.filter(({ folded }) => folded === wording.words[position + 1]).slice(0, 1)
  const family = splitWords(booking.counterparty ?? '').filter(({ folded }) => party.surnames.includes(folded))
  return surname.length > 0 ? spell([first, ...surname]) : wording.words[position - 1] === 'fur' ? `${spell([first])} ${spell(family)}` : null
}

/** A bank that collects its own loan names nobody, so the loan is called by its word and number. */
const labelOf = ({ booking, verdict, references }: Entry): string =>
  booking.counterparty ?? ([verdict.evidence, references[0]].join(' ').trim() || (booking.counterpartyIban ?? booking.bookingKind ?? '?'))

/** The tenant is the one whom the other payers name, else the person who pays the most. */
const tenantAmong = (series: Series[], current: Series[]): Series | undefined => {
  const named = series.find(({ party }) => party.isPerson && series.some(({ names }) => scoreNameMatch(names, party) >= NAMED.bySurname))
  return named ?? bestOf(current, ({ party, usualCents }) => (party.isPerson ? usualCents : 0))[0]
}

const toNameKey = (name: string): string => fold(name).split(/\W+/).sort().join('')

/** The latest name, in the best spelling that any of `names` (oldest first) has for it. */
const selectSpelling = (names: string[]): string => names.reduceRight((best, name) =>
  (name !== best && rankSpelling(name) > rankSpelling(best) && toNameKey(name) === toNameKey(best) ? name : best))

/** A lease's name is the tenant's, and its IBAN that of whoever pays the most by now: that may be a parent or an office. */
export const counterpartyOf = ({ type, series, last }: Agreement, entries: Some<Entry>): { counterparty: string, counterpartyIban: string | null } => {
  // A second payer's share of the latest month may be still to come; a payer whom another has followed is gone.
  const current = series.filter((one) => one.last >= last - 1 && !series.some(({ first, totals }) => first > one.last && (type !== 'lease' || totals.size > 1)))
  const main = bestOf(current, ({ usualCents }) => usualCents)[0]
  const tenant = type === 'lease' ? tenantAmong(series, current) ?? main : undefined
  const mainEntries = main?.entries ?? entries
  const names = (tenant?.entries ?? mainEntries).slice(-MAX_SPELLINGS_COMPARED).map((entry) => (tenant && findBeneficiary(tenant, entry)) ?? labelOf(entry))
  return { counterparty: selectSpelling(names).slice(0, MAX_NAME_LENGTH), counterpartyIban: lastOf(mainEntries).booking.counterpartyIban }
}
