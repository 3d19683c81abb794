import { booked, giveAccount, landlord, monthly, SHOP, TENANT } from './support/landlord'
import { testServer } from './support/testServer'

const server = testServer()
const amounts = async (owner, query) => (await owner.list(`/transactions?${query}`)).map(({ amountCents }) => amountCents)

describe('the list', () => {
  test('pages newest first through bookings of one day, each once', async () => {
    const { owner } = await landlord(server, [1, 2, 3, 4, 5].map((cents) => booked(cents === 1 ? '2026-12-02' : '2026-12-01', -cents, SHOP)))
    const seen = []
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(`/transactions?limit=2&cursor=${cursor}`)
      seen.push(page.items.map(({ amountCents }) => amountCents))
      cursor = page.nextCursor
    }
    expect(seen).toEqual([[-1, -5], [-4, -3], [-2]])
  })

  test('every figure of the cash flow is the sum of a filter', async () => {
    const { owner, flat, accountId } = await landlord(server, [
      ...monthly(['10', '11'], 95000, TENANT, 'Miete'),
      booked('2026-11-15', -8000, { counterparty: 'Stadtkasse', counterpartyIban: null }, 'Grundsteuer Ahornsteig 12'),
      booked('2026-11-16', -500, SHOP),
    ])
    await giveAccount(owner, [booked('2026-11-03', 70000, TENANT, 'Miete Ahornsteig 12')], { currency: 'CHF' })
    expect(await owner.get('/cash-flow?month=2026-11')).toMatchObject({
      incomeCents: 95000,
      expensesCents: -8000,
      netCents: 87000,
      byCategory: { rent: 95000, operating_cost: -8000 },
      properties: [{ propertyId: flat.id, netCents: 87000, count: 2 }],
      withoutProperty: { netCents: -500, count: 1 },
      otherCurrencies: ['CHF'],
    })
    expect(await amounts(owner, 'month=2026-11&propertyId=any&flow=income')).toEqual([95000])
    expect(await amounts(owner, `month=2026-11&propertyId=${flat.id}&category=operating_cost`)).toEqual([-8000])
    expect(await amounts(owner, 'month=2026-11&propertyId=none')).toEqual([-500])
    expect(await amounts(owner, `month=2026-11&accountId=${accountId}`)).toEqual([-500, -8000, 95000])
    expect((await owner.get('/cash-flow?month=2026-12')).months.map(({ netCents }) => netCents)).toEqual([...Array(9).fill(0), 95000, 87000, 0])
  })
})

describe('a correction', () => {
  const scene = async () => {
    const made = await landlord(server, [booked('2026-11-20', -30000, SHOP), booked('2026-06-05', -1200, SHOP)])
    return { ...made, path: `/transactions/${(await made.owner.list('/transactions'))[0].id}` }
  }

  test('holds until it is reset', async () => {
    const { owner, flat, path } = await scene()
    const automatic = await owner.get(path)
    expect(await owner.post(path, { category: 'operating_cost', propertyId: flat.id }))
      .toMatchObject({ category: 'operating_cost', categorySource: 'user', propertyId: flat.id, chosen: true })
    expect(await owner.post(path, { reset: true })).toEqual(automatic)
  })

  test('that became a rule is listed with its own transaction count', async () => {
    const { owner } = await landlord(server, [booked('2026-11-02', -100, SHOP), booked('2026-11-03', -200, SHOP), booked('2026-11-04', -300, TENANT)])
    const [tenantTransaction, shopTransaction] = await owner.list('/transactions')
    await owner.post(`/transactions/${tenantTransaction.id}`, { category: 'other', applyToSimilar: true })
    await owner.post(`/transactions/${shopTransaction.id}`, { category: 'other', applyToSimilar: true })
    expect(await owner.list('/rules')).toMatchObject([{ transactionCount: 2 }, { transactionCount: 1 }])
  })

  test('can become a rule for similar and future bookings, which can be deleted', async () => {
    const { owner, path } = await scene()
    expect(await owner.post(path, { category: 'operating_cost', applyToSimilar: true })).toMatchObject({ similarCount: 1 })
    await giveAccount(owner, [booked('2026-12-01', -700, SHOP)], { iban: null })
    expect(await amounts(owner, 'category=operating_cost')).toEqual([-700, -30000, -1200])

    const [rule] = await owner.list('/rules')
    expect(rule).toMatchObject({ counterparty: SHOP.counterparty, category: 'operating_cost', transactionCount: 3 })
    await owner.delete(`/rules/${rule.id}`)
    expect(await amounts(owner, 'category=operating_cost')).toEqual([-30000])
  })

  test('is not offered for a booking that has a category of the owner\'s own', async () => {
    const { owner, path } = await scene()
    await owner.post(`/transactions/${(await owner.list('/transactions'))[1].id}`, { category: 'other' })
    expect(await owner.get(path)).toMatchObject({ similarCount: 0 })
  })

  test('cannot alter or delete what the bank says', async () => {
    const { owner, path } = await scene()
    expect(Object.keys((await owner.send('POST', path, { amountCents: -1 })).body.error.fields)).toEqual(['amountCents'])
    expect((await owner.send('DELETE', path)).status).toBe(400)
  })

  test('divides a booking over properties only in parts that add up', async () => {
    const { owner, flat, path } = await scene()
    const house = await owner.post('/properties', { name: 'House' })
    const shares = (cents) => [
      { category: 'operating_cost', amountCents: -10000, propertyId: flat.id },
      { category: 'maintenance_fee', amountCents: cents, propertyId: house.id },
    ]
    expect(Object.keys((await owner.send('POST', path, { shares: shares(-19999) })).body.error.fields)).toEqual(['shares'])

    expect((await owner.post(path, { shares: shares(-20000) })).parts).toMatchObject(shares(-20000))
    expect((await owner.get('/cash-flow?month=2026-11')).properties).toMatchObject([{ netCents: -10000 }, { netCents: -20000 }])
    expect(await amounts(owner, `propertyId=${flat.id}&category=operating_cost`)).toEqual([-30000])
    expect(await amounts(owner, `propertyId=${flat.id}&category=maintenance_fee`)).toEqual([])
    expect((await owner.post(path, { shares: null })).parts).toHaveLength(1)
  })

  test('made many times at once loses none', async () => {
    const { owner } = await landlord(server, Array.from({ length: 12 }, (_, index) => booked('2026-11-20', -100 - index, SHOP)))
    await Promise.all((await owner.list('/transactions')).map(({ id }) => owner.post(`/transactions/${id}`, { category: 'interest' })))
    expect(await amounts(owner, 'category=interest')).toHaveLength(12)
  })
})

test('an entry by hand counts, is found, and can be changed and deleted', async () => {
  const { owner, flat } = await landlord(server)
  const entry = { bookingDate: '2026-11-04', amountCents: -4500, counterparty: 'Locksmith', category: 'operating_cost', propertyId: flat.id }
  const { id } = await owner.post('/transactions', entry)
  expect((await owner.get('/cash-flow?month=2026-11')).netCents).toBe(-4500)

  await owner.post(`/transactions/${id}`, { bookingDate: '2026-10-04', counterparty: 'Glazier' })
  expect([await amounts(owner, 'search=locksmith'), await amounts(owner, 'search=glazier')]).toEqual([[], [-4500]])
  expect((await owner.get('/cash-flow?month=2026-11')).months.slice(-2)).toMatchObject([{ netCents: -4500 }, { netCents: 0 }])

  await owner.delete(`/transactions/${id}`)
  expect([await owner.list('/transactions'), await owner.rows.transactionBlocks.count(), await owner.rows.monthTotals.count()]).toEqual([[], 0, 0])
})

test('an unconnected account goes with its bookings, and never shows its whole IBAN', async () => {
  const { owner, accountId } = await landlord(server, [booked('2026-11-20', -300, SHOP)])
  expect(await owner.list('/accounts')).toMatchObject([{ ibanMasked: 'DE•• •••• •••• 3000', dataFrom: '2026-01-01' }])
  await owner.delete(`/accounts/${accountId}`)
  expect([await owner.list('/accounts'), await owner.list('/transactions')]).toEqual([[], []])
})
