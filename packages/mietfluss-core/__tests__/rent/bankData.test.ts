import { allocateRent } from '../../src/rent/allocateRent'
import { accountWith, booksWith, filingWith, leased, paid, rentOf, statuses } from './rentBooks'

const TODAY = '2026-04-15'
const into = (accountId: string, day: string, euros = 950) => paid(day, euros, 'Miete', { accountId, counterparty: `Payer of ${euros}` })

it('does not judge a month whose rent may have come before the data begins', () => {
  const from = (day: string) => ({ accounts: [accountWith('main', [day, TODAY])], ...leased({ enteredOn: TODAY }) })
  expect(statuses(TODAY, [], from('2026-02-20'))).toBe('03 overdue, 04 overdue, 05 expected')
  expect(statuses(TODAY, [], from('2026-02-21'))).toBe('04 overdue, 05 expected')
  expect(rentOf(TODAY, [paid('2026-04-02', 475)], from('2026-04-01')).periods[0])
    .toMatchObject({ status: 'expected', paidCents: 47500, arrearsCents: 0, dataFrom: '2026-04-01' })
})

it('does not turn late rent for such a month into credit', () => {
  const books = { accounts: [accountWith('main', ['2026-03-10', TODAY])], ...leased({ enteredOn: TODAY }) }
  expect(statuses(TODAY, [paid('2026-03-16', 950)], books)).toBe('03 paid, 04 overdue, 05 expected')
})

it.each([
  ['a catch-up names it too', [paid('2026-04-02', 900), paid('2026-04-14', 100, 'Erhöhung März und April')]],
  ['one flatmate pays two months', [paid('2026-04-01', 800, 'März + April'), paid('2026-04-02', 550, 'Miete', { counterparty: 'Ida' })]],
  ['a stale text is seen only once', [paid('2026-04-02', 950, 'Miete Januar')]],
  ['a stale text outlasts a change of amount', [paid('2026-03-11', 900, 'Miete Januar'), paid('2026-04-02', 950, 'Miete Januar')]],
])('gives a month from before the data no more than its due when %s', (_, bookings) => {
  const { periods, credits } = rentOf(TODAY, bookings, { accounts: [accountWith('main', ['2026-03-10', TODAY])] })
  expect([periods.find(({ month }) => month === '2026-04')?.status, credits[0]?.creditCents]).toEqual(['paid', 0])
})

describe('rent prepaid before the data begins', () => {
  const books = { accounts: [accountWith('main', ['2026-01-16', TODAY])], ...leased({ enteredOn: TODAY }) }

  it.each(['Miete April - Juni', 'Miete 2. Quartal 2026', 'Miete Q2/26', 'Miete'])('is not overdue if the next quarter is prepaid with "%s"', (remittance) => {
    const { periods } = rentOf('2026-06-15', [paid('2026-04-01', 2850, remittance)], { ...books, accounts: [accountWith('main', ['2026-01-16', '2026-06-15'])] })
    expect(periods.map(({ month, status }) => `${month} ${status}`)).toEqual(['2026-04 paid', '2026-05 paid', '2026-06 paid', '2026-07 expected'])
  })

  it('is not overdue if the tenant pays in the middle of the previous month', () => {
    expect(statuses(TODAY, [paid('2026-02-13', 950, 'Miete März'), paid('2026-03-13', 950, 'Miete April')], books)).toBe('03 paid, 04 paid, 05 expected')
  })

  it('is not assumed if the first payment settles arrears', () => {
    expect(statuses(TODAY, [paid('2026-04-01', 2850, 'Mietrückstand')], books)).toBe('02 paid, 03 paid, 04 paid, 05 expected')
  })

  it('is overdue if the data covers the day of the missing prepayment', () => {
    expect(statuses(TODAY, [paid('2026-04-01', 2850, 'Miete April - Juni')])).toBe('01 overdue, 02 overdue, 03 overdue, 04 paid, 05 paid, 06 paid')
  })
})

it('says how far the data reaches after a consent has expired', () => {
  const { periods } = rentOf(TODAY, [paid('2026-01-02', 950)], { accounts: [accountWith('main', ['2025-12-01', '2026-03-08'])] })
  expect(periods.map(({ status, dataUntil }) => [status, dataUntil]))
    .toEqual([['paid', null], ['overdue', null], ['expected', '2026-03-08'], ['expected', '2026-03-08'], ['expected', null]])
})

it('judges no month in a gap, and pays none with later money', () => {
  const accounts = [accountWith('main', ['2025-12-01', '2026-01-31'], ['2026-03-15', TODAY])]
  expect(statuses(TODAY, [paid('2026-01-02', 950), paid('2026-04-14', 950)], { accounts }))
    .toBe('01 paid, 02 expected, 03 expected, 04 paid, 05 expected')
})

it('lets no other account stand in for the one that the rent goes to', () => {
  const accounts = [accountWith('main', ['2025-12-01', '2026-02-25']), accountWith('private', ['2025-12-01', TODAY])]
  expect(statuses(TODAY, [into('main', '2026-01-02'), into('main', '2026-02-02')], { accounts }))
    .toBe('01 paid, 02 paid, 03 expected, 04 expected, 05 expected')
})

it('lets no account that the rent has left hide that it is missing', () => {
  const accounts = [accountWith('old', ['2025-12-01', '2026-01-31']), accountWith('main', ['2026-01-15', TODAY])]
  expect(statuses(TODAY, [into('old', '2026-01-02'), into('main', '2026-02-02')], { accounts }))
    .toBe('01 paid, 02 paid, 03 overdue, 04 overdue, 05 expected')
})

it('needs both accounts where two payers use two', () => {
  const accounts = [accountWith('hers', ['2025-12-01', '2026-01-31']), accountWith('main', ['2025-12-01', TODAY])]
  const bookings = [into('hers', '2026-01-02', 450), ...['01', '02', '03', '04'].map((month) => into('main', `2026-${month}-02`, 500))]
  expect(rentOf(TODAY, bookings, { accounts }).periods.filter(({ arrearsCents }) => arrearsCents > 0)).toEqual([])
})

it('looks for a new tenant\'s rent where the property\'s other rent goes', () => {
  const neighbour = into('main', '2026-03-02')
  const aprilWith = (mainUntil: string, privateUntil: string) => {
    const accounts = [accountWith('main', ['2025-12-01', mainUntil]), accountWith('private', ['2025-12-01', privateUntil])]
    const books = booksWith(TODAY, [neighbour], { accounts, ...leased({ startDate: '2026-04-01' }) })
    return allocateRent(books, [filingWith(neighbour, { contractId: 'other' })]).periods[0]?.status
  }
  expect([aprilWith(TODAY, '2026-03-10'), aprilWith('2026-03-10', TODAY)]).toEqual(['overdue', 'expected'])
})

it('goes by the calendar without any bank data, from the month in which the lease was entered', () => {
  expect(statuses(TODAY, [], { accounts: [], ...leased({ startDate: '2019-05-01', enteredOn: '2026-03-25' }) }))
    .toBe('03 overdue, 04 overdue, 05 expected')
})
