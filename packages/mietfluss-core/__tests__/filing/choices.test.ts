import { likenessReference } from '../../src'
import { BIRKEN, booking, contract, file, LINDEN, monthly } from './scene'

const properties = [LINDEN, BIRKEN]
const lease = contract({ propertyId: 'linden' })

describe('the owner\'s choice', () => {
  const chosen = (choice: object, text = 'Miete', name = 'Jonas Albers') =>
    file([booking('2026-12-02', 950, name, text, { choice })], { properties, contracts: [lease] }).filings[0]

  test('of another category takes a booking out of its lease, and leaves it its property', () => {
    expect(chosen({ category: 'operating_cost' })).toMatchObject({
      category: 'operating_cost', categorySource: 'user', contractId: null, propertyId: 'linden', parts: [{ category: 'operating_cost', amountCents: 95000 }],
    })
  })

  test('of "other" takes it out of the cash flow, unless a property is chosen too', () => {
    expect(chosen({ category: 'other' })!.propertyId).toBeNull()
    expect(chosen({ category: 'other', propertyId: 'birken' })!.propertyId).toBe('birken')
  })

  test('of no property or no contract is a choice too', () => {
    expect(chosen({ propertyId: null })).toMatchObject({ propertyId: null, contractId: 'saved', toReview: false })
    expect(chosen({ contractId: null })).toMatchObject({ contractId: null, role: null })
  })

  test('of a contract brings its category, parts and property', () => {
    expect(chosen({ contractId: 'saved' }, 'Geschenk', 'Oma Erna')).toMatchObject({
      category: 'rent', role: 'regular', propertyId: 'linden', reason: { category: 'linked', split: 'lease_ratio' },
    })
  })

  test('of a suggestion outlasts the import of older bookings', () => {
    const rents = monthly(700, 'Eva Brandt', 'Miete')
    const linked = booking('2026-12-05', 50, 'Oma Erna', '', { choice: { contractId: file(rents.slice(3)).suggestions[0]!.id } })
    const { of, suggestions } = file([linked, ...rents])
    expect(of(linked).contractId).toBe(suggestions[0]!.id)
  })

  test('on the Rent Board makes rent of a settlement', () => {
    const one = booking('2026-12-02', 950, 'Oma Erna', 'Nebenkostenabrechnung')
    const rentChoices = [{ contractId: 'saved', month: '2026-12', manual: false, transactionIds: [one.id] }]
    expect(file([one], { contracts: [lease], rentChoices }).of(one)).toMatchObject({ category: 'rent', contractId: 'saved', role: 'regular' })
  })

  test('of a property for a suggestion reaches its bookings', () => {
    const rents = monthly(700, 'Eva Brandt', 'Miete')
    const { filings, suggestions } = file(rents, { properties, suggestionChoices: [{ bookingId: rents[2]!.id, propertyId: 'birken' }] })
    expect([suggestions[0]!.propertyId, filings[5]!.propertyId]).toEqual(['birken', 'birken'])
  })
})

test('shares carry their own property and category, as long as they add up', () => {
  const shares = [
    { category: 'operating_cost' as const, amountCents: -20000, propertyId: 'linden', repair: false },
    { category: 'operating_cost' as const, amountCents: -70000, propertyId: 'birken', repair: true },
  ]
  const divided = (euros: number) => file([booking('2026-03-02', euros, 'Saxonia', 'Beitrag', { choice: { shares } })], { properties }).filings[0]
  expect(divided(-900)).toMatchObject({ parts: shares, propertyId: 'birken', toReview: false, reason: { category: 'divided' } })
  expect(divided(-950)).toMatchObject({ parts: [{ amountCents: -95000 }], toReview: true })
})

test('an entry by hand joins its lease, and makes no suggestion or rule', () => {
  const cash = (name: string) => monthly(950, name, '', { accountId: null, counterpartyIban: null, choice: { category: 'rent' } })
  const { filings, suggestions } = file([...cash('Jonas Albers'), ...cash('Eva Brandt')], { properties, contracts: [lease] })
  expect(filings[0]).toMatchObject({ contractId: 'saved', propertyId: 'linden', likeness: null, reason: { category: 'entered' } })
  expect(suggestions).toEqual([])
})

describe('an owner\'s rule', () => {
  const tax = (day: string, number: string, more = {}) => booking(day, -80, 'Stadtkasse', `Grundsteuer ${day.slice(5, 7)}/2026 Kassenzeichen ${number}`, { mandateId: 'M1', ...more })

  test('reaches one house\'s tax and not the other\'s, and ranks below a direct choice', () => {
    const bookings = [tax('2026-05-15', '5.7354.7992'), tax('2026-08-15', '5.7354.7992', { choice: { propertyId: 'linden' } }), tax('2026-05-15', '5.3926.2049')]
    const likeness = file([tax('2026-02-15', '5.7354.7992')]).filings[0]!.likeness!
    expect(file(bookings, { properties, rules: [{ id: 'r', likeness, propertyId: 'birken' }] }).filings).toMatchObject([
      { propertyId: 'birken', ruleId: 'r', reason: { property: 'rule' } }, { propertyId: 'linden' }, { propertyId: null, ruleId: null },
    ])
    expect(likenessReference(bookings[0]!)).toBe('5.7354.7992')
  })

  test.each([
    [-200, 'Sanitär Quell', 'Rechnung 78936', 'Rechnung 74150 Armatur', true],
    [950, 'Jonas Albers', 'Miete Mai Lindenstr. 12', 'Juni', true],
    [950, 'Jonas Albers', 'Miete', 'Kaution', false],
    [-80, 'Stadtkasse', 'Grundsteuer Lindenstr. 12', 'GRUNDSTEUER LINDENSTRASSE 12', true],
    [-80, 'Stadtkasse', 'Grundsteuer Lindenstr. 12', 'Grundsteuer Birkenweg 3', false],
    [-80, null, 'Entgeltabrechnung siehe Anlage', 'Teilzahlung Darlehen', false],
  ])('takes %d with %s for "%s" and "%s" as similar: %s', (euros, name, one, other, similar) => {
    const [a, b] = file([booking('2026-05-02', euros, name, one), booking('2026-06-02', euros, name, other)]).filings
    expect(a!.likeness === b!.likeness).toBe(similar)
  })

  test('that calls a series rent gets it suggested, and one that calls it private withdraws it', () => {
    const amountsWith = (text: string, category: 'rent' | 'other') => {
      const bookings = monthly(400, 'Tom Held', text)
      return file(bookings, { rules: [{ id: 'r', likeness: file(bookings).filings[0]!.likeness!, category }] }).amounts
    }
    expect([amountsWith('Kostgeld', 'rent'), amountsWith('Miete', 'other')]).toEqual([[400], []])
  })
})
