import { BIRKEN, booking, contract, file, LINDEN, monthly, privateLife } from './scene'

const detectAmounts = (units: readonly string[], ...series: (readonly [number | number[], string, string])[]) =>
  file([...series.flatMap((payments) => monthly(...payments)), ...privateLife()], { properties: [{ ...LINDEN, units: [...units] }] }).amounts

test.each([
  ['a shop and a flat of one tenant', ['Laden', 'OG'], [640, 'Ali Kaya', 'Miete Wohnung'], [780, 'Ali Kaya', 'Miete Laden']],
  ['namesakes who each have a listed flat', ['EG', 'OG'], [600, 'Kai Müller', 'Miete'], [600, 'Anna Müller', 'Miete']],
  ['namesakes with a garage each', [], [50, 'Kai Müller', 'Garage'], [50, 'Anna Müller', 'Garage']],
  ['flatmates whose rooms are listed', ['Zimmer A', 'Zimmer B'], [400, 'Kai Ott', 'Miete WG'], [420, 'Eva Brandt', 'Miete WG']],
] as const)('%s are two contracts', (_, units, first, second) => {
  expect(detectAmounts(units, first, second)).toEqual([first[0], second[0]])
})

test.each([
  ['numbered rooms of the only listed flat', [400, 'Kai Ott', 'Miete Zimmer 1'], [420, 'Eva Brandt', 'Miete Zimmer 2']],
  ['named rooms of the only listed flat', [395, 'Kai Ott', 'Erkerzimmer'], [365, 'Eva Brandt', 'Studentenzimmer']],
  ['benefits for two members of a household', [300, 'Jobcenter', 'Miete Ott Kai BG 1234567'], [300, 'Jobcenter', 'Miete Ott Eva BG 1234567']],
  ['a fee and its reserve', [-260, 'WEG Lindenstr. 12', 'Hausgeld'], [-60, 'WEG Lindenstr. 12', 'Erhaltungsrücklage']],
] as const)('%s are one contract', (_, first, second) => {
  expect(detectAmounts(['WE 1'], first, second)).toEqual([Math.abs(first[0] + second[0])])
})

test('a rent rise paid by a second standing order belongs to the lease', () => {
  expect(detectAmounts(['WE 1'], [800, 'Kai Ott', 'Miete'], [[0, 0, 0, 30, 30, 30], 'Kai Ott', 'Miete'])).toEqual([830])
})

test.each([
  ['the child whom a parent named', 'Gerd Kranz', 'Miete Paula Lindenstr. 12', 'Paula Wolter'],
  ['the tenant under a new surname', 'Carolin Duf', 'Miete Lindenstr. 12', 'Carolin Maier'],
])('%s continues the lease at a higher rent', (_, earlierPayer, earlierText, laterPayer) => {
  expect(detectAmounts(['WE 1'], [[600, 600, 600], earlierPayer, earlierText], [[0, 0, 0, 650, 650, 650], laterPayer, 'Miete Lindenstr. 12'])).toEqual([650])
})

test('a bank\'s boilerplate does not join the clients of two offices', () => {
  const payments = [['Jobcenter', 'Haddou'], ['Sozialamt', 'Qualmann'], ['Kai Ott', ''], ['Eva Brandt', ''], ['Mia Falk', '']]
  const series = payments.map(([payer, client], index) => [500 + index * 100, payer!, `Zahlungseingang Miete ${client}`] as const)
  expect(detectAmounts([], ...series)).toEqual([500, 600, 700, 800, 900])
})

test('a relative\'s one-off payment of arrears belongs to the running lease', () => {
  const bookings = [...monthly([430, 430, 430], 'Kai Ott', 'Miete Whg 8'), booking('2026-11-17', 860, 'Silke Ott', 'Kai Ott Whg 8 Oktober November')]
  expect(file(bookings).suggestions).toMatchObject([{ endDate: null, transactionIds: bookings.map(({ id }) => id) }])
})

test('a returned maintenance fee is not the tenant\'s rent', () => {
  const returnedFee = booking('2026-09-09', 227, 'Kontor Wohnbau', 'Rückleitung WE 1 Lindenstr. 12')
  const bookings = [returnedFee, ...monthly(-227, 'Kontor Wohnbau', 'BK Lindenstr. 12'), ...monthly(800, 'Kai Ott', 'Miete Lindenstr. 12')]
  expect(file(bookings, { properties: [{ ...LINDEN, units: ['WE 1'] }] }).of(returnedFee)).toMatchObject({ category: 'maintenance_fee', role: 'return' })
})

test('two payers whom a joint account names are one lease', () => {
  const refund = [[0, -119.74], 'Kai Ott und Eva Brandt', 'Guthaben Nebenkosten'] as const
  expect(detectAmounts([], [560, 'Kai Ott', 'Miete'], [420, 'Eva Brandt', 'Miete'], refund)).toEqual([980])
})

test('a share joins the payer who signs with the first name', () => {
  expect(detectAmounts([], [560, 'Kai Ott', 'Miete Kai'], [320, 'Eva Brandt', 'Miete Anteil'], [700, 'Mia Falk', 'Miete'])).toEqual([700, 880])
})

test.each([[[390]], [[190, 200]]])('a saved lease claims the payers of %j that complete its rent', (amounts) => {
  const coPayments = amounts.flatMap((euros, index) => monthly(euros, ['Eva Brandt', 'Kai Ott'][index]!, 'Miete'))
  const { amounts: suggestedAmounts } = file([...monthly(560, 'Jonas Albers', 'Miete'), ...coPayments, ...monthly(700, 'Mia Falk', 'Miete')], { contracts: [contract({})] })
  expect(suggestedAmounts).toEqual([700])
})

test('a payer who names another property\'s unit is no flatmate', () => {
  const bookings = [...monthly(590, 'Eva Brandt', 'Mietanteil Lindenstr. 12'), ...monthly(670, 'Kai Ott', 'Zimmer App. 208')]
  expect(file(bookings, { properties: [{ ...LINDEN, units: ['Whg 2'] }, { ...BIRKEN, units: ['App. 208'] }] }).amounts).toEqual([590, 670])
})

test('a contract entered by hand takes its payer out of an accepted suggestion', () => {
  const bookings = [...monthly(670, 'Kai Ott', 'Miete'), ...monthly(950, 'Jonas Albers', 'Miete')]
  const enteredByHand = contract({ id: 'entered', counterparty: 'Kai Ott', terms: [{ from: '2026-01', baseRentCents: 67000 }] })
  const { filings } = file(bookings, { contracts: [contract({ acceptedBookingIds: bookings.map(({ id }) => id) }), enteredByHand] })
  expect(filings[0]!.contractId).toBe('entered')
})

test('paying out a deposit\'s interest does not end the lease', () => {
  const bookings = [...monthly([800, 800, 800], 'Kai Ott', 'Miete'), booking('2026-11-12', -20, 'Kai Ott', 'Kautionszinsen')]
  expect(file(bookings).suggestions).toMatchObject([{ endDate: null }])
})

test.each([
  ['fee', 'Hausgeld', 'Hausverwaltung Ost'],
  ['mortgage', 'Baufinanzierung', 'Musterbank'],
])('a larger second %s without an address is not counted for the only flat', (_, keyword, payee) => {
  const bookings = [
    ...monthly(-900, payee, `${keyword} 600777`),
    ...monthly(-400, 'Kontor AG', `${keyword} Lindenstr. 12`),
    ...monthly(800, 'Kai Ott', 'Miete Lindenstr. 12'),
    ...privateLife(),
  ]
  expect(file(bookings, { properties: [{ ...LINDEN, units: ['WE 1'] }] }).filings[0]).toMatchObject({ category: 'unassigned', propertyId: null, toReview: true })
})

describe('without listed units', () => {
  const namesakes = [...monthly(600, 'Kai Müller', 'Miete'), ...monthly(600, 'Anna Müller', 'Miete')]
  const createSettlement = (euros: number, payer: string) => booking('2026-09-14', euros, payer, 'Nachzahlung Nebenkosten 2025')

  test('namesakes with separate settlements are two leases', () => {
    expect(file([...namesakes, createSettlement(120.4, 'Kai Müller'), createSettlement(61.15, 'Anna Müller')]).amounts).toEqual([600, 600])
  })

  test('namesakes who halve a settlement are one lease', () => {
    expect(file([...namesakes, createSettlement(61.16, 'Kai Müller'), createSettlement(61.15, 'Anna Müller')]).amounts).toEqual([1200])
  })

  test('a namesake who starts later is a second lease', () => {
    expect(detectAmounts([], [600, 'Kai Müller', 'Miete'], [[0, 0, 0, 600, 600, 600], 'Anna Müller', 'Miete'])).toEqual([600, 600])
  })

  test('a partner who takes over half of the rent stays in the lease', () => {
    expect(detectAmounts([], [[1200, 1200, 1200, 600, 600, 600], 'Kai Müller', 'Miete'], [[0, 0, 0, 600, 600, 600], 'Anna Müller', 'Miete'])).toEqual([1200])
  })

  test('rooms are separate leases if a deposit names a room number', () => {
    const rents = [...monthly(400, 'Kai Ott', 'WG-Zimmer'), ...monthly(420, 'Eva Brandt', 'WG-Zimmer')]
    expect(file([...rents, booking('2026-06-20', 800, 'Kai Ott', 'Kaution Zimmer 2')]).amounts).toEqual([400, 420])
  })
})

describe('beside a flat-share', () => {
  const units = ['EG', 'OG']
  const flatmates = [[400, 'Kai Ott', 'Anteil Lindenstr. 12'], [370, 'Eva Brandt', 'WG Lindenstr. 12']] as const

  test('a tenant who pays in two halves keeps a separate lease', () => {
    const halves = [[500, 'Kaya GmbH', 'Miete 1. Hälfte Lindenstr. 12'], [500, 'Kaya GmbH', 'Miete zweite Hälfte Lindenstr. 12']] as const
    expect(detectAmounts(units, ...flatmates, ...halves)).toEqual([770, 1000])
  })

  test('a neighbour at the same address keeps a separate lease', () => {
    expect(detectAmounts(units, ...flatmates, [950, 'Ali Kaya', 'Miete Lindenstr. 12'])).toEqual([770, 950])
  })
})

test('a flatmate joins a flat-share in which one payer replaced another', () => {
  const successivePayers = [...monthly([500, 500, 500], 'Eva Brandt', 'Miete'), ...monthly([0, 0, 0, 500, 500, 500], 'Mia Falk', 'Top 1, vorher Eva')]
  const flatmates = [...monthly(500, 'Kai Ott', 'Miete WG'), ...monthly(500, 'Tom Roth', 'Miete Top 1')]
  expect(file([...successivePayers, ...flatmates]).amounts).toEqual([1500])
})

test('two concurrent fees stay apart after a common earlier payment', () => {
  const payee = 'WEG Lindenstr. 12'
  const fees = [...monthly(-220, payee, 'Hausgeld', { mandateId: 'A' }), ...monthly(-240, payee, 'Hausgeld', { mandateId: 'B' })]
  expect(file([booking('2026-06-14', -900, payee, 'Zahlung'), ...fees]).amounts).toEqual([220, 240])
})

test('equal fees continue under a new manager who keeps the flat numbers', () => {
  const bookings = ['0405', '0607'].flatMap((flatNumber) => [
    ...monthly([-200, -200, -200], 'Hausverwaltung Ost', `Hausgeld 77/${flatNumber}`),
    ...monthly([0, 0, 0, -200, -200, -200], 'Kontor Verwaltung', `Hausgeld Whg ${flatNumber}`),
  ])
  expect(file(bookings).amounts).toEqual([200, 200])
})

test('a guardian\'s settlement goes to the lease whose surname it gives', () => {
  const settlement = booking('2026-09-14', -72.5, 'Betreuungsbüro Wend', 'Guthaben Nebenkosten Susemihl')
  const rents = [...monthly(455, 'Betreuungsbüro Wend', 'Miete Egon Susemihl'), ...monthly(423, 'Betreuungsbüro Wend', 'Miete Anna Qualmann')]
  const { of, filings } = file([...rents, settlement])
  expect(of(settlement)).toMatchObject({ role: 'extra', contractId: filings[0]!.contractId })
})
