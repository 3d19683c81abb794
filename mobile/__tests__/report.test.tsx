import type { ReportLine, YearlyReport } from '@mietfluss/types'
import { screen } from '@testing-library/react-native'
import { saveFile } from '@/services/saveFile'
import { books } from './support/money'
import { pick } from './support/pick'
import { press, renderApp } from './support/renderApp'

const earlyRent: ReportLine = {
  transactionId: 'Oltmann',
  bookingDate: '2025-12-30',
  counterparty: 'Mira Oltmann',
  remittance: '',
  propertyId: 'flat',
  group: 'base_rent',
  amountCents: 80_000,
  taxYear: 2026,
  estimated: false,
  sample: false,
}

const result = { incomeCents: 80_000, expensesCents: 0, surplusCents: 80_000 }

const report: YearlyReport = {
  ...result,
  year: 2026,
  propertyId: null,
  groups: [
    { group: 'base_rent', section: 'income', totalCents: 80_000, lines: [earlyRent] },
    { group: 'repairs', section: 'expenses', totalCents: 0, lines: [] },
    { group: 'principal', section: 'apart', totalCents: 0, lines: [] },
    { group: 'unsplit_loan', section: 'apart', totalCents: -61_240, lines: [{ ...earlyRent, bookingDate: '2026-12-03', amountCents: -61_240 }] },
  ],
  properties: [{ ...result, propertyId: 'flat', name: 'Uferzeile 8' }],
  movedIn: [earlyRent],
  movedOut: [],
  reconciliation: { apartCents: -61_240, movedInCents: 80_000, movedOutCents: 0, cashFlowCents: -61_240 },
  monthsWithoutData: ['2026-01', '2026-02', '2026-03', '2026-06'],
  unsplitRentCents: 80_000,
  estimatedInterestCents: -30_000,
  toReview: { count: 1, netCents: -6490 },
  sample: true,
}

it('unfolds a group\'s bookings, and opens one', async () => {
  const app = await renderApp('Report', { answers: { ...books, getReport: report } })
  expect(screen.getByText('Repairs')).toBeOnTheScreen()
  expect(screen.queryByText('Principal repaid')).toBeNull()
  await press(/^Base rent/)
  await press(/30 Dec 2025 · Counts for 2026 · Uferzeile 8/)
  expect(app.currentRoute()).toMatchObject({ name: 'TransactionDetail', params: { id: 'Oltmann' } })
})

it('reconciles with the cash flow, and names every caveat', async () => {
  await renderApp('Report', { answers: { ...books, getReport: report } })
  expect(screen.getByLabelText('Reconciliation with the cash flow')).toHaveTextContent(/\+€800.00.*−€612.40.*Less.*−€800.00.*Cash flow 2026−€612.40/u)
  const caveats = [
    /sample bank/, /2026 is not over/, /for January – March, June\./, /1 transaction still waits/, /€612.40 are not yet split/,
    /€800.00 of the base rent/, /€300.00 of the interest/, /cannot show depreciation/, /§ 11 EStG/, /not tax advice/,
  ]
  expect(caveats.filter((text) => !screen.queryByText(text))).toEqual([])
})

it.each([['PDF', 'getReportPdf'], ['CSV', 'getReportCsv']])('shares the chosen year and property as %s', async (format, route) => {
  const bytes = new ArrayBuffer(4)
  const getReport = ({ params, query }) => ({ ...report, year: Number(params.year), propertyId: query.propertyId ?? null })
  const app = await renderApp('Report', { answers: { ...books, getReport, [route]: bytes } })
  await pick('Year', '2025')
  await pick('Property', 'Uferzeile 8')
  await press(`Save or share as ${format}`)
  expect(app.callsTo(route)).toMatchObject([{ params: { year: '2025' }, query: { propertyId: 'flat' } }])
  expect(saveFile).toHaveBeenCalledWith(`Mietfluss-Yearly-report-2025-Uferzeile-8-Sample.${format.toLowerCase()}`, expect.objectContaining({ bytes }))
})

it('offers no file for a year without bookings', async () => {
  await renderApp('Report', { params: { year: 2020 }, answers: { ...books, getReport: { ...report, groups: [] } } })
  expect(screen.getByText('Nothing to report for 2020')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import a statement' })).toBeOnTheScreen()
  expect(screen.queryByText('PDF')).toBeNull()
})
