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

describe('a link to a month that its contract no longer has', () => {
  it.each([
    { endDate: '2026-11-30' },
    { startDate: '2027-01-01' },
    { type: 'maintenance_fee', amountCents: 30000 },
  ])('has no effect after the change %j', async (change) => {
    const { owner, lease, transactionId } = await setUpLink()
    await owner.post(`/contracts/${lease.id}`, change)
    expect(await owner.get(`/transactions/${transactionId}`)).toMatchObject({ category: 'other', contractId: null })
  })

  it('applies again when the end of the lease is undone', async () => {
    const { owner, lease, transactionId, period } = await setUpLink()
    await owner.post(`/contracts/${lease.id}`, { endDate: '2026-11-30' })
    await owner.post(`/contracts/${lease.id}`, { endDate: null })
    expect((await period()).payments).toMatchObject([{ transactionId, linked: true }])
  })
})
