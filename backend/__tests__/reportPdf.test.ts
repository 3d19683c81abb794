import { yearlyReport } from '@mietfluss/core/report/yearlyReport'
import { extractText, extractTextItems } from 'unpdf'
import { createLayoutCacheLimit } from '../src/reports/layoutCacheLimit'
import { renderReportPdf } from '../src/reports/reportPdf'

const TODAY = '2027-02-01'
const RENT_LINE = {
  transactionId: 'rent',
  propertyId: 'flat',
  group: 'base_rent',
  taxYear: 2026,
  bookingDate: '2026-05-04',
  amountCents: 95000,
  counterparty: 'Anna Weber',
  remittance: 'Miete',
  estimated: false,
  sample: false,
}

/** Renders a report with one base rent line for each item of `lineOverrides`. */
const renderLines = async (lineOverrides, language = 'en') => {
  const report = yearlyReport({ today: TODAY, accounts: [], properties: [{ id: 'flat', name: 'Flat' }], contracts: [], filed: [] }, 2026, null)
  report.groups[0].lines = lineOverrides.map((overrides) => ({ ...RENT_LINE, ...overrides }))
  return new Uint8Array(await renderReportPdf({ report, language, today: TODAY }))
}
const readPageTexts = async (pdf) => (await extractText(pdf)).text
const findTextItems = async (pdf, pattern) => (await extractTextItems(pdf)).items.flat().filter(({ str }) => pattern.test(str))

describe('pagination', () => {
  const numberedLines = Array.from({ length: 60 }, (_, index) => ({ remittance: `Invoice ${index}` }))

  it.each([
    { language: 'en', expectedFooters: ['Page 1 of 4', 'Page 2 of 4', 'Page 3 of 4', 'Page 4 of 4'] },
    { language: 'de', expectedFooters: ['Seite 1 von 4', 'Seite 2 von 4', 'Seite 3 von 4', 'Seite 4 von 4'] },
  ])('prints the page number and page count on every page in $language', async ({ language, expectedFooters }) => {
    const pageTexts = await readPageTexts(await renderLines(numberedLines, language))
    expect(pageTexts).toEqual(expectedFooters.map((footer) => expect.stringContaining(footer)))
  })

  it('prints every line once and in order', async () => {
    const items = await findTextItems(await renderLines(numberedLines), /^Invoice/)
    expect(items.map(({ str }) => str)).toEqual(numberedLines.map(({ remittance }) => remittance))
  })

  it('repeats the group heading after a page break', async () => {
    const pageTexts = await readPageTexts(await renderLines(numberedLines))
    expect(pageTexts.at(-1)).toMatch(/^Base rent \(continued\)/)
  })
})

describe('long text', () => {
  it('wraps a remittance that needs two lines', async () => {
    const remittance = 'Nebenkosten '.repeat(10).trim()
    const [firstLine, secondLine] = await findTextItems(await renderLines([{ remittance }]), /Nebenkosten/)
    expect(`${firstLine.str} ${secondLine.str}`).toBe(remittance)
  })

  it('adds one line height to the row of a wrapped remittance', async () => {
    const pdf = await renderLines([{}, { remittance: 'Nebenkosten '.repeat(40) }, {}])
    const [first, wrapped, last] = await findTextItems(pdf, /Anna Weber/)
    expect((wrapped.y - last.y) - (first.y - wrapped.y)).toBeCloseTo(10.6, 1)
  })

  it.each([
    { name: 'many words', remittance: 'Nebenkosten '.repeat(40) },
    { name: 'one word', remittance: 'Nebenkosten'.repeat(40) },
  ])('truncates a remittance of $name after two lines', async ({ remittance }) => {
    const items = await findTextItems(await renderLines([{ remittance }]), /Nebenkosten/)
    expect(items.map(({ str }) => str.endsWith('…'))).toEqual([false, true])
  })

  it('truncates a counterparty after one line', async () => {
    const items = await findTextItems(await renderLines([{ counterparty: 'Hausverwaltung '.repeat(10) }]), /Hausverwaltung/)
    expect(items.map(({ str }) => str)).toEqual([expect.stringMatching(/…$/)])
  })
})

describe('fonts', () => {
  it.each(['İpek Yılmaz-Şağlam', 'Łucja Żółć', 'Ελένη Παπαδοπούλου', 'Юлія Щербакова'])('prints the name %s', async (counterparty) => {
    expect((await readPageTexts(await renderLines([{ counterparty }]))).join()).toContain(counterparty)
  })

  it('composes a letter with its combining accent', async () => {
    expect((await readPageTexts(await renderLines([{ counterparty: 'Mu\u0308ller' }]))).join()).toContain('M\u00FCller')
  })

  it.each([
    { language: 'en', expectedText: '−€12,345,678.90' },
    { language: 'de', expectedText: '−12.345.678,90 €' },
  ])('prints every character of an amount in $language', async ({ language, expectedText }) => {
    expect((await readPageTexts(await renderLines([{ amountCents: -1234567890 }], language))).join()).toContain(expectedText)
  })

  it('prints the digits of amounts at equal widths', async () => {
    const [ones, eights] = await findTextItems(await renderLines([{ amountCents: 11111 }, { amountCents: 88888 }]), /€111.11|€888.88/)
    expect(ones.width).toBeCloseTo(eights.width)
  })

  it('aligns amounts of different lengths on the right', async () => {
    const [short, long] = await findTextItems(await renderLines([{ amountCents: 111 }, { amountCents: 88888 }]), /€1.11|€888.88/)
    expect(short.x + short.width).toBeCloseTo(long.x + long.width)
  })
})

describe('createLayoutCacheLimit', () => {
  it.each([
    { name: 'allows new words below the limit', cachedText: 'Miete', text: 'Miete Juni', expected: true },
    { name: 'rejects new words at the limit', cachedText: 'Miete Mai', text: 'Miete Juni', expected: false },
    { name: 'allows cached words at the limit', cachedText: 'Miete Mai', text: 'Mai Miete', expected: true },
  ])('$name', ({ cachedText, text, expected }) => {
    const mayCacheLayout = createLayoutCacheLimit(8)
    mayCacheLayout(cachedText)
    expect(mayCacheLayout(text)).toBe(expected)
  })
})
