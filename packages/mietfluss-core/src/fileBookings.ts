import type { Books } from './books'
import { fileEntries } from './categorising/filing'
import { weigh } from './categorising/weigh'
import type { Filed } from './derived'
import { findAgreements } from './detection/agreements'
import { standingReader } from './detection/endings'
import { fillInbox } from './detection/inbox'
import { linkBookings } from './detection/links'
import { formSeries } from './detection/series'
import { readEvidence } from './evidence/readEvidence'
import { printedPartsReader } from './loans/printedParts'
import { propertyAssigner } from './properties/assignProperties'
import { locate } from './properties/places'
import { survey } from './properties/surroundings'

/** Gives each booking its category, parts, property and contract, and finds the contracts to suggest. See docs/categorising.md. */
export const fileBookings = (books: Books): Filed => {
  const evidence = readEvidence(books)
  const locations = locate(books, evidence)
  const entries = weigh(books, evidence, locations)
  const series = formSeries(entries)
  const surroundings = survey(books, entries, series)
  const detected = findAgreements(books, series, surroundings)
  const links = linkBookings(entries, detected, surroundings)
  const knowledge = {
    surroundings,
    detected,
    links,
    assigner: propertyAssigner(books, entries, detected.agreements, surroundings),
    standingOf: standingReader(books, entries, series, surroundings),
    printedPartsOf: printedPartsReader(),
  }
  const inbox = fillInbox(knowledge)
  return { ...inbox, filings: fileEntries(entries, [...books.contracts, ...inbox.suggestions], knowledge) }
}
