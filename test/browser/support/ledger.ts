import { readFileSync } from 'node:fs'
import { createOwner, type Owner, type OwnerProfile } from './owner'
import type { StandIn } from './standIn'

/** Creates the owner of `test/data/ledgers/<ledgerName>.json` with its properties and bank, and sets the clock to its last date. */
export const createLedgerOwner = async (standIn: StandIn, ledgerName: string, profile: OwnerProfile = {}) => {
  const ledger = JSON.parse(readFileSync(`test/data/ledgers/${ledgerName}.json`, 'utf8'))
  await standIn.setClock(ledger.today)
  const owner = await createOwner(standIn, { name: ledger.accounts[0].ownerName, ...profile })
  for (const { name, street, postcode, city, units } of ledger.truth.properties) {
    await owner.post('/properties', { name, street, postcode, city, units })
  }
  await owner.setBankAccounts(ledger.accounts, 'Sparkasse Pleißenaue')
  await owner.connectBank()
  return owner
}

export const acceptDetections = async (owner: Owner, { excludedCounterparty = '' } = {}) => {
  const detections = await owner.list('/detections')
  const ids = detections.filter(({ counterparty }) => counterparty !== excludedCounterparty).map(({ id }) => id)
  await owner.post('/detections', { ids })
  // Reading the current rent periods raises the missing-rent alerts.
  const { today } = await owner.get('/info')
  await owner.list(`/rent-periods?month=${today.slice(0, 7)}`)
}
