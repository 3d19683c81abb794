import { scoreRent } from './scoreRent'

const LEDGERS = 'test/data/ledgers'

it('gives every labelled month of the ledgers its status', () => {
  const months = scoreRent(LEDGERS)
  expect(months.length).toBeGreaterThan(800)
  expect(months.filter(({ right }) => !right)).toEqual([])
})

it('shows no paid month as arrears when a bank gives only 89 days', () => {
  const months = scoreRent(LEDGERS, { onlyLast89Days: true })
  expect(months.filter(({ row, status }) => row.status === 'paid' && (status === 'overdue' || status === 'partial'))).toEqual([])
})

it('still shows the latest months\' unpaid rent when a bank gives only 89 days', () => {
  const unpaid = scoreRent(LEDGERS, { onlyLast89Days: true }).filter(({ row }) => row.status !== 'paid' && row.month >= '2026-11')
  expect(unpaid.length).toBeGreaterThan(5)
  expect(unpaid.filter(({ right }) => !right)).toEqual([])
})
