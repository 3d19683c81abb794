import { describe, expect, test } from '@jest/globals'
import iconv from 'iconv-lite'
import { bookingsIn, OWN_IBAN, refusalOf, statementsIn, TENANT_IBAN } from './files'
import { HEADERLESS_FILES } from './headerlessFiles'

const joinRows = (...rows: string[]) => `${rows.join('\r\n')}\r\n`

const RENT = { bookingDate: '2026-11-02', amountCents: 145_000, counterparty: 'Jonas Albers', counterpartyIban: TENANT_IBAN, remittance: 'Miete November' }
const TAX = { bookingDate: '2026-11-16', amountCents: -5840, counterparty: 'Stadtkasse', counterpartyIban: null, remittance: 'Grundsteuer' }
const REFERENCES = { endToEndId: 'E-1', mandateId: 'M-2', creditorId: 'DE98ZZZ09999999999' }

describe('a layout without a header row', () => {
  test('Targobank is read with its own IBAN', async () => {
    expect(await statementsIn(HEADERLESS_FILES.targobank, { iban: undefined }))
      .toMatchObject([{ iban: OWN_IBAN, bookings: [RENT, { ...TAX, ...REFERENCES }] }])
  })

  test('Raiffeisen Austria is read with its labelled text', async () => {
    expect(await bookingsIn(HEADERLESS_FILES.raiffeisen)).toMatchObject([RENT, { ...TAX, mandateId: 'M-2' }])
  })

  test('Raiffeisen Austria is read with a balance column', async () => {
    expect(await statementsIn(joinRows('16.11.2026;Grundsteuer;-58,40;EUR;1391,60;EUR;16.11.2026 04:10:00:000')))
      .toMatchObject([{ balanceCents: 139_160, bookings: [{ amountCents: -5840 }] }])
  })

  test('BAWAG and easybank are read with the counterparty after the sequence number', async () => {
    expect(await statementsIn(HEADERLESS_FILES.bawag))
      .toMatchObject([{ iban: 'AT611904300234573201', bookings: [{ ...RENT, remittance: 'Miete November Jonas Albers' }] }])
  })

  test('is detected under a title and with another delimiter', async () => {
    expect(await bookingsIn(joinRows('Mietkonto', '', HEADERLESS_FILES.targobank).replaceAll(';', '\t'))).toMatchObject([RENT, TAX])
  })

  test('reports an invalid first row as line 1', async () => {
    expect(await refusalOf(HEADERLESS_FILES.targobank.replace('1450,00', '14S0,00'))).toMatchObject({ code: 'unreadable_amount', line: 1 })
  })

  test('is refused if it is unknown, since either number could be the amount', async () => {
    expect(await refusalOf(joinRows('02.11.2026;Miete;2100,00;1450,00'))).toMatchObject({ code: 'unknown_format' })
  })
})

describe('the older Sparda layout', () => {
  const createFile = (...rows: string[]) => joinRows(
    'Umsätze ab;Enddatum;Kontonummer;Saldo;Währung',
    '01.11.2026;30.11.2026;532013000;8.210,55;EUR',
    'Buchungstag;Wertstellungstag;Verwendungszweck;Umsatz;Währung',
    ...rows,
  )
  const FEE_ROW = '30.11.2026;30.11.2026;Entgelt;-6,90;EUR;'

  test('does not import the balance in the title as a booking', async () => {
    expect(await bookingsIn(createFile(FEE_ROW))).toMatchObject([{ amountCents: -690 }])
  })

  test('skips an order that is flagged as not executed', async () => {
    expect(await bookingsIn(createFile(FEE_ROW, '01.12.2026;01.12.2026;Hausgeld;-285,00;EUR;*'))).toMatchObject([{ amountCents: -690 }])
  })

  test('extracts the counterparty from the wrapped text', async () => {
    const text = 'Jonas AlbersSEPA-ÜBERWEISUNG IBAN+ DE0212030000000020 2051 BIC+ BYLADEM1001 SVWZ+ Miete November'
    expect(await bookingsIn(createFile(`02.11.2026;02.11.2026;${text};1.450,00;EUR;`))).toMatchObject([RENT])
  })
})

describe('the older Commerzbank layout', () => {
  const createFile = (...rows: string[]) => joinRows(
    'Buchungstag;Wertstellung;Umsatzart;Buchungstext;Betrag;Währung;Auftraggeberkonto;Bankleitzahl Auftraggeberkonto;IBAN Auftraggeberkonto',
    ...rows.map((row) => `${row};EUR;532013000;37040044;${OWN_IBAN}`),
  )
  const DEBIT_ROW = '16.11.2026;16.11.2026;Lastschrift;1A Dach GmbH Wartung End-to-End-Referenz: RE 17 Mandatsreferenz: M-2 '
    + 'ID des Auftraggebers: DE98ZZZ09999999999 Folgelastschrift SEPA-BASIS-LASTSCHRIFT 1;-58,40'

  test('names its own IBAN', async () => {
    expect(await statementsIn(createFile(DEBIT_ROW), { iban: undefined })).toMatchObject([{ iban: OWN_IBAN }])
  })

  test('has the counterparty and the references extracted from the text', async () => {
    expect(await bookingsIn(createFile(DEBIT_ROW)))
      .toMatchObject([{ ...REFERENCES, endToEndId: 'RE 17', counterparty: '1A Dach GmbH', remittance: '1A Dach GmbH Wartung' }])
  })

  test('skips an undated notice of amount zero', async () => {
    expect(await bookingsIn(createFile(';;;Rechnungsabschluss;0,00', DEBIT_ROW))).toHaveLength(1)
  })
})

describe('the older Postbank layout', () => {
  const createFile = (details: string) => joinRows(
    'Buchungstag;Wertstellung;Umsatzart;Buchungsdetails;Auftraggeber;Empfänger;Betrag (€);Saldo (€)',
    `16.11.2026;16.11.2026;Lastschrift;${details};Mira Held;Stadtkasse;-58,40 €;1.391,60 €`,
  )

  test('is read in ISO-8859-15', async () => {
    expect(await bookingsIn(iconv.encode(createFile('Grundsteuer'), 'iso-8859-15'))).toMatchObject([TAX])
  })

  test.each([
    ['Referenz E-1 Verwendungszweck Grundsteuer', { endToEndId: 'E-1' }],
    ['Referenz E-1 Mandat M-2 Einreicher-ID DE98ZZZ09999999999 Grundsteuer', REFERENCES],
  ])('has the references extracted from "%s"', async (details, expectedReferences) => {
    expect(await bookingsIn(createFile(details))).toMatchObject([{ ...TAX, ...expectedReferences }])
  })
})

test('a booking date without a year takes the year nearest to the value date', async () => {
  expect(await bookingsIn(joinRows('Buchungstag;Valutadatum;Betrag', '30.12;01.01.26;-6,90'))).toMatchObject([{ bookingDate: '2025-12-30' }])
})

test('a "Soll/Haben" column that holds numbers is the amount', async () => {
  const file = joinRows(
    'Kontonummer;Buchungstag;Soll/Haben;Empfänger/Auftraggeber Name;Empfänger/Auftraggeber IBAN;Vwz.0;Vwz.1',
    `532013000;02.11.2026;1.450,00;Jonas Albers;${TENANT_IBAN};Miete;November`,
  )
  expect(await bookingsIn(file)).toMatchObject([RENT])
})

test('Kontist\'s integer amounts are cents', async () => {
  const file = joinRows('booking_date,valuta_date,amount,name,purpose,end_to_end_id,booking_status', '2026-11-16,2026-11-16,-5840,Stadtkasse,Grundsteuer,,processed')
  expect(await bookingsIn(file)).toMatchObject([TAX])
})

test('comdirect\'s "Zahlungspflichtiger" label names the counterparty', async () => {
  const text = `Zahlungspflichtiger: Jonas AlbersKto/IBAN: ${TENANT_IBAN} BLZ/BIC: BYLADEM1001 Buchungstext: Miete November`
  expect(await bookingsIn(joinRows('Buchungstag;Vorgang;Buchungstext;Umsatz in EUR', `02.11.2026;Lastschrifteinzug;${text};1.450,00`))).toMatchObject([RENT])
})

test('an empty counterparty cell does not fall back to the owner\'s column', async () => {
  const file = joinRows('Buchungstag;Auftraggeber/Zahlungsempfänger;Empfänger/Zahlungspflichtiger;Zweck;Umsatz', '30.11.2026;Mira Held;;Entgelt;-6,90')
  expect(await bookingsIn(file)).toMatchObject([{ counterparty: null }])
})

test('an IBAN column before the value date is the account\'s own', async () => {
  const file = joinRows('IBAN;Text;Valutadatum;Währung;Soll;Haben', 'AT611904300234573201;Entgelt;30.11.2026;EUR;6,90;0,00')
  expect(await statementsIn(file)).toMatchObject([{ iban: 'AT611904300234573201', bookings: [{ amountCents: -690, counterpartyIban: null }] }])
})

test.each([
  ['Zahlungsempfänger / Zahlungspflichtiger', 'IBAN Zahlungsempfänger / Zahlungspflichtiger'],
  ['Empfänger*in oder Auftraggeber*in', 'Gegenkonto (IBAN)'],
  ['Name des Auftraggebers', 'IBAN des Auftraggebers'],
  ['Auftraggebername', 'Auftraggeber IBAN/Kto.Nr.'],
  ['Auftraggeber/Empf\uFFFDnger', 'Partner IBAN'],
  ['Name of payer', 'Payer account'],
])('the columns "%s" and "%s" hold the counterparty', async (nameColumn, ibanColumn) => {
  const file = joinRows(`Datum;${nameColumn};${ibanColumn};Zweck;Betrag`, `02.11.2026;Jonas Albers;${TENANT_IBAN};Miete November;1.450,00`)
  expect(await bookingsIn(file)).toMatchObject([RENT])
})

test('scientific notation is read if the mantissas were not rounded to a fixed length', async () => {
  const file = joinRows('Date,Amount', '2026-11-02,1.45E+03', '2026-11-16,-1.2845E+02')
  expect(await bookingsIn(file)).toMatchObject([{ amountCents: 145_000 }, { amountCents: -12_845 }])
})

test.each([
  ['a direction column', joinRows('Date,Amount,Type', '2026-11-16,-1.2845E+02,DEBIT')],
  ['a debit column', joinRows('Date,Debit,Credit', '2026-11-16,-1.2845E+02,')],
])('a negative amount in scientific notation is not negated again by %s', async (_name, file) => {
  expect(await bookingsIn(file)).toMatchObject([{ amountCents: -12_845 }])
})

test.each(['Betrag (in EUR)', 'Wert'])('the column "%s" holds the amount', async (amountColumn) => {
  expect(await bookingsIn(joinRows(`Datum;Name;Zweck;${amountColumn}`, '16.11.2026;Stadtkasse;Grundsteuer;-58,40'))).toMatchObject([TAX])
})

test('text in a column with an unknown name is kept', async () => {
  const file = joinRows('Datum;BIC;Erläuterung;Betrag', '16.11.2026;BYLADEM1001;Grundsteuer 4. Quartal;-58,40')
  expect(await bookingsIn(file)).toMatchObject([{ remittance: 'Grundsteuer 4. Quartal' }])
})

test('the parts of a text are joined by their numbers, whatever the column order', async () => {
  const file = joinRows('Datum;Weitere Verwendungszwecke;Verwendungszweck 2;Verwendungszweck;Betrag', '02.11.2026;WE 2;November;Miete;950')
  expect(await bookingsIn(file)).toMatchObject([{ remittance: 'Miete November WE 2' }])
})

test('a row with a pending flag is skipped', async () => {
  const file = joinRows('Datum;Betrag;Vormerkbuchung', '16.11.2026;-58,40;Nein', '20.11.2026;-17,40;Ja')
  expect(await bookingsIn(file)).toMatchObject([{ amountCents: -5840 }])
})

test('the period in the title determines the order of day and month', async () => {
  expect(await bookingsIn(joinRows('11/01/2026 - 11/30/2026', 'Date;Amount', '11/02/2026;950'))).toMatchObject([{ bookingDate: '2026-11-02' }])
})

test('no-break spaces in a text do not hide the counterparty', async () => {
  const file = joinRows('Date,Description,Amount', '2026-11-02,Payment\u00A0from\u00A0Jonas Albers,950')
  expect(await bookingsIn(file)).toMatchObject([{ counterparty: 'Jonas Albers' }])
})

describe('a dated row without a counterparty', () => {
  const createFile = (text: string) =>
    joinRows('Datum;Name;Zweck;Betrag;Eigene Notiz', '16.11.2026;Stadtkasse;Grundsteuer;-58,40;', `30.11.2026;;${text};-100,00;geprüft`)

  test.each(['Endsaldo', 'Saldovortrag', 'Kontostand am 30.11.2026', 'Balance brought forward'])('is a balance if its text is "%s"', async (text) => {
    expect(await bookingsIn(createFile(text))).toMatchObject([TAX])
  })

  test('is a booking if it settles interest and fees', async () => {
    expect(await bookingsIn(createFile('Abschlusssaldo per 30.11.2026'))).toMatchObject([TAX, { amountCents: -10_000 }])
  })
})
