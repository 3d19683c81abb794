import { test as base } from './fixtures'
import { acceptDetections, createLedgerOwner } from './ledger'
import type { Owner } from './owner'
import { loadRouteParams, type RouteParams } from './screens'

/** The last date of `test/data/ledgers/showcase.json`. */
const SHOWCASE_DATE = '2026-12-09'

interface Showcase {
  owner: Owner
  routeParams: RouteParams
}

/** A test whose `owner` has the showcase ledger. Each worker seeds it once, so a test must not modify its data. */
export const showcaseTest = base.extend<{ language: 'en' | 'de' }, { showcase: Showcase }>({
  language: ['en', { option: true }],

  showcase: [async ({ workerStandIn }, use) => {
    const owner = await createLedgerOwner(workerStandIn, 'showcase')
    await acceptDetections(owner, { excludedCounterparty: 'WEG Am Kanalbogen 7' })
    await use({ owner, routeParams: await loadRouteParams(owner) })
  }, { scope: 'worker', timeout: 180_000 }],

  owner: async ({ standIn, showcase, language }, use) => {
    await standIn.setClock(SHOWCASE_DATE, '10:05')
    await showcase.owner.post('/account', { language })
    await use(showcase.owner)
  },
})
