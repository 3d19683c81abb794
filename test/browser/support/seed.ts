import { bankAccount, entry } from '../../../backend/__tests__/support/banks'
import type { Owner } from './owner'

export const TENANT = 'Jonas Albers'

export const buildRentEntry = (date: string, amount = '950.00') => entry(date, amount, { remittanceInformationUnstructured: 'Wohnung' })

export const buildDebitEntry = (creditorName: string, date: string, amount: string, remittance: string) => entry(date, amount, {
  debtorName: undefined,
  debtorAccount: undefined,
  creditorName,
  creditorAccount: { iban: 'DE02500105170137075030' },
  remittanceInformationUnstructured: remittance,
})

/** Two credits of 950.00 from the same IBAN, 31 days apart. */
export const RENT_ENTRIES = [buildRentEntry('2026-10-02'), buildRentEntry('2026-11-02')]

/** Replaces the booked entries at the owner's sandbox bank. The app receives them with the next sync. */
export const setBankEntries = (owner: Owner, entries: unknown[]) => owner.setBankAccounts([bankAccount(entries)])

/** Creates the property "Flat A" and connects an account that contains `entries`. */
export const seedFlat = async (owner: Owner, entries: unknown[] = RENT_ENTRIES) => {
  const property = await owner.post('/properties', { name: 'Flat A' })
  await setBankEntries(owner, entries)
  await owner.connectBank()
  return property
}

/** Extends `seedFlat` with an active lease: 800.00 + 150.00, due day 3, 5 grace days. December is unpaid. */
export const seedLeasedFlat = async (owner: Owner, entries: unknown[] = RENT_ENTRIES) => {
  const property = await seedFlat(owner, entries)
  const [detection] = await owner.list('/detections')
  await owner.post(`/detections/${detection.id}/accept`, { propertyId: property.id, baseRentCents: 80_000, utilitiesCents: 15_000, dueDay: 3, graceDays: 5 })
}
