import { booked, giveAccount, landlord, monthly, SHOP, TENANT } from './support/landlord'
import { testServer } from './support/testServer'

const server = testServer()
const ASSOCIATION = { counterparty: 'WEG Uferzeile 8', counterpartyIban: 'DE02300209000106531065' }

test('a property needs a name, and says so in the reader\'s language', async () => {
  const owner = await server.newOwner()
  const { status, body } = await owner.send('POST', '/properties', { name: '' }, { 'accept-language': 'de-AT,de;q=0.9' })
  expect([status, body.error.fields]).toEqual([400, { name: 'Bitte ausfüllen.' }])
})

test('a change touches only the fields given', async () => {
  const { owner, flat } = await landlord(server)
  await owner.post(`/properties/${flat.id}`, { city: 'Leipzig' })
  expect(await owner.list('/properties')).toEqual([{ ...flat, city: 'Leipzig' }])
})

test('repeating a swap of two unit labels does not swap the leases back', async () => {
  const { owner, flat } = await landlord(server)
  await owner.post('/contracts', { type: 'lease', ...TENANT, baseRentCents: 1, dueDay: 1, startDate: '2026-01-01', propertyId: flat.id, unit: 'Right' })
  const swap = { units: ['Right', 'Left'], renamedUnits: [{ from: 'Right', to: 'Left' }, { from: 'Left', to: 'Right' }] }
  await owner.post(`/properties/${flat.id}`, swap)
  await owner.post(`/properties/${flat.id}`, swap)
  expect(await owner.list('/contracts')).toMatchObject([{ unit: 'Left' }])
})

test.each([
  ['renamed', { units: ['Left', 'Attic'], renamedUnits: [{ from: 'Right', to: 'Attic' }] }, 'Attic'],
  ['swapped with another', { units: ['Right', 'Left'], renamedUnits: [{ from: 'Right', to: 'Left' }, { from: 'Left', to: 'Right' }] }, 'Left'],
  ['kept', { units: ['Right'] }, 'Right'],
  ['removed', { units: ['Left'] }, null],
  ['removed while another is added', { units: ['Left', 'Attic'] }, null],
])('a lease keeps its property and gets the correct unit when its unit is %s', async (_, change, expectedUnit) => {
  const { owner, flat } = await landlord(server)
  await owner.post('/contracts', { type: 'lease', ...TENANT, baseRentCents: 1, dueDay: 1, startDate: '2026-01-01', propertyId: flat.id, unit: 'Right' })
  await owner.post(`/properties/${flat.id}`, change)
  expect(await owner.list('/contracts')).toMatchObject([{ unit: expectedUnit, propertyId: flat.id }])
})

test('deleting a property unassigns what it had, and nothing falls to the remaining one', async () => {
  const { owner, flat, accountId } = await landlord(server, [
    ...monthly(['10', '11', '12'], 95000, TENANT, 'Miete'),
    booked('2026-11-15', -8000, { counterparty: 'Stadtkasse', counterpartyIban: null }, 'Grundsteuer'),
    booked('2026-11-16', -500, SHOP),
  ])
  await owner.post(`/accounts/${accountId}`, { propertyId: flat.id })
  await owner.post(`/detections/${(await owner.list('/detections'))[0].id}/accept`, { propertyId: flat.id })
  await owner.post(`/transactions/${(await owner.list('/transactions?search=söhne'))[0].id}`, { category: 'operating_cost', propertyId: flat.id })
  await owner.post('/properties', { name: 'Flat B' })
  expect(await owner.list(`/transactions?propertyId=${flat.id}`)).toHaveLength(5)

  await owner.delete(`/properties/${flat.id}`)
  expect(await owner.list('/transactions?propertyId=none')).toHaveLength(5)
  for (const path of ['/contracts', '/accounts', '/rent-periods?month=2026-12']) {
    expect(await owner.list(path)).toMatchObject([{ propertyId: null }])
  }
  expect((await owner.get('/cash-flow?month=2026-11')).netCents).toBe(0)
  expect((await owner.send('POST', `/properties/${flat.id}`, { name: 'Back' })).status).toBe(404)
})

test('an address that bookings name becomes a property, or the owner\'s home and back', async () => {
  const owner = await server.newOwner()
  await giveAccount(owner, monthly(['10', '11', '12'], -31000, ASSOCIATION, 'Hausgeld Uferzeile 8 WE 3'))
  const [{ address: street }] = await owner.list('/detections')
  expect(street).toBe('Uferzeile 8')

  const { homeId } = await owner.post('/addresses', { street, use: 'home' })
  expect([await owner.list('/detections'), await owner.list('/homes')]).toEqual([[], [{ id: homeId, street }]])
  expect(await owner.list('/transactions?category=other')).toHaveLength(3)

  await owner.delete(`/homes/${homeId}`)
  const { propertyId } = await owner.post('/addresses', { street, use: 'property' })
  expect(await owner.post('/addresses', { street, use: 'property' })).toMatchObject({ propertyId })
  expect(await owner.list('/detections')).toMatchObject([{ propertyId, address: null, question: null }])
})
