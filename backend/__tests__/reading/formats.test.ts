import { describe, expect, test } from '@jest/globals'
import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import { readCamtEntries } from '../../src/banking/camt/readCamt'
import { BrokenXmlError } from '../../src/banking/camt/walkXml'
import { bookingsIn, brief, OWN_IBAN, refusalOf, sample, statementsIn, TENANT_IBAN } from './files'
import { zipOf } from './zip'

const amount = (euros) => `<Amt Ccy="EUR">${euros}</Amt>`
const payment = (name: string, euros?) =>
  `<TxDtls>${euros ? amount(euros) : ''}<RltdPties><Dbtr><Nm>${name}</Nm></Dbtr></RltdPties><RmtInf><Ustrd>Miete</Ustrd></RmtInf></TxDtls>`
const entry = (day: string, euros, details = payment('Jonas Albers'), status = 'BOOK') => `
<Ntry>${amount(euros)}<CdtDbtInd>CRDT</CdtDbtInd><Sts>${status}</Sts><BookgDt><Dt>2026-11-${day}</Dt></BookgDt>\
<NtryDtls>${details}</NtryDtls><AddtlNtryInf>GUTSCHRIFT</AddtlNtryInf></Ntry>`
const balances = (opening: number, closing: number) => Object.entries({ PRCD: opening, CLBD: closing })
  .map(([type, euros]) => `<Bal><Tp><CdOrPrtry><Cd>${type}</Cd></CdOrPrtry></Tp>${amount(euros)}<CdtDbtInd>CRDT</CdtDbtInd></Bal>`).join('')
const statement = (content: string, iban = OWN_IBAN) => `<Stmt><Acct><Id><IBAN>${iban}</IBAN></Id></Acct>${content}</Stmt>`
const camt = (...statements: string[]) => `<Document><BkToCstmrStmt>${statements.join('')}</BkToCstmrStmt></Document>`

describe('camt', () => {
  test('a batch becomes its payments if they add up, and else stays whole', async () => {
    const batch = payment('Jonas Albers', '950.00') + payment('Petra Lindner', '610.00')
    expect(brief(await bookingsIn(camt(statement(entry('02', '1560.00', batch) + entry('03', '1555.00', batch)))))).toEqual([
      '2026-11-02|61000|Petra Lindner|Miete', '2026-11-02|95000|Jonas Albers|Miete', '2026-11-03|155500||GUTSCHRIFT',
    ])
  })

  test('several accounts, prefixes, escapes and pending entries', async () => {
    const file = camt(statement(entry('02', 1, payment('M&#252;ller &amp; <![CDATA[<Co>]]>')) + entry('03', 2, '', 'PDNG')), statement(entry('04', 3), TENANT_IBAN))
    expect(await statementsIn(file.replace(/<(\/?)(?=[A-Z](?!o>))/g, '<$1ns2:'))).toMatchObject([
      { iban: OWN_IBAN, bookings: [{ counterparty: 'Müller & <Co>' }] }, { iban: TENANT_IBAN, bookings: [{ amountCents: 300 }] },
    ])
  })

  test('an unreadable entry refuses a file, and is only counted in a bank\'s answer', async () => {
    const file = camt(statement(entry('02', '950.00') + entry('03', '9S0.00') + entry('31', '1.00')))
    expect(await refusalOf(file)).toEqual({ code: 'unreadable_amount', line: 3, value: '9S0.00' })
    expect(readCamtEntries(file, { iban: OWN_IBAN, ownerName: null, currency: 'EUR' })).toMatchObject({ bookings: [{ amountCents: 95_000 }], unreadable: 2 })
  })

  test('a bank\'s error page is not taken for an empty report', () => {
    expect(() => readCamtEntries('<html><body>Wartung</body></html>', { iban: OWN_IBAN, ownerName: null, currency: 'EUR' })).toThrow(BrokenXmlError)
  })

  test.each([
    ['cut off', 2, camt(statement(entry('02', 1))).slice(0, -12)],
    ['with entities of its own', 1, `<!DOCTYPE a [<!ENTITY b "Miete">]>${camt(statement(entry('02', 1, payment('&b;'))))}`],
    ['nested without end', 1, '<a>'.repeat(10_000)],
  ])('a file %s is refused', async (_name, line, file) => {
    expect(await refusalOf(file)).toEqual({ code: 'broken_xml', line })
  })
})

describe('a ZIP archive', () => {
  test('reads a booking once that two files share with a third between them', async () => {
    const writeCsv = (...days: string[]) => ['Datum;Verwendungszweck;Betrag', ...days.map((day) => `${day};Miete;950,00`)].join('\n')
    const archive = zipOf({ 'a.csv': writeCsv('01.09.2026', '02.11.2026'), 'b.csv': writeCsv('01.10.2026'), 'c.csv': writeCsv('02.11.2026') })
    expect(await bookingsIn(archive)).toHaveLength(3)
  })

  test('covers the days between statements only where the balance carries over', async () => {
    const [{ covers, balanceCents }] = await statementsIn(zipOf({
      'c.xml': camt(statement(balances(0, 5) + entry('02', 5))),
      'b.xml': camt(statement(balances(5, 12) + entry('09', 7))),
      'a.xml': camt(statement(balances(40, 41) + entry('23', 1))),
    }))
    expect({ covers, balanceCents }).toEqual({ covers: [{ from: '2026-11-02', to: '2026-11-09' }, { from: '2026-11-23', to: '2026-11-23' }], balanceCents: 4100 })
  })

  test('counts twins on two pages twice and a copy once, and passes over what is no statement', async () => {
    const pages = [camt(statement(balances(0, 5) + entry('02', 5))), camt(statement(balances(5, 10) + entry('02', 5)))]
    const clutter = { 'auszug.pdf': sample('refused.pdf'), 'liesmich.txt': 'Hallo', '__MACOSX/._1.xml': '<', 'c54.xml': '<Document><BkToCstmrDbtCdtNtfctn/></Document>' }
    expect(await bookingsIn(zipOf({ '1.xml': pages[0], '2.xml': pages[1], 'copy/1.xml': pages[0], 'copy/2.xml': pages[1], ...clutter }))).toHaveLength(2)
  })

  test('is refused whole for one bad member, which is named', async () => {
    expect(await refusalOf(zipOf({ 'a.csv': sample('dkb.csv'), 'b.csv': sample('refused-amount.csv') }))).toMatchObject({ member: 'b.csv', line: 17 })
  })
})

describe('MT940', () => {
  const mt940 = (fields: string, closing: string, account = '37040044/532013000') =>
    `:20:STARTUMS\n:25:${account}\n:28C:0\n:60F:C251229EUR0,\n${fields}\n:62F:${closing}\n-\n`

  test('finds the booking\'s year, reads reversals, and takes 30 February for the month\'s end', async () => {
    const file = mt940(':61:2601011230DR7,9N024NONREF\n:61:2512310102RC2,NRTI\n:61:260230RD1,NRTI', 'D260301EUR8,90')
    expect(brief(await bookingsIn(file))).toEqual(['2025-12-30|-790||', '2026-01-02|-200||', '2026-02-28|100||'])
  })

  test('keeps the party behind a long text, and a line that only looks like a field', async () => {
    const long = [20, 21, 22, 23, 24, 25, 26, 27, 28, 29].map((number) => `?${number}${'x'.repeat(27)}`).join('\n')
    const details = `:86:166?00GUTSCHRIFT${long}?30BYLADEM1001?31${TENANT_IBAN}?32Wohnungseigentuemergemeinsc?33haft?60 um 12\n:20:37 Uhr`
    expect(await bookingsIn(mt940(`:61:260102C5,NTRF\n${details}`, 'C260102EUR5,'))).toMatchObject([
      { counterparty: 'Wohnungseigentuemergemeinschaft', counterpartyIban: TENANT_IBAN, remittance: `${'x'.repeat(270)} um 12:20:37 Uhr` },
    ])
  })

  test.each([
    ['a space before the transaction type', ':61:2602280228D12,35 NRTIKREF+//17'],
    ['no transaction type', ':61:2602280228D12,35//17'],
    ['30 February as the booking date', ':61:2602300230D12,35NMSC'],
  ])('reads field 61 with %s', async (_name, field) => {
    expect(await bookingsIn(mt940(field, 'D260301EUR12,35'))).toMatchObject([{ bookingDate: '2026-02-28', amountCents: -1235 }])
  })

  test('reads SWIFT code words in field 86', async () => {
    const fields = `:61:260102C5,NTRF\n:86:/EREF/E-1/IBAN/${TENANT_IBAN}/NAME/Jonas Al\nbers/REMI/Miete 01/26`
    expect(await bookingsIn(mt940(fields, 'C260102EUR5,')))
      .toMatchObject([{ counterparty: 'Jonas Albers', counterpartyIban: TENANT_IBAN, remittance: 'Miete 01/26', endToEndId: 'E-1' }])
  })

  test('reads subfields after a leading space', async () => {
    expect(await bookingsIn(mt940(':61:260102C5,NTRF\n:86: 166?20Miete', 'C260102EUR5,'))).toMatchObject([{ remittance: 'Miete' }])
  })

  test('drops the code 999 before unstructured text', async () => {
    expect(await bookingsIn(mt940(':61:260102C5,NTRF\n:86:999Miete Januar', 'C260102EUR5,'))).toMatchObject([{ remittance: 'Miete Januar' }])
  })

  test('leaves out an appended preview of pending entries', async () => {
    const preview = ':20:STARTDISP\n:25:37040044/532013000\n:28C:0\n:34F:EURD0,\n:13D:2601031200+0100\n:61:260103D9,NTRF\n:86:Karte\n:90D:1EUR9,\n-\n'
    expect(await bookingsIn(mt940(':61:260102C5,NTRF', 'C260102EUR5,') + preview)).toHaveLength(1)
  })

  test('gives several numbered accounts their IBANs only if the given one follows the standard rule', async () => {
    const file = mt940(':61:260102C5,NTRF', 'C260102EUR5,') + mt940(':61:260102C6,NTRF', 'C260102EUR6,', '12030000/202051')
    expect((await statementsIn(file)).map(({ iban }) => iban)).toEqual([OWN_IBAN, TENANT_IBAN])
    expect(await refusalOf(file, { iban: 'DE02500105170137075030' })).toMatchObject({ code: 'several_accounts' })
  })

  test.each([
    ['balance_mismatch', 6, mt940(':61:260102C5,NTRF', 'C260102EUR6,')],
    ['broken_row', 5, mt940(':61:260102X5,NTRF', 'C260102EUR5,')],
    ['unreadable_day', 5, mt940(':61:261302C5,NTRF', 'C260102EUR5,')],
    ['cut_off', 5, mt940(':61:260102C5,NTRF', '').split(':62F')[0]],
  ])('refuses with %s in line %s', async (code, line, file) => {
    expect(await refusalOf(file)).toMatchObject({ code, line })
  })
})

test.each([
  ['file_empty', () => ' \n'],
  ['file_is_pdf', () => sample('refused.pdf')],
  ['file_is_spreadsheet', () => zipOf({ '[Content_Types].xml': '<Types/>' })],
  ['unknown_format', () => 'Sehr geehrte Frau Held,\nanbei Ihre Umsätze.'],
  ['broken_zip', () => sample('camt052-daily.zip').subarray(0, 3000)],
  ['file_too_large', () => zipOf({ 'a.csv': Buffer.alloc(MAX_STATEMENT_BYTES + 1) })],
  ['broken_zip', () => zipOf({ 'a.csv': Buffer.alloc(MAX_STATEMENT_BYTES + 1) }, 100)],
  ['too_many_rows', () => sample('sparkasse.csv')],
])('a file is refused with %s', async (code, file) => {
  expect(await refusalOf(file(), { maxBookings: 18 })).toMatchObject({ code })
})
