import type { Books } from './books'
import { classifyBookings } from './categorising/classifyBookings'
import { buildFilings } from './categorising/filing'
import { refineByPayer } from './categorising/refineByPayer'
import type { Filed } from './derived'
import { detectContracts } from './detection/agreements'
import { createStatusResolver } from './detection/endings'
import { buildInbox } from './detection/inbox'
import { linkBookings } from './detection/links'
import { buildSeries } from './detection/series'
import { readEvidence } from './evidence/readEvidence'
import { createPrintedPartsParser } from './loans/printedParts'
import { createPropertyAssigner } from './properties/assignProperties'
import { resolveAddresses } from './properties/places'
import { inferOwnerContext } from './properties/ownerContext'

/** Gives each booking its category, parts, property and contract, and finds the contracts to suggest. See docs/categorising.md. */
export const fileBookings = (books: Books): Filed => {
  const evidence = readEvidence(books)
  const { entries } = evidence
  resolveAddresses(books, evidence)
  classifyBookings(books, evidence)
  refineByPayer(evidence)
  const series = buildSeries(entries)
  const ownerContext = inferOwnerContext(books, evidence, series)
  const detected = detectContracts(books, series, ownerContext)
  const links = linkBookings(entries, detected, ownerContext)
  const knowledge = {
    ownerContext,
    detected,
    links,
    assigner: createPropertyAssigner(books, entries, detected.agreements, ownerContext),
    resolveStatus: createStatusResolver(books, entries, series, ownerContext),
    parsePrintedParts: createPrintedPartsParser(),
  }
  const inbox = buildInbox(knowledge)
  return { ...inbox, filings: buildFilings(entries, [...books.contracts, ...inbox.suggestions], knowledge) }
}
