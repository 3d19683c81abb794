import { account, BIRKEN, booking, file, ibanOf, LINDEN, monthly, OWNER, privateLife } from './scene'

const FLAT = { ...LINDEN, units: ['WE 5'] }
const HOUSE = { ...LINDEN, units: ['EG', '1. OG', 'DG', 'Garage 1'] }

describe('a series', () => {
  test('of two like transfers a month apart is a lease', () => {
    const bookings = monthly([950, 950], 'Jonas Albers', 'Wohnung', { from: '2026-11' })
    const { suggestions, filings } = file(bookings, { properties: [FLAT] })
    expect(suggestions).toMatchObject([{
      type: 'lease', counterparty: 'Jonas Albers', counterpartyIban: ibanOf('Jonas Albers'), amountCents: 95000, intervalMonths: 1, dueDay: 3,
      startDate: '2026-11-01', endDate: null, propertyId: 'linden', unit: 'WE 5', months: ['2026-11', '2026-12'], question: null,
    }])
    expect(suggestions[0]!.id).toMatch(/^[\w-]{1,40}$/)
    expect(filings[0]).toMatchObject({ category: 'rent', contractId: suggestions[0]!.id, role: 'regular', reason: { category: 'series' } })
  })

  test('that says nothing is asked about, if it keeps the month and the amount', () => {
    expect(file(monthly([950, 920], 'Jonas Albers', '')).suggestions).toMatchObject([{ question: 'is_it_letting' }])
    expect(file(monthly([950, 700], 'Jonas Albers', '')).amounts).toEqual([])
    expect(file(monthly([950, 0, 950], 'Jonas Albers', '')).amounts).toEqual([])
  })

  test.each([
    [3200, 'Acme GmbH', 'Lohn/Gehalt'], [255, 'Bundesagentur für Arbeit - Familienkasse', 'KG037695FK325271'], [900, 'Tom Held', 'Danke'],
    [250, 'Arjun Rao', 'Paying you back'], [950, 'Funkhaus GmbH', 'Honorar'], [-40, 'Sportpark', 'Beitrag'], [-90, 'Stadtkasse', 'Grundsteuer'],
  ])('of %d with %s for "%s" is no contract', (euros, name, text) => {
    expect(file([...monthly(euros, name, text), ...privateLife()]).amounts).toEqual([])
  })

  test.each([[950, 'Funkhaus GmbH', 'Pauschale Moderation'], [95, 'Arne Pauls', 'Bienenstock'], [-187, 'Flink Bank AG', 'Darlehen 188247729']])(
    'of %d with %s for "%s" counts only once the owner gives it a property',
    (euros, name, text) => {
      const bookings = [...monthly(euros, name, text), ...privateLife()]
      const { suggestions, filings } = file(bookings, { properties: [FLAT] })
      expect(suggestions).toMatchObject([{ question: 'is_it_letting' }])
      expect(filings[0]).toMatchObject({ category: 'unassigned', propertyId: null, toReview: true })
      const suggestionChoices = [{ bookingId: bookings[0]!.id, propertyId: 'linden' }]
      expect(file(bookings, { properties: [FLAT], suggestionChoices }).filings[0]).toMatchObject({ propertyId: 'linden', toReview: false })
    },
  )

  describe('that states a purpose other than letting', () => {
    const bookings = [...monthly(650, 'Funkhaus GmbH', 'Pauschale Moderation'), ...monthly(950, 'Jonas Albers', 'Miete'), ...privateLife()]

    test('is left for review without a suggestion if every unit has a tenant', () => {
      const { amounts, filings } = file(bookings, { properties: [FLAT] })
      expect(amounts).toEqual([950])
      expect(filings[0]).toMatchObject({ category: 'unassigned', toReview: true })
    })

    test('is suggested if a unit has no tenant', () => {
      expect(file(bookings, { properties: [HOUSE] }).amounts).toEqual([650, 950])
    })
  })

  test('of rent paid by the quarter is a monthly lease', () => {
    expect(file(monthly([180, 0, 0, 180], 'Kai Ott', 'Garagenmiete')).suggestions).toMatchObject([{ amountCents: 6000, intervalMonths: 1, question: null }])
  })

  test('may be quarterly, or slip over the end of the month', () => {
    const slipping = ['2026-07-30', '2026-08-31', '2026-09-30', '2026-11-02', '2026-11-30'].map((day) => booking(day, -800, 'Musterbank', 'Darlehen 600123'))
    expect(file([...monthly([-615, 0, 0, -615], 'WEG Birkenweg 3', 'Wohngeld'), ...slipping]).suggestions).toMatchObject([
      { type: 'maintenance_fee', intervalMonths: 3, amountCents: 61500 },
      { type: 'loan', intervalMonths: 1, dueDay: 28, terms: [{ installmentCents: 80000 }] },
    ])
  })

  test('to a loan account in the owner\'s name is a loan', () => {
    expect(file(monthly(-1980, OWNER, 'Teilzahlung Darlehen')).suggestions).toMatchObject([{ type: 'loan' }])
  })

  test('names an address that is no property yet', () => {
    expect(file(monthly(950, 'Jonas Albers', 'MIETE LINDENSTR.12')).suggestions).toMatchObject([{ address: 'Lindenstraße 12', propertyId: null }])
    expect(file(monthly(-300, 'WEG Birkenweg 3', 'Hausgeld')).suggestions).toMatchObject([{ address: 'Birkenweg 3', question: 'home_or_property' }])
  })

  test('uses the spelling with umlauts for the name and the address', () => {
    const bookings = [
      ...monthly([950, 950], 'Jörg Müller', 'MIETE MÜHLENSTR. 4'),
      ...monthly([950, 950], 'MUELLER, JOERG', 'Miete Muehlenstraße 4', { from: '2026-09' }),
    ]
    expect(file(bookings).suggestions).toMatchObject([{ counterparty: 'Jörg Müller', address: 'Mühlenstraße 4' }])
  })

  test('takes its address from the tenant\'s deposit', () => {
    const bookings = [booking('2026-06-20', 2400, 'Jonas Albers', 'Kaution Birkenweg 3'), ...monthly(950, 'Jonas Albers', 'Miete')]
    expect(file(bookings, { properties: [LINDEN, BIRKEN] }).suggestions).toMatchObject([{ propertyId: 'birken' }])
  })

  test('keeps its id as bookings arrive', () => {
    const bookings = monthly(950, 'Jonas Albers', 'Miete')
    expect(file(bookings).suggestions[0]!.id).toBe(file(bookings.slice(0, 2)).suggestions[0]!.id)
  })
})

describe('one IBAN holds several contracts', () => {
  test.each([
    ['flat and garage', 'Murat Öz', [670, 'Miete WE 2'], [55, 'Garage']],
    ['flat and a garage that is not called so', 'Murat Öz', [600, 'Lindenstr 12'], [50, 'G 1']],
    ['two wards of a guardian', 'Betreuungsbüro Wend', [455, 'Unterkunft Qualmann'], [423, 'Miete Egon Susemihl']],
    ['two tenants of an office', 'Jobcenter', [595, 'Miete Haddou, Samira'], [595, 'KdU Wollschon']],
    ['two children\'s rooms', 'Reinhold Eck', [460, 'Miete Carla'], [440, 'Miete Moritz']],
    ['two loans', 'Musterbank', [-885, 'Darlehen 7931207441'], [-885, 'Darlehen 7969311799']],
    ['two loans that only their amounts tell apart', 'Musterbank', [-885, 'Darlehensrate'], [-410, 'Darlehensrate']],
    ['two flats of an association', 'WEG Lindenstr. 12', [-244, 'Hausgeld WE 03'], [-238, 'Hausgeld WE 08']],
  ] as const)('%s', (_, name, one, other) => {
    expect(file([...monthly(one[0], name, one[1]), ...monthly(other[0], name, other[1])]).amounts).toEqual([Math.abs(other[0]), Math.abs(one[0])])
  })

  test('one employee after the other', () => {
    const bookings = [...monthly([605, 605, 605], 'Werft GmbH', 'Unterkunft Petraus Whg 3'), ...monthly([645, 645], 'Werft GmbH', 'Unterkunft Louro Whg 3', { from: '2026-11' })]
    expect(file(bookings).suggestions).toMatchObject([{ endDate: '2026-09-30' }, { startDate: '2026-11-01' }])
  })
})

describe('one contract has several payers', () => {
  test.each([
    ['a couple', ['Nina Holler', 'Miete Anteil Nina', 670], ['Felix Zum', 'Miete Hälfte Felix', 670]],
    ['a partner who names the tenant', ['Matthias Höff', 'Miete', 600], ['Lucia Bene', 'Miete Hoeff/Bene', 400]],
    ['an office and the tenant', ['Oksana Hryt', 'Eigenanteil Miete', 62], ['Jobcenter', '79065//7646584 Hryt Oksana', 628]],
    ['two who name one flat', ['Lasse Wing', 'Miete DG', 475], ['Noah Adjei', 'dg miete Lindenstr. 12', 445]],
    ['rent and prepayment sent apart', ['Verena Pfann', 'Kaltmiete', 610], ['Verena Pfann', 'Nebenkosten', 170]],
  ] as const)('%s', (_, one, other) => {
    const bookings = [...monthly(one[2], one[0], one[1]), ...monthly(other[2], other[0], other[1], { from: '2026-06', day: 28 })]
    expect(file(bookings, { properties: [HOUSE] }).amounts).toEqual([one[2] + other[2]])
  })

  test('but neighbours with one surname or one rent stay apart', () => {
    const bookings = [...monthly(600, 'Anna Müller', 'Miete EG'), ...monthly(700, 'Kai Müller', 'Miete DG'), ...monthly(600, 'Eva Brandt', 'Miete')]
    expect(file(bookings, { properties: [HOUSE] }).amounts).toEqual([600, 600, 700])
  })

  test('but a small rent at a flat with a parking space is a separate lease', () => {
    const bookings = [...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12'), ...monthly(70, 'Eva Brandt', 'Miete Lindenstr. 12')]
    expect(file(bookings, { properties: [{ ...LINDEN, units: ['WE 5', 'TG 12'] }] }).amounts).toEqual([70, 950])
  })

  test('the name is the tenant\'s and the IBAN the main payer\'s', () => {
    const bookings = [...monthly([655, 655, 655], 'Rüdiger Saal', 'Miete'), ...monthly([655, 655, 655], 'Jobcenter', 'KDU SAAL RUEDIGER', { from: '2026-09', day: 29 })]
    expect(file(bookings).suggestions).toMatchObject([{ counterparty: 'Rüdiger Saal', counterpartyIban: ibanOf('Jobcenter'), amountCents: 65500 }])
  })

  test.each([
    ['Ulrich und Beate Holt', 'Miete für Tim', 'Tim Holt'], ['Martina Groth', 'Paula Wesselink App. 23', 'Paula Wesselink'],
    ['Jobcenter', 'KDU HADDOU SAMIRA', 'Haddou Samira'], ['Anna Reh', 'Miete Anna und Paul', 'Anna Reh'],
  ])('%s pays "%s" for %s', (name, text, counterparty) => {
    expect(file(monthly(510, name, text)).suggestions).toMatchObject([{ counterparty }])
  })

  test.each([
    ['a new name', 710, 'Carolin Duf', 'Carolin Maier', 'Miete', { counterpartyIban: ibanOf('Carolin Duf') }],
    ['a new IBAN', 710, 'DUF, CAROLIN', 'Carolin Duf', 'Miete', {}],
    ['a new manager', -295, 'HV Leder', 'Kontor Neun Verwaltung', 'Hausgeld Lindenstr. 12', {}],
    ['a bank that merges', -800, 'Volksbank Nord', 'VR Bank Mitte', 'Darlehen 600123', {}],
  ])('%s continues it', (_, euros, before, after, text, more) => {
    const three = [euros, euros, euros]
    const { suggestions } = file([...monthly(three, before, text), ...monthly(three, after, text, { from: '2026-10', ...more })])
    expect(suggestions).toMatchObject([{ counterparty: after, startDate: '2026-07-01', endDate: null }])
  })
})

describe('terms', () => {
  const termsOf = (amounts: number[], text = 'Miete') => file(monthly(amounts, 'Jonas Albers', text)).suggestions[0]!.terms

  test('follow a rise, also one paid only once so far', () => {
    expect(termsOf([900, 900, 950, 950, 950, 990])).toMatchObject([
      { from: '2026-07', baseRentCents: 90000 }, { from: '2026-09', baseRentCents: 95000 }, { from: '2026-12', baseRentCents: 99000 },
    ])
  })

  test.each([[[900, 900, 900, 900, 900, 500]], [[900, 900, 900, 900, 0, 1800]], [[900, 900, 800, 800, 900, 900]], [[450, 900, 900, 900, 800, 1000]]])(
    'pass over the short payments and arrears in %j',
    (amounts) => expect(termsOf(amounts)).toMatchObject([{ from: '2026-07', baseRentCents: 90000 }]),
  )

  test('ignore a quarter paid at once', () => {
    expect(termsOf([730, 2190])).toMatchObject([{ baseRentCents: 73000 }])
  })

  test.each(['Miete 800,00 NK 150,00', 'Rent (800 cold + 150 utilities)', 'Miete inkl. 150 € NK', 'KM 800 BK 90 HK 60 Miete'])('take their parts from "%s"', (text) => {
    expect(termsOf([950, 950], text)).toEqual([{ from: '2026-07', baseRentCents: 80000, utilitiesCents: 15000 }])
  })

  test('begin with the month after the first booking of a tenant who pays ahead', () => {
    expect(file(monthly(950, 'Jonas Albers', 'Miete', { from: '2026-06', day: 28 })).suggestions).toMatchObject([{ startDate: '2026-07-01', dueDay: 3 }])
    expect(file(monthly(950, 'Jonas Albers', 'Miete', { day: 15 })).suggestions).toMatchObject([{ startDate: '2026-07-01', dueDay: 15 }])
  })
})

describe('a lease whose rent has stopped', () => {
  const stopped = (text = 'Miete Lindenstr. 12') => monthly([810, 810, 810], 'Mia Falk', text)
  const next = (text = 'Miete Lindenstr. 12') => monthly([870, 870], 'Lea Brand', text, { from: '2026-11' })

  test('is not ended by silence, nor by a new neighbour', () => {
    expect(file([...stopped(), ...next()], { properties: [HOUSE] }).suggestions[0]).toMatchObject({ endDate: null, question: 'ended_or_arrears' })
  })

  test('nor by a newcomer on a floor with two flats, or by someone who carries on with the same rent', () => {
    const floor = [...stopped('Miete 1. OG'), ...next('Miete 1. OG'), ...monthly(500, 'Kai Ott', 'Miete 1. OG', { day: 4 })]
    expect(file(floor).suggestions[0]!.endDate).toBeNull()
    const carriedOn = [...stopped(), ...monthly([810, 810, 810], 'Ben Roth', 'Miete Lindenstr. 12', { from: '2026-10' })]
    expect(file(carriedOn, { properties: [FLAT] }).suggestions[0]!.endDate).toBeNull()
  })

  test.each([
    ['a successor in the only flat', [...stopped(), ...next()], FLAT],
    ['a successor in the same unit', [...stopped('Miete DG'), ...next('Miete Dachgeschoss')], HOUSE],
    ['the refund of its deposit', [...stopped(), booking('2026-11-12', -1931, 'Mia Falk', 'Rückzahlung Kaution')], HOUSE],
  ])('is ended by %s', (_, bookings, entered) => {
    expect(file(bookings, { properties: [entered, { ...BIRKEN, units: ['WE 1'] }] }).suggestions[0]).toMatchObject({ endDate: '2026-09-30', question: null })
  })

  test('raises no question where the bank data stops too', () => {
    const accounts = [account('giro', { coverage: [{ from: '2026-07-01', to: '2026-09-30' }] })]
    expect(file(stopped(), { accounts }).suggestions).toMatchObject([{ endDate: null, question: null }])
  })
})

test.each([
  [950, 'Gehalt kam spät', 'rent', 'regular'],
  [335, 'Rest Juni', 'rent', 'regular'],
  [-950, 'Retoure SEPA Lastschrift', 'rent', 'return'],
  [-200, 'Rückzahlung zu viel gezahlte Miete', 'rent', 'return'],
  [154.3, 'Abrechnung 2025', 'utilities', 'extra'],
  [84.19, 'Elszámolás 2025', 'utilities', 'extra'],
  [241.07, 'NACHZ 25', 'utilities', 'extra'],
  [-47.6, 'Guthaben Nebenkosten 2025', 'utilities', 'extra'],
  [-31.4, 'Überschuss Betriebskosten 2025', 'utilities', 'extra'],
  [226.81, 'Betriebskosten lt. Schreiben', 'utilities', 'extra'],
  [950, 'Miete Oktober, Kaution folgt', 'rent', 'regular'],
  [1900, 'Miete Oktober und Kaution', 'unassigned', null],
  [60, 'Pfand Handsender', 'other', null],
  [950, 'Kaution Teil 1', 'other', null],
  [93.6, 'Riesling Rg 418', 'other', null],
  [150, 'Waschmaschine', 'unassigned', null],
  [437.5, 'sorry, mehr am Freitag', 'rent', 'regular'],
  [384, 'Juni gemindert Wasserschaden', 'rent', 'regular'],
  [-139.08, 'Gutschrift BK 2025 Mieter-Nr. 4', 'utilities', 'extra'],
  [400, 'Oktober Teil, Rest nach dem Urlaub', 'rent', 'regular'],
  [-58.34, 'BK-Abrechnung 2025 Tür 1', 'utilities', 'extra'],
  [12, 'Pizza', 'other', null],
  [-89, 'Erstattung Reparatur Wasserhahn', 'operating_cost', null],
])('a tenant\'s %d for "%s" is %s, with the role %s', (euros, text, category, role) => {
  const one = booking('2026-10-14', euros, 'Jonas Albers', text)
  expect(file([one, ...monthly(950, 'Jonas Albers', 'Miete'), ...privateLife()]).of(one)).toMatchObject({ category, role })
})
