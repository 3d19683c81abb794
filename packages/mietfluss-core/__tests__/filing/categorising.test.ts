import { account, BIRKEN, booking, file, ibanOf, LINDEN, monthly, OWNER, privateLife, property } from './scene'

const alone = (euros: number, name: string | null, text: string, more = {}) => {
  const one = booking('2026-11-05', euros, name, text, more)
  return file([one, ...privateLife()], { properties: [LINDEN] }).of(one)
}

describe('a single booking on a private account', () => {
  test.each([
    [950, 'Jonas Albers', 'Miete', 'rent'],
    [950, 'Jonas Albers', 'rent', 'rent'],
    [620, 'Franz Huber', 'Zins Top 4 Jänner', 'rent'],
    [620, 'Ing. Kajetan Huber', 'Zins Jänner', 'rent'],
    [4100, 'Kontor Hausverwaltung', 'Mietüberschuss 2025', 'rent'],
    [60, 'Bodo Nowitz', 'Garage 5 Motorrad', 'rent'],
    [-180, 'Sparkle UG', 'End of tenancy clean', 'operating_cost'],
    [-300, 'Saaleck WEG-Service GmbH', 'Hausgeld', 'maintenance_fee'],
    [-300, 'Kontor GmbH', 'Hausgeld', 'maintenance_fee'],
    [-340, 'Realkanzlei Novak', 'Monatsvorschreibung Lindenstr. 12/4', 'maintenance_fee'],
    [-80, 'Kontor GmbH', 'Nebenkosten', 'operating_cost'],
    [-80, 'Stadtkasse', 'Grundsteuer', 'operating_cost'],
    [-80, 'Stadtkasse', 'Grundsteuer A/B', 'operating_cost'],
    [-80, 'Markt Simbach', 'Grundsteuer A Lindenstr. 12', 'operating_cost'],
    [-90, 'Elbstrom GmbH', 'Abschlag Allgemeinstrom', 'operating_cost'],
    [-612, 'Calor GmbH', 'Gerätemiete Lindenstr. 12', 'operating_cost'],
    [-529, 'Möbel Kranz', 'Spülmaschine Lindenstr. 12', 'operating_cost'],
    [131.07, 'Jonas Albers', 'Nachzahlung Nebenkosten 2025', 'utilities'],
    [-132, 'Putzfee', 'Reinigung Küche Lindenstr.', 'operating_cost'],
    [-612, 'Landesbank', 'KfW-Durchleitung Quartalsleistung', 'interest'],
    [-300, 'Musterbank AG', 'Zins', 'interest'],
    [-700, 'Musterbank AG', 'Tilgung', 'principal'],
  ])('%d from or to %s for "%s" is %s', (euros, name, text, category) => {
    expect(alone(euros, name, text)).toMatchObject({ category, propertyId: 'linden', categorySource: 'auto', toReview: false })
  })

  test.each([
    [1400, 'Renten Service', 'RV-Rente 11.2026', 'income'],
    [-1100, 'Erich Voll', 'Miete Hunstein 7', 'own_home'],
    [-1465, 'Musterbank AG', 'Baufinanzierung Eigenheim', 'own_home'],
    [-287, 'Sixt', 'Mietvertrag 7525576239 Mietwagen', 'household'],
    [420, 'Ole Brink', 'Anteil Miete Ferienhaus', 'household'],
    [285, 'Hollie Brack', 'chalet rent, my share', 'household'],
    [-129, 'Musterbank AG', 'Finanzierung Küchenkauf', 'consumer_credit'],
    [-214, 'Gemeinde Simbach', 'Grundsteuer A', 'household'],
    [185, 'Karl Bleher', 'Pacht Flurstück 1412', 'household'],
    [-43, 'Amazon EU', '308-7418 NK796G7KKE5D', 'household'],
    [-88, 'Elbstrom GmbH', 'Abschlag Strom', 'household'],
    [-1100, OWNER, 'Entnahme Mietüberschuss', 'own_transfer'],
    [-500, 'Petra Hoff', 'Anteil Mietüberschuss', 'own_transfer'],
    [-500, 'Petra Hoff', 'Mieteinnahmen November', 'own_transfer'],
    [2400, 'Jonas Albers', 'Mietkaution Lindenstr. 12', 'deposit'],
    [-8.3, null, 'Abschluss Zinsen für Dispositionskredit', 'bank_charge'],
    [35, null, 'Zinsgutschrift', 'bank_charge'],
    [-142, 'Musterbank AG', 'Ratenkredit Zins und Tilgung', 'consumer_credit'],
    [-279, 'Autokredit Süd Bank', 'Finanzierung 8841207 Rate', 'consumer_credit'],
    [-538, 'Nordic Car Finance', 'Zins und Tilgung', 'consumer_credit'],
    [-5319, 'Canal Makler GmbH', 'Rechnung Lindenstr. 12', 'purchase'],
    [170000, 'Musterbank AG', 'Auszahlung Darlehen Lindenstr. 12', 'loan_payout'],
    [-198000, 'Erna Eick', 'Kaufpreis Lindenstraße 12', 'purchase'],
  ])('%d from or to %s for "%s" is private: %s', (euros, name, text, reason) => {
    expect(alone(euros, name, text)).toMatchObject({ category: 'other', propertyId: null, toReview: false, reason: { category: reason, property: 'private' } })
  })

  test('a purpose code counts as evidence', () => {
    expect(alone(950, 'Jonas Albers', '', { purposeCode: 'RENT' })).toMatchObject({ category: 'rent', reason: { category: 'purpose_code' } })
    expect(alone(950, 'Acme', '11/2026', { purposeCode: 'SALA' }).reason.category).toBe('income')
  })

  test('the reason names the word that decided', () => {
    expect(alone(950, 'Jonas Albers', 'KALTMIETE November').reason).toEqual({ category: 'keyword', evidence: 'KALTMIETE', property: 'only_property', split: null })
  })

  test('a bill that could be anyone\'s waits for review, and a booking that says nothing does not', () => {
    expect(alone(-300, 'Sanitär Quell', 'Rechnung 4711')).toMatchObject({ category: 'unassigned', propertyId: null, toReview: true })
    expect(alone(-30, 'Ole Brink', 'Kohlfahrt')).toMatchObject({ category: 'unassigned', toReview: false, reason: { category: 'no_evidence' } })
  })

  test.each(['Schaden-Nr. 4418822', 'Hagelschaden', 'Regulierung 4418822'])('an insurer\'s payout for "%s" waits for review', (text) => {
    expect(alone(980, 'Alpen Versicherung', text)).toMatchObject({ category: 'unassigned', toReview: true })
  })

  test.each(['Kfz Schaden 4418822', 'Kasko Reparatur', 'Hausrat Wasserschaden'])('an insurer\'s payout for "%s" is private', (text) => {
    expect(alone(980, 'Alpen Versicherung', text)).toMatchObject({ category: 'other', toReview: false })
  })

  test.each([
    ['Sanitär Quell', 'Rechnung 4711 Lindenstr. 12', true], ['Kranz', 'Rohrbruch Lindenstr. 12', true], ['Stadtkasse', 'Grundsteuer', false],
    ['Heizungsbau Brenn', 'Wartung Therme Lindenstr. 12', false], ['Elbwärme GmbH', 'Abschlag Gas Lindenstr. 12', false],
  ])('%s for "%s" is a repair: %s', (name, text, repair) => {
    expect(alone(-200, name, text)).toMatchObject({ category: 'operating_cost', repair })
  })
})

describe('an account that is used for letting', () => {
  const rents = monthly(950, 'Jonas Albers', 'Miete')

  test('makes a bare invoice an operating cost, but neither income tax nor a donation', () => {
    const [bill, tax] = [booking('2026-11-05', -900, 'Bodenwerk Diel', 'Re.Nr. 82700'), booking('2026-09-10', -900, 'Finanzamt', 'EINK.ST 3.VJ')]
    const gift = booking('2026-09-05', -25, 'Seenothilfe e.V.', '')
    const { of } = file([...rents, ...monthly(700, 'Eva Brandt', 'Miete'), ...monthly(600, 'Kai Ott', 'Miete'), bill, tax, gift])
    expect(of(bill)).toMatchObject({ category: 'operating_cost', reason: { category: 'letting_account' } })
    expect([of(tax).category, of(gift).category]).toEqual(['other', 'other'])
  })

  describe('with four tenants', () => {
    const allRents = ['Jonas Albers', 'Eva Brandt', 'Kai Ott', 'Ole Brink'].flatMap((tenant) => monthly(700, tenant, 'Miete'))
    const invoice = booking('2026-11-05', -900, 'Bodenwerk Diel', 'Re.Nr. 82700')

    test('is recognised despite one private monthly debit', () => {
      const { of } = file([...allRents, ...monthly(-80, 'Steuerberater Lenz', 'Mandant 4412'), invoice])
      expect(of(invoice).reason.category).toBe('letting_account')
    })

    test('is not recognised if it has monthly card payments', () => {
      const { of } = file([...allRents, ...monthly(-80, 'REWE', 'Kartenzahlung'), invoice])
      expect(of(invoice).category).toBe('unassigned')
    })

    test('makes an employer\'s contributions an operating cost', () => {
      const contributions = monthly(-56, 'Knappschaft-Bahn-See', 'Beitrag 99120331')
      expect(file([...contributions, ...allRents]).filings[0]!.category).toBe('operating_cost')
    })
  })

  test('makes a person\'s single payment for a named month rent', () => {
    const payment = booking('2026-10-15', 200, 'Eva Brandt', 'Oktober')
    expect(file([...rents, payment]).of(payment).category).toBe('rent')
  })

  test('keeps the sweep of its surplus out of the property that it is assigned to', () => {
    const sweep = booking('2026-11-20', -900, 'M. H.', 'Überschuss Miete', { counterpartyIban: ibanOf('savings') })
    const { of } = file([...rents, sweep], { properties: [LINDEN, BIRKEN], accounts: [account('giro', { propertyId: 'linden' }), account('savings')] })
    expect(of(rents[0]!)).toMatchObject({ propertyId: 'linden', reason: { property: 'account' } })
    expect(of(sweep)).toMatchObject({ category: 'other', propertyId: null })
  })
})

describe('the owner\'s own home', () => {
  const letting = () => [...privateLife(), ...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12')]
  const fees = monthly(-325, 'WEG Amselhalde 2', 'Hausgeld')

  test('is known by its electricity, even where the owner pays a child\'s rent too', () => {
    const bills = [...monthly(-80, 'Elbstrom GmbH', 'Abschlag Strom Amselhalde 2'), ...monthly(-400, 'Studierendenwerk', 'Miete Campusweg 1')]
    const { of, amounts } = file([...letting(), ...fees, ...bills])
    expect(amounts).toEqual([950])
    expect(of(fees[0]!)).toMatchObject({ category: 'other', reason: { category: 'own_home', evidence: 'Amselhalde 2' } })
  })

  test('is asked about where nothing tells, and counts for no property meanwhile', () => {
    const { of, suggestions } = file([...letting(), ...fees], { properties: [LINDEN] })
    expect(suggestions).toContainEqual(expect.objectContaining({ address: 'Amselhalde 2', question: 'home_or_property', propertyId: null }))
    expect(of(fees[0]!)).toMatchObject({ propertyId: null, toReview: true })
  })

  test.each([['Studierendenwerk', 'Miete Lena'], ['Erich Voll', 'Praxismiete']])('is not ruled out by rent paid to %s for "%s"', (payee, text) => {
    const tax = booking('2026-11-16', -190, 'Stadtkasse', 'Grundsteuer')
    const bookings = [tax, booking('2026-11-16', -60, 'Stadtkasse', 'Grundsteuer Lindenstr. 12'), ...letting(), ...monthly(-420, payee, text)]
    expect(file(bookings, { properties: [LINDEN] }).of(tax)).toMatchObject({ propertyId: null, toReview: true })
  })

  test('is asked about despite household bills if the owner pays rent and a tenant names no address', () => {
    const bills = [...monthly(-80, 'Elbstrom GmbH', 'Abschlag Strom Amselhalde 2'), ...monthly(-40, 'Telekom', 'DSL Amselhalde 2')]
    const { suggestions } = file([...privateLife(), ...monthly(950, 'Jonas Albers', 'Miete'), ...monthly(-720, 'Erich Voll', 'Miete'), ...fees, ...bills])
    expect(suggestions).toContainEqual(expect.objectContaining({ address: 'Amselhalde 2', question: 'home_or_property' }))
  })

  test('keeps the settlement with its landlord, and a partner\'s half of its rent', () => {
    const [refund, half] = [booking('2026-08-12', 177, 'Erich Voll', 'Guthaben Nebenkostenabrechnung'), monthly(600, 'Tom Berg', 'Miete Hälfte')]
    const { of, amounts } = file([...letting(), ...monthly(-1200, 'Erich Voll', 'Miete'), refund, ...half], { properties: [LINDEN] })
    expect([amounts, of(refund).reason.category, of(half[0]!).reason.category]).toEqual([[950], 'own_home', 'own_home'])
  })

  test('may be a flat in the house that is let', () => {
    const [own, common] = [monthly(-80, 'Elbstrom GmbH', 'Strom Lindenstr. 12'), monthly(-20, 'Elbstrom GmbH', 'Allgemeinstrom Lindenstr. 12')]
    const [ownFee, letFee] = [monthly(-300, 'WEG Lindenstr. 12', 'Hausgeld WE 8'), monthly(-250, 'WEG Lindenstr. 12', 'Hausgeld WE 3')]
    const { of } = file([...letting(), ...own, ...common, ...ownFee, ...letFee], { properties: [{ ...LINDEN, units: ['WE 3'] }] })
    expect([own, common, ownFee, letFee].map(([first]) => of(first!).propertyId)).toEqual([null, 'linden', null, 'linden'])
  })

  test('may be what a second property tax is for, or a mortgage beside an account for letting', () => {
    const [ofFlat, second] = [booking('2026-11-16', -60, 'Stadtkasse', 'Grundsteuer Lindenstr. 12'), booking('2026-11-16', -190, 'Stadtkasse', 'Grundsteuer')]
    expect(file([...letting(), ofFlat, second], { properties: [LINDEN] }).of(second)).toMatchObject({ propertyId: null, toReview: true })

    const bookings = [...monthly(-1400, 'Musterbank', 'Baufinanzierung'), ...privateLife(), ...monthly(950, 'Jonas Albers', 'Miete', { accountId: 'rents' })]
    expect(file(bookings, { properties: [LINDEN], accounts: [account('giro'), account('rents')] }).filings[0]).toMatchObject({ propertyId: null, toReview: true })
  })

  describe('and a council\'s water bill without an address', () => {
    const fileWaterBill = (council: string, homeTaxCouncil: string | null) => {
      const waterBill = booking('2026-09-30', -155, council, 'Wasser/Abwasser Abschlag')
      const propertyTax = booking('2026-11-16', -60, 'Stadt Taucha', 'Grundsteuer Lindenstr. 12')
      const homeTaxes = homeTaxCouncil ? [booking('2026-11-16', -190, homeTaxCouncil, 'Grundsteuer Amselhalde 2')] : []
      return file([waterBill, propertyTax, ...homeTaxes, ...letting(), ...fees], { properties: [LINDEN], homes: ['Amselhalde 2'] }).of(waterBill)
    }

    test('the bill is an operating cost if its council taxes only the let property', () => {
      expect(fileWaterBill('Stadt Taucha', 'Stadt Leipzig')).toMatchObject({ category: 'operating_cost', propertyId: 'linden' })
    })

    test.each([
      ['its council taxes the home too', 'Stadt Taucha', 'Stadt Taucha'],
      ['its council collects no property tax', 'Landkreis Nordsachsen', 'Stadt Leipzig'],
      ['the home\'s council is unknown', 'Stadt Taucha', null],
    ])('the bill waits for review if %s', (_, council, homeTaxCouncil) => {
      expect(fileWaterBill(council, homeTaxCouncil)).toMatchObject({ category: 'unassigned', toReview: true })
    })
  })

  test('is private once the owner has said so', () => {
    const { of, amounts } = file([...letting(), ...fees], { properties: [LINDEN], homes: ['Amselhalde 2'] })
    expect([amounts, of(fees[0]!).category]).toEqual([[950], 'other'])
  })
})

describe('a booking\'s property', () => {
  const tax = (text: string, name = 'Stadtkasse') => booking('2026-11-16', -80, name, text)

  test.each([
    ['LINDENSTRASSE 12', 'linden'], ['Linden-Str.12', 'linden'], ['Lindenstr. 10-14', 'linden'], ['Lindenstr.', 'linden'], ['Linden 12', 'linden'],
    ['Birkenw. 3', 'birken'], ['OBJEKTBIRKENWEG 3', 'birken'], ['Lin denstr. 12', 'linden'], ['Lindenstraße 1', 'linden'],
    ['Lidnenstr. 12', 'linden'], ['Lindens tr. 12', 'linden'], ['Lindenstr. 40', null], ['', null],
  ])('for "Grundsteuer %s" is %s', (address, propertyId) => {
    expect(file([tax(`Grundsteuer ${address}`)], { properties: [LINDEN, BIRKEN] }).filings[0]).toMatchObject({ propertyId, toReview: !propertyId })
  })

  test('follows a tax number, but never the payee alone', () => {
    const bookings = [tax('KZ 700123 Grundsteuer Birkenweg 3'), tax('KZ 700123 Grundsteuer'), tax('KZ 999888 Grundsteuer')]
    const { filings } = file(bookings, { properties: [LINDEN, BIRKEN] })
    expect(filings.map(({ propertyId, reason }) => [propertyId, reason.property])).toEqual([['birken', 'address'], ['birken', 'reference'], [null, 'unknown']])
  })

  test('follows the town, the unit or the tenant that it names', () => {
    const properties = [{ ...LINDEN, city: 'Leipzig', units: ['Top 4'] }, { ...BIRKEN, city: 'Taucha', units: ['Top 11'] }]
    const bills = [tax('Grundsteuer', 'Stadt Taucha'), tax('Therme Top 11', 'Installateur Wondra'), tax('Spülkasten bei Albers', 'Installateur Wondra')]
    const { of } = file([...bills, ...privateLife(), ...monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12')], { properties })
    expect(bills.map((bill) => `${of(bill).category} ${of(bill).propertyId}`)).toEqual(['operating_cost birken', 'operating_cost birken', 'operating_cost linden'])
  })

  test('follows its name, and the number that the town gives it', () => {
    const bills = [tax('Plumber Schwabing flat', 'Sanitär Wim'), tax('FAD 20417 Obj. 2 Wasser/Kanal')]
    const known = [tax('FAD 20417 Obj. 1 Grundsteuer Lindenstr. 12'), tax('FAD 20417 Obj. 2 Grundsteuer Birkenweg 3')]
    const { of } = file([...bills, ...known, ...privateLife()], { properties: [{ ...LINDEN, name: 'Wohnung Schwabing' }, BIRKEN] })
    expect(bills.map((bill) => `${of(bill).category} ${of(bill).propertyId}`)).toEqual(['operating_cost linden', 'operating_cost birken'])
  })

  test('follows the district in a tax office\'s name', () => {
    const properties = [LINDEN, { ...BIRKEN, name: 'Wohnung Zehlendorf' }]
    expect(file([tax('Grundsteuer', 'Finanzamt Steglitz-Zehlendorf')], { properties }).filings[0]!.propertyId).toBe('birken')
  })

  test('follows an association that is named after the neighbouring house number', () => {
    expect(file([tax('Hausgeld', 'WEG Lindenstr. 10-')], { properties: [LINDEN, BIRKEN] }).filings[0]!.propertyId).toBe('linden')
  })

  test('takes a supplier\'s refund along', () => {
    const refund = booking('2026-11-19', 263, 'wvb Vertrieb', 'VK 89961744 Guthaben Jahresrechnung')
    const bookings = [refund, ...privateLife(), ...monthly(-400, 'wvb Vertrieb', 'VK 89961744 Abschlag Erdgas Birkenweg 3')]
    expect(file(bookings, { properties: [LINDEN, BIRKEN] }).of(refund)).toMatchObject({ category: 'operating_cost', propertyId: 'birken' })
  })

  test('is not the only one entered when the bookings show a second', () => {
    const bookings = [tax('Grundsteuer'), ...monthly(700, 'Eva Brandt', 'Miete Birkenweg 3')]
    expect(file(bookings, { properties: [LINDEN] }).filings.map(({ propertyId }) => propertyId)).toEqual(Array(7).fill(null))
  })

  test('is not the only one entered when a booking names a street with its type in front', () => {
    expect(file([tax('Grundsteuer Str.d.Friedens 8')], { properties: [LINDEN] }).filings[0]!.propertyId).toBeNull()
  })

  test('is the only one although two of its flats pay fees, but not for a bill that names another street', () => {
    const [loan, elsewhere] = [monthly(-900, 'Musterbank', 'Baudarlehen'), tax('Grundsteuer Amselweg')]
    const fees = ['3', '8'].flatMap((flat) => monthly(-240, 'WEG Lindenstr. 12', `Hausgeld WE ${flat}`))
    expect(file([...loan, ...fees], { properties: [LINDEN] }).filings[0]!.propertyId).toBe('linden')
    expect(file([elsewhere], { properties: [LINDEN] }).filings[0]!.propertyId).toBeNull()
  })

  test('is the only one, entered without an address, when the bookings name just one', () => {
    expect(file([tax('Grundsteuer Birkenweg 3')], { properties: [property('flat', null)] }).filings[0]!.propertyId).toBe('flat')
  })

  test('is never another when its own is deleted, unless that is entered again', () => {
    const bookings = [tax('Grundsteuer Birkenweg 3'), tax('Grundsteuer')]
    const deleted = { ...BIRKEN, deleted: true }
    expect(file(bookings, { properties: [LINDEN, deleted] }).filings).toMatchObject([{ propertyId: null, reason: { property: 'deleted' } }, { propertyId: null }])
    expect(file(bookings, { properties: [deleted, { ...BIRKEN, id: 'again' }] }).filings).toMatchObject([{ propertyId: 'again' }, { propertyId: 'again' }])
  })
})

test('an account in another currency has no property and no contract', () => {
  const { filings, suggestions } = file(monthly(950, 'Jonas Albers', 'Miete Lindenstr. 12'), { properties: [LINDEN], accounts: [account('giro', { currency: 'CHF' })] })
  expect(suggestions).toEqual([])
  expect(filings[0]).toMatchObject({ propertyId: null, contractId: null, toReview: false, reason: { category: 'foreign_currency' } })
})
