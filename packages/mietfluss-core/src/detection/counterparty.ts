import { type Entry, shows } from '../categorising/weigh'
import { bestOf, lastOf, type Some } from '../collections'
import { isPerson } from '../evidence/parties'
import { inTitleCase } from '../evidence/words'
import type { Agreement } from './agreements'
import { naming } from './kinship'
import type { Series } from './series'

/** Whom an office pays for. */
const clientOf = ({ entries, names }: Series): string | null => {
  const { booking, profile } = lastOf(entries)
  const spelled = profile.wording.names.filter(({ folded }) => names.includes(folded)).slice(0, 3).map((word) => word.spelled)
  return booking.ultimateParty ?? (inTitleCase(spelled.join(' ')) || null)
}

/** A bank that collects its own loan names nobody, so the loan is called by its word and number. */
const labelOf = ({ booking, verdict, references }: Entry): string =>
  booking.counterparty ?? ([verdict.evidence, references[0]].join(' ').trim() || (booking.counterpartyIban ?? booking.bookingKind ?? '?'))

/** The name is the tenant's, and the IBAN that of whoever pays the most by now: that may be a parent or an office. */
export const counterpartyOf = ({ series, last }: Agreement, entries: Some<Entry>): { counterparty: string, counterpartyIban: string | null } => {
  const weight = (one: Series): number => (one.last >= last - 1 ? one.usualCents + one.totals.size / 1000 : 0.0001)
  const [main] = series[0]?.type === 'lease' ? bestOf(series, weight) : bestOf(series, (one) => one.last)
  const people = series.filter(({ party, type }) => type === 'lease' && isPerson(party))
  const [named] = bestOf(people, ({ party }) => Math.max(...series.map(({ names }) => naming(names, party) - 1)))
  const tenant = named ?? bestOf(people, weight)[0]
  const latest = lastOf(main?.entries ?? entries)
  const client = main && shows(latest, 'welfare') ? clientOf(main) : null
  return {
    counterparty: (tenant ? labelOf(lastOf(tenant.entries)) : client ?? labelOf(latest)).slice(0, 140),
    counterpartyIban: latest.booking.counterpartyIban,
  }
}
