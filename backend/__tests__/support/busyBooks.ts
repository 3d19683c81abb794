import { readFile } from 'node:fs/promises'
import { bankAccount, banking, entry } from './banks'

const MONTHS = ['08', '09', '10', '11']
const rentFrom = (debtorName: string, iban: string, amount: string) =>
  MONTHS.map((month) => entry(`2026-${month}-03`, amount, { debtorName, debtorAccount: { iban } }))

/** Has an owner use every part of the product, through the API, in December 2026. */
export const fillBooks = async (server, owner) => {
  const { putBank, connect } = banking(server)
  const plumber = { debtorName: undefined, debtorAccount: undefined, creditorName: 'Sanitär Öztürk', remittanceInformationUnstructured: 'RE "4711"' }
  const bankId = putBank([bankAccount([
    entry('2026-07-01', '-240.50', plumber),
    ...rentFrom('Jonas Albers', 'DE02120300000000202051', '950.00'),
    ...rentFrom('Petra Lindner', 'DE02500105170137075030', '610.00'),
    ...rentFrom('Karim Saad', 'DE02100500000054540402', '480.00'),
  ])])
  const connection = await connect(owner, bankId)
  const flat = await owner.post('/properties', { name: 'Flat A', street: 'Ahornsteig 12', units: ['Left', 'Right'] })
  await owner.post('/addresses', { street: 'Birkenweg 3', use: 'home' })

  const [accepted, dismissed, assigned] = (await owner.list('/detections')).sort((a, b) => b.amountCents - a.amountCents)
  const lease = await owner.post(`/detections/${accepted.id}/accept`, { propertyId: flat.id, baseRentCents: 80_000, utilitiesCents: 15_000, dueDay: 3 })
  await owner.post(`/detections/${dismissed.id}/dismiss`)
  await owner.post(`/detections/${assigned.id}`, { propertyId: flat.id })
  await owner.post(`/rent-periods/${(await owner.list('/rent-periods?month=2026-11'))[0].id}`, { manual: true })

  const [repair] = await owner.list('/transactions?month=2026-07')
  await owner.post(`/transactions/${repair.id}`, { category: 'operating_cost', propertyId: flat.id, applyToSimilar: true })
  await owner.post('/transactions', { bookingDate: '2026-11-20', amountCents: -1999, counterparty: 'Baumarkt', category: 'operating_cost', propertyId: flat.id })

  const upload = new FormData()
  upload.set('file', new Blob([await readFile('test/data/statements/sparkasse.csv')]), 'sparkasse.csv')
  await owner.post('/statements', upload)
  await owner.post('/account/email-code')
  return { bankId, connection, flat, lease, repair }
}
