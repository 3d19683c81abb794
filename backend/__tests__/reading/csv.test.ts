import { describe, expect, test } from '@jest/globals'
import { bookingsIn, brief, OWN_IBAN, refusalOf, sample, statementsIn, TENANT_IBAN } from './files'

const lines = (...rows: string[]) => `${rows.join('\n')}\n`
const table = (...rows: string[]) => lines('Buchungstag;Name;Verwendungszweck;Betrag;Währung', ...rows)
const RENT = '02.11.2026;Jonas Albers;Miete;1.450,00;EUR'
const TAX = '16.11.2026;Stadtkasse;Grundsteuer;-58,40;EUR'

describe('an unlisted bank\'s layout', () => {
  test.each(Object.entries({
    'unsigned Soll and Haben': lines(
      'Datum;Empfänger/Auftraggeber;Zweck;Soll (EUR);Haben (EUR)', '02.11.26;Jonas Albers;Miete;0,00;1.450,-', '16.11.26;Stadtkasse;Grundsteuer;58,40;', 'Summe;;;58,40;1.450,00',
    ),
    'S and H in a column without a name, and dated balances': lines(
      'Buchungstag;Valuta;Auftraggeber/Zahlungsempfänger;Empfänger/Zahlungspflichtiger;Vorgang/Verwendungszweck;Kundenreferenz;Währung;Umsatz;" "',
      '02.11.2026;02.11.2026;Mira Held;Jonas Albers;Miete;;EUR;1.450,00;H', '16.11.2026;16.11.2026;Mira Held;Stadtkasse;Grundsteuer;;EUR;58,40;S',
      '01.11.2026;;;;;Anfangssaldo;EUR;100,00;H', '30.11.2026;;;;;Endsaldo;EUR;1.491,60;H',
    ),
    'marks behind the amount': table('02.11.2026;Jonas Albers;Miete;1.450,00 H;EUR', '16.11.2026;Stadtkasse;Grundsteuer;58,40-;EUR'),
    'name and text in numbered columns, and a column of account numbers': lines(
      'Kontonummer;Buchungsdatum;Valuta;Empfaenger 1;Empfaenger 2;VWZ1;VWZ2;Betrag;Waehrung',
      '532013000;02.11.2026;02.11.2026;Jonas;Albers;EREF+7;SVWZ+Miete;1450;EUR', '532013000;16.11.2026;16.11.2026;Stadtkasse;;;Grundsteuer;-58,4;EUR',
    ),
    'Austrian names': lines(
      'Eigene IBAN,Buchungsdatum,Partnername,Partner IBAN,Betrag,Währung,Buchungs-Details,Zahlungsreferenz',
      `${OWN_IBAN},02.11.2026,Jonas Albers,${TENANT_IBAN},"1.450,00",EUR,Miete,Miete`, `${OWN_IBAN},16.11.2026,Stadtkasse,,"-58,40",EUR,,Grundsteuer`,
    ),
    'payer and payee, each with an account': lines(
      'Buchungsdatum;Betrag;Auftraggebername;Auftraggeberkonto;Empfängername;Empfängerkonto;Zahlungsgrund',
      `02/11/2026;1450,00;Jonas Albers;${TENANT_IBAN};Mira Held;${OWN_IBAN};Miete`, `16/11/2026;-58,40;Mira Held;${OWN_IBAN};Stadtkasse;;Grundsteuer`,
    ),
    'English names and months': lines(
      'Date,Payee,Reference,Paid out,Paid in,Balance', '1 Nov 2026,Opening balance,,,,100.00', '2 Nov 2026,Jonas Albers,Miete,,"1,450.00","1,550.00"', '16-Nov-26,Stadtkasse,Grundsteuer,58.40,,"1,491.60"',
    ),
    'a status and a fee on top': lines(
      'Type,Started Date,Completed Date,Name,Description,Amount,Fee,Currency,State',
      'TOPUP,2026-11-01 09:00:00,2026-11-02 10:00:00,Jonas Albers,Miete,1450.00,0.00,EUR,COMPLETED',
      'TRANSFER,2026-11-16 09:00:00,2026-11-16 09:00:01,Stadtkasse,Grundsteuer,-58.00,0.40,EUR,COMPLETED',
      'CARD_PAYMENT,2026-11-17 09:00:00,,Shell,,-30.00,0.00,EUR,REVERTED',
    ),
    'a foreign amount beside the euros': lines(
      'Datum;Name;Zweck;Betrag;Währung;Betrag in EUR', '02.11.26;Jonas Albers;Miete;1600,00;USD;1450,00', '16.11.26;Stadtkasse;Grundsteuer;-58,40;EUR;-58,40',
    ),
    'a sum of pending entries in the title': `Vorgemerkte Umsätze;0,00 EUR\n${table(RENT, TAX)}`,
    'a table of pending entries first': `Vorgemerkte Umsätze\n${table('17.11.2026;Shell;;-30,00;EUR')}Gebuchte Umsätze\n${table(RENT, TAX)}`,
    'two overlapping exports pasted together': table(RENT, TAX) + table(RENT, TAX),
  }))('with %s', async (_name, file) => {
    const [{ iban, bookings }, ...others] = await statementsIn(file)
    expect({ iban, others }).toEqual({ iban: OWN_IBAN, others: [] })
    expect(brief(bookings)).toEqual(['2026-11-02|145000|Jonas Albers|Miete', '2026-11-16|-5840|Stadtkasse|Grundsteuer'])
  })
})

test('one tenant\'s IBAN on every row is not taken for the account\'s', async () => {
  for (const [header, name] of [['Name', 'Jonas Albers'], ['Text', 'Miete']]) {
    const file = lines(`Datum;${header};IBAN;Betrag`, `02.10.2026;${name};${TENANT_IBAN};950`, `02.11.2026;${name};${TENANT_IBAN};950`)
    expect(await statementsIn(file)).toMatchObject([{ iban: OWN_IBAN, bookings: [{ counterpartyIban: TENANT_IBAN }, {}] }])
  }
})

test('twins on either side of a repeated header stay two', async () => {
  expect(await bookingsIn(table(TAX, RENT) + table(RENT))).toHaveLength(3)
})

test('a booking is not taken for a total because of its name', async () => {
  expect(await bookingsIn(table(RENT, '03.11.2026;TOTAL;;-70,00;EUR', '04.11.2026;;Saldo der Abschlussposten;-7,00;EUR'))).toHaveLength(3)
})

test('each account and currency of a table gets its own statement', async () => {
  const file = lines('Auftragskonto;Datum;Betrag;Währung', `${OWN_IBAN};1.11.26;1;EUR`, `${OWN_IBAN};1.11.26;2;USD`, `${TENANT_IBAN};1.11.26;3;EUR`)
  expect((await statementsIn(file)).map(({ iban, currency }) => [iban, currency])).toEqual([[OWN_IBAN, 'EUR'], [OWN_IBAN, 'USD'], [TENANT_IBAN, 'EUR']])
})

test.each([
  ['ing-with-balances.csv', { name: 'Girokonto', bankName: 'ING', ownerName: 'Daniel Ostrowitz', balanceCents: 17_906 }],
  ['postbank.csv', { name: 'Postbank Giro plus', balanceCents: 956_360 }],
  ['volksbank.csv', { name: 'AktivKonto', bankName: 'Volksbank Musterland eG', balanceCents: 1_017_440 }],
  ['dkb.csv', { ownerName: 'Henrik Schulte-Averdiek', balanceCents: 461_130 }],
  ['sparkasse.csv', { balanceCents: null, covers: [{ from: '2026-11-02', to: '2026-11-20' }] }],
])('%s tells of its account', async (name, account) => {
  expect(await statementsIn(sample(name))).toMatchObject([account])
})

test.each([
  ['Zeitraum;01.10.2026 - 30.11.2026', '2026-11-30'],
  ['Von:;01.10.2026\nBis:;31.12.2026', '2026-12-20'],
  ['Datei erstellt am: 20.11.2026\nZeitraum;01.10.2026 - 31.12.2026', '2026-11-20'],
])('the title %j covers the days up to %s', async (title, to) => {
  expect(await statementsIn(`${title}\n${table(RENT)}`)).toMatchObject([{ covers: [{ from: '2026-10-01', to }] }])
})

test('a party that is only in the text is found, and the text mended', async () => {
  const bookings = [...await bookingsIn(sample('commerzbank.csv')), ...await bookingsIn(sample('comdirect.csv'))]
  expect(bookings.map(({ counterparty }) => counterparty))
    .toEqual(expect.arrayContaining(['Anna und Paul Rehbaum', 'WEG Am Kanalbogen 7', 'Auenland Hypothekenbank AG', 'Lea Brandhorst', 'Katrin Sommerfeld']))
  expect(bookings.map(({ remittance }) => remittance).join()).toMatch(/Kaltmiete 860 \+ NK 240.*Tilgung 1\.078,17 Zinsen 461,83/)
})

test.each(['Felix Zumbrock', 'Dr. Eva von Arnim', 'Eigentümergem. Im Rebgärtle 19', 'Pohl GmbH & Co. KG'])('the name %s is told from the purpose behind it', async (name) => {
  expect(await bookingsIn(lines('Datum;Buchungstext;Betrag', `02.11.2026;${name} Mai Whg. 2 End-to-End-Ref.: 7;950`))).toMatchObject([{ counterparty: name }])
})

describe('days with slashes and no number above twelve', () => {
  const daysIn = async (days: string[]) => (await bookingsIn(lines('Date,Amount', ...days.map((day, index) => `${day},${index + 1}`)))).map(({ bookingDate }) => bookingDate)

  test('are settled by what is not in the future', async () => {
    expect(await bookingsIn(lines('Date,Amount', '03/11/2026,5'), { today: '2026-04-01' })).toMatchObject([{ bookingDate: '2026-03-11' }])
  })

  test('are settled by the order of the rows', async () => {
    expect(await daysIn(['10/01/26', '10/02/26', '10/05/26', '11/02/26', '11/03/26', '11/04/26'])).toContain('2026-10-05')
  })

  test('are settled by many different payments on few days', async () => {
    expect(await daysIn(['02/11/26', '02/11/26', '03/11/26', '03/11/26', '05/11/26', '05/11/26'])).toContain('2026-11-05')
  })
})

test.each([
  ['unreadable_amount', 5, table(RENT, '03.11.2026;A;"two\nlines";1,00;EUR', '16.11.2026;Stadtkasse;Grundsteuer;-58,4O;EUR')],
  ['unreadable_amount', 4, table(RENT, '', '16.11.2026;Stadtkasse;Grundsteuer;;EUR')],
  ['unreadable_amount', 3, table(RENT, '16.11.2026;Stadtkasse;Grundsteuer;1.23.456,00;EUR')],
  ['unreadable_amount', 3, table(RENT, '16.11.2026;Stadtkasse;Grundsteuer;4,86E+03;EUR')],
  ['unreadable_day', 3, table(RENT, '31.11.2026;Stadtkasse;Grundsteuer;-58,40;EUR')],
  ['unreadable_day', 3, table(RENT, '########;Stadtkasse;Grundsteuer;-58,40;EUR')],
  ['unreadable_day', 3, table(RENT, ';Stadtkasse;Grundsteuer;-58,40;EUR')],
  ['ambiguous_day', 2, lines('Date,Amount', '01/02/2026,950', '01/03/2026,950', '01/04/2026,950')],
  ['ambiguous_amount', 2, lines('Date,Amount', '2026-11-02,1.450')],
  ['unreadable_direction', 3, lines('Datum;Betrag;Soll/Haben', '02.11.2026;5,00;H', '03.11.2026;5,00;')],
  ['unreadable_currency', 2, lines('Datum,Betrag,Währung,Notiz', '02.11.2026,950,50,EUR')],
  ['broken_row', 3, table(RENT, '16.11.2026;Stadtkasse;Rate 1; 2;-58,40;EUR', TAX)],
  ['broken_row', 3, table(RENT, TAX.replaceAll(';', '\t'), TAX)],
  ['broken_quotes', 2, table('02.11.2026;"Jonas;Miete;950,00;EUR', TAX)],
  ['broken_quotes', 2, table('02.11.2026;"Jonas" Albers;Miete;950,00;EUR', '03.11.2026;Petra "Pia";Miete;610,00;EUR')],
  ['cut_off', 3, table(RENT, TAX).slice(0, -9)],
  ['repeated_column', 1, lines('Datum;Betrag;Betrag', '02.11.2026;950;800')],
  ['no_amount_column', 2, lines('Umsätze', 'Datum;Name;Verwendungszweck;Moneten', '02.11.2026;A;B;950')],
  ['no_day_column', 1, lines('Wann;Name;Verwendungszweck;Betrag', '02.11.2026;A;B;950')],
  ['no_bookings', undefined, table()],
  ['several_accounts', undefined, `Umsätze Girokonto\n${table(RENT)}Umsätze Visa-Karte\n${table(TAX)}`],
])('refuses with %s in line %s', async (code, line, file) => {
  expect(await refusalOf(file)).toMatchObject({ code, line })
})
