import { BIRKEN, contract, file, ibanOf, LINDEN, monthly, privateLife, property } from './scene'

/** Files a monthly series next to a tenant and a mortgage that both name the property. */
const fileSeries = (euros: number | number[], counterparty: string | null, remittance: string, units = ['EG']) => {
  const { filings: [filing], suggestions } = file([
    ...monthly(euros, counterparty, remittance),
    ...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12 EG'),
    ...monthly(-800, 'Musterbank', 'Darlehen 600123 Lindenstr. 12'),
    ...privateLife(),
  ], { properties: [{ ...LINDEN, units }] })
  return { category: filing!.category, type: suggestions.find(({ id }) => id === filing!.contractId)?.type }
}

test.each([
  [437.8, 'Finanzamt', 'FB 46118', 'other'],
  [88, 'Elbe Netz GmbH', 'Gutschrift Abschlag Lindenstr. 12', 'other'],
  [150, 'Heinz Bruns', 'Pacht Weide', 'other'],
  [400, 'Lukas Held', 'Miete und Essen', 'other'],
  [300, 'Kai Brink', 'Rate wie vereinbart', 'unassigned'],
  [90, 'Anna Reh', 'Oboe Paul', 'unassigned'],
  [[4100, 4180, 4050, 4120], 'Seelotsen Nord', 'April', 'unassigned'],
  [590, 'Bundeskasse Trier BVA', 'Trennungsgeld Unterkunft', 'other'],
  [-14, null, 'Zinsen', 'other'],
  [-712, 'Finanzamt', 'StNr 461189 E', 'other'],
  [-1104, 'SVS Landesstelle', 'Einzug OG/000695901 Vorschreibung', 'other'],
  [-610, 'Sparkasse Nord', 'Darlehen 6123456 Praxis', 'other'],
  [-990, 'Sparkasse Nord', 'Baudarlehen 6123456 privat', 'other'],
])('%j a month with %s for "%s" is no contract', (euros, counterparty, remittance, category) => {
  expect(fileSeries(euros, counterparty, remittance)).toEqual({ category, type: undefined })
})

test.each([
  [780, 'Kontor Mietverwaltung', 'Weiterleitung Lindenstr. 12', 'lease'],
  [780, 'Kontor Hausverwaltung', 'Abrechnung Lindenstr. 12', 'lease'],
  [780, 'Elektro Funke GmbH', 'Dauerrechnung Laden', 'lease'],
  [640, 'Kai Ott', 'Wohnung inkl. Küche', 'lease'],
  [640, 'Kai Wiese', 'Miete Wiese', 'lease'],
  [485, 'Kai Ott', 'Ott 1 re', 'lease'],
  [385, 'Kai Ott', 'Ott Dach', 'lease'],
  [640, 'Kai Ott', 'Miehte', 'lease'],
  [-612, 'Förderbank Nord', 'Vertrag 81005 Lindenstr. 12', 'loan'],
  [-700, 'ING', 'Rate 123456 Lindenstr. 12', 'loan'],
  [-700, null, 'Einzug Rate Lindenstr. 12', 'loan'],
  [-700, 'Ärztebank eG', 'Vertrag 4771 Kapitalanlage', 'loan'],
  [-212, 'Skyline GmbH', 'Service charge Lindenstr. 12 apt 5', 'maintenance_fee'],
  [-300, 'WEG Lindenstr. 12', 'Hausgeld inkl. Darlehensrate', 'maintenance_fee'],
  [-300, 'EG Lindenstraße 12', 'Top 4', 'maintenance_fee'],
])('%d a month with %s for "%s" is a %s', (euros, counterparty, remittance, type) => {
  expect(fileSeries(euros, counterparty, remittance, ['EG', 'OG']).type).toBe(type)
})

test.each([
  ['Alpen Versicherung', 'Eigenheim Polizze Lindenstr. 12'],
  ['Stadtkasse', 'Abgabenkonto 4418 Grundsteuer'],
  ['Kontor Immobilien', 'Verwaltung Lindenstr. 12'],
  ['Kontor Immobilien', 'Gebühr Lindenstr. 12'],
  ['Jonas Albers', 'Mülltonnen rausstellen'],
])('a monthly payment to %s for "%s" is an operating cost', (counterparty, remittance) => {
  expect(fileSeries(-35, counterparty, remittance)).toEqual({ category: 'operating_cost', type: undefined })
})

test('a loan for an unknown purpose is not counted while its lender\'s other loan names the property', () => {
  expect(fileSeries(-412, 'Musterbank', 'Darlehen 6123456 Abfüllautomat')).toEqual({ category: 'unassigned', type: 'loan' })
})

test('two monthly bookings with one loan number are its interest and principal if one names its part', () => {
  const bookings = [...monthly([-201, -200], 'Musterbank', 'Zinsen Darlehen 600123'), ...monthly([-299, -300], 'Musterbank', 'Einzug Darlehen 600123')]
  expect(file(bookings).suggestions).toMatchObject([{ terms: [{ interestCents: 20000, principalCents: 30000 }] }])
})

test('a count of months after a street is no house number', () => {
  expect(file(monthly([135, 0, 0, 135], 'Kai Ott', 'Garage Lindenstr. 3 Monate'), { properties: [LINDEN, BIRKEN] }).suggestions).toMatchObject([{ propertyId: 'linden' }])
})

test('the owner\'s home is recognised when the only property has no address', () => {
  const ownTax = monthly(-90, 'Stadtkasse', 'Grundsteuer Amselhalde 2')
  const bookings = [...ownTax, ...monthly(-80, 'Elbenergie', 'Abschlag Amselhalde 2'), ...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12'), ...privateLife()]
  expect(file(bookings, { properties: [property('flat', null)] }).filings[0]!.category).toBe('other')
})

test('a rented room at the workplace does not make the owner\'s house a let property', () => {
  const bookings = [
    ...monthly(-1265, 'Musterbank', 'Hausfinanzierung Amselhalde 2'),
    ...monthly(-80, 'Elbenergie', 'Abschlag Amselhalde 2'),
    ...monthly(-340, 'Erich Voll', 'Miete Zimmer'),
    ...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12'),
    ...privateLife(),
  ]
  expect(file(bookings, { properties: [LINDEN] }).amounts).toEqual([950])
})

test('a joint account continues the lease of two separate payers', () => {
  const bookings = [
    ...monthly([900, 900, 900], 'Jonas Albers', 'Miete Lindenstr. 12'),
    ...monthly([650, 650, 650], 'Eva Brandt', 'Miete Lindenstr. 12'),
    ...monthly([1550, 1550, 1550], 'J. Albers & E. Brandt-Albers', 'Miete Lindenstr. 12', { from: '2026-10' }),
  ]
  expect(file(bookings, { properties: [{ ...LINDEN, units: ['WE 5'] }] }).suggestions).toMatchObject([{ amountCents: 155000, endDate: null }])
})

test.each(['2026-07-01', '2026-12-01'])('a lease saved from %s does not claim a neighbour with the same surname and rent', (startDate) => {
  const bookings = [...monthly([950, 950, 950, 950, 950], 'Jonas Albers', 'Miete'), ...monthly(950, 'Katrin Albers', 'Miete')]
  const { filings } = file(bookings, { contracts: [contract({ startDate, counterpartyIban: ibanOf('Jonas Albers') })] })
  expect(filings.at(-1)!.contractId).toMatch(/^suggestion/)
})

test('two payments in one calendar month are no contract', () => {
  expect(file([...monthly([600], 'Jonas Albers', ''), ...monthly([600], 'Jonas Albers', '', { day: 30 })]).suggestions).toEqual([])
})

test('a zero-padded unit number selects the property that has the number in its name', () => {
  const properties = [2, 7].map((number) => property(`flat ${number}`, 'Lindenstraße 12', { name: `Linden Nr. ${number}` }))
  expect(file(monthly(-250, 'WEG Lindenstr. 12', 'Hausgeld VE 0007'), { properties }).suggestions).toMatchObject([{ propertyId: 'flat 7' }])
})

test('house numbers with letters belong to the address without a letter', () => {
  const bookings = ['10a', '10b', '10'].flatMap((number, index) => monthly(700 + index, ['Kai Ott', 'Eva Brandt', 'Mia Falk'][index]!, `Miete Deichweg ${number}`))
  expect(file(bookings).suggestions.map(({ address }) => address)).toEqual(Array(3).fill('Deichweg 10'))
})

test.each([
  [60, 'Kai Ott', 'Scheunenplatz Wohnmobil', 'rent'],
  [420, 'Nordlicht Stiftung', 'Stipendium Miete Ott', 'rent'],
  [420, 'Nordlicht Stiftung', 'Stipendium', 'other'],
])('a monthly %d from %s for "%s" has the category %s', (euros, payer, text, category) => {
  expect(file([...monthly(euros, payer, text), ...privateLife()]).filings[0]).toMatchObject({ category })
})

test('a keyword inside a street name without a house number is ignored', () => {
  expect(file([...monthly(60, 'Kai Ott', 'Garage Ferienparkweg'), ...privateLife()]).amounts).toEqual([60])
})

test('lighting for common areas is an operating cost on a private account', () => {
  expect(file([...monthly(-19, 'Funke AG', 'Flurbeleuchtung'), ...privateLife()]).filings[0]).toMatchObject({ category: 'operating_cost' })
})

test('a disputed direct debit returns the maintenance fee', () => {
  const bookings = [...monthly([0, 210], 'Hausverwaltung Ost', 'Lastschriftwiderspruch Lindenstr. 12', { day: 8 }), ...monthly(-210, 'Hausverwaltung Ost', 'Hausgeld')]
  expect(file(bookings).filings[0]).toMatchObject({ category: 'maintenance_fee', role: 'return' })
})

test.each([
  ['KZVK Rheinland-Westfalen', '4418822 11/2026'],
  ['Bayerische Versorgungskammer', '4418822'],
  ['Architektenversorgung', '4418822'],
  ['BG ETEM', '4418822'],
  ['NLBV', '4418822'],
  ['Nordwerk AG', 'Hinterbl.-Vers. 441882'],
  ['Nordwerk AG', 'Versorg.Bez. 11/26'],
  ['Sabine Roth', 'Versorgungsausgleich'],
  ['Bundesagentur für Arbeit', 'Gründungszuschuss'],
  ['Landeshauptkasse', 'BAföG 4418822'],
])('a pension or benefit from %s for "%s" is no lease, although no units are listed', (counterparty, remittance) => {
  expect(fileSeries(388.1, counterparty, remittance, [])).toEqual({ category: 'other', type: undefined })
})

test.each([
  ['Kai Ott', 'Miete, BAföG kam spät'],
  ['BG ETEM', 'Miete Büro'],
])('rent from %s for "%s" is a lease despite an income keyword', (counterparty, remittance) => {
  expect(fileSeries(388.1, counterparty, remittance, [])).toEqual({ category: 'rent', type: 'lease' })
})
