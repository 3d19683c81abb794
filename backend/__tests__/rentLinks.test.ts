import { SHOP } from './support/landlord'
import { letFlat, transfer, TWO_RENTS } from './support/letFlat'
import { testServer } from './support/testServer'

const server = testServer()

/** A third party's transfer that the owner has categorised as `other`, and then linked to December. */
const setUpLink = async () => {
  const scene = await letFlat(server, [...TWO_RENTS, transfer('2026-12-01', '900.00', 'Erstattung', SHOP)])
  const { owner, period } = scene
  const [{ id: transactionId }] = await owner.list('/transactions')
  const { id: periodId } = await period()
  await owner.post(`/transactions/${transactionId}`, { category: 'other' })
  await owner.post(`/rent-periods/${periodId}`, { transactionIds: [transactionId] })
  return { ...scene, transactionId, periodId }
}

describe('a candidate that is linked to another period', () => {
  const getNovemberCandidate = async ({ owner, period, transactionId }) =>
    (await owner.list(`/rent-periods/${(await period('2026-11')).id}/candidates`)).find((candidate) => candidate.transactionId === transactionId)

  it('names that period and its links', async () => {
    const scene = await setUpLink()
    expect((await getNovemberCandidate(scene)).linkedPeriod).toEqual({ id: scene.periodId, transactionIds: [scene.transactionId] })
  })

  it('omits the link of a deleted entry', async () => {
    const scene = await setUpLink()
    const { owner, flat, periodId, transactionId } = scene
    const entry = await owner.post('/transactions', { bookingDate: '2026-12-01', amountCents: 5000, counterparty: 'Cash', category: 'rent', propertyId: flat.id })
    await owner.post(`/rent-periods/${periodId}`, { transactionIds: [transactionId, entry.id] })
    await owner.send('DELETE', `/transactions/${entry.id}`)
    expect((await getNovemberCandidate(scene)).linkedPeriod.transactionIds).toEqual([transactionId])
  })
})
