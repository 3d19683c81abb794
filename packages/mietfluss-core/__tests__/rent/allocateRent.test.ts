import { allocateRent } from '../../src/rent/allocateRent'
import { booksWith, filingWith, leased, leaseWith, paid, rentOf, statuses } from './rentBooks'

const january = paid('2026-01-02', 950)

describe('a month\'s status', () => {
  it('stays expected to the last day of grace, and is overdue after it', () => {
    expect(statuses('2026-01-08', [])).toBe('01 expected, 02 expected')
    expect(statuses('2026-01-09', [])).toBe('01 overdue, 02 expected')
  })

  it('is partial with a part, which becomes arrears only after the deadline', () => {
    const part = [paid('2026-01-02', 500)]
    expect(rentOf('2026-01-08', part).periods[0]).toMatchObject({ status: 'partial', paidCents: 50000, arrearsCents: 0 })
    expect(rentOf('2026-01-09', part).periods[0]).toMatchObject({ status: 'partial', paidCents: 50000, arrearsCents: 45000 })
  })

  it('takes no settlement, and nothing that the owner filed elsewhere, for rent', () => {
    const [settlement, other] = [paid('2026-01-02', 950), paid('2026-01-03', 950)]
    const filings = [filingWith(settlement, { category: 'utilities', role: 'extra' }), filingWith(other, { category: 'other' })]
    expect(allocateRent(booksWith('2026-01-09', [settlement, other]), filings).periods[0]?.status).toBe('overdue')
  })
})

describe('the month that money pays', () => {
  it.each([
    ['is that of its window, though an older one is open', [paid('2026-03-13', 950)], '01 overdue, 02 overdue, 03 paid, 04 expected'],
    ['is the oldest open one after the window', [paid('2026-03-14', 950)], '01 paid, 02 overdue, 03 overdue, 04 expected'],
    ['is the open one that it names', [paid('2026-03-02', 950, 'Miete Februar')], '01 overdue, 02 paid, 03 overdue, 04 expected'],
    ['is each that it names', [paid('2026-01-02', 2850, 'Miete Jan - März')], '01 paid, 02 paid, 03 paid, 04 expected'],
    ['is the next from the 20th on if nothing is open', [january, paid('2026-01-20', 950)], '01 paid, 02 paid, 03 overdue, 04 expected'],
    ['is an open one from the 20th on', [january, paid('2026-03-02', 950), paid('2026-03-25', 950)], '01 paid, 02 paid, 03 paid, 04 expected'],
    [
      'is the next for one who pays ahead, though a month is open',
      [paid('2025-12-28', 950), paid('2026-02-26', 950), paid('2026-03-27', 950)],
      '01 paid, 02 overdue, 03 paid, 04 paid',
    ],
    [
      'is its own for one who paid ahead only before moving in',
      [paid('2025-12-28', 950), paid('2026-02-03', 950), paid('2026-03-22', 950)],
      '01 paid, 02 paid, 03 paid, 04 expected',
    ],
    [
      'is its own for one who has been late from the start',
      [paid('2026-01-22', 950), paid('2026-02-23', 950), paid('2026-03-23', 950)],
      '01 paid, 02 paid, 03 paid, 04 expected',
    ],
    [
      'is the next when an office takes over from a tenant in arrears',
      [january, paid('2026-02-27', 950, 'KdU', { counterparty: 'Jobcenter Kassel' })],
      '01 paid, 02 overdue, 03 paid, 04 expected',
    ],
    [
      'is not the one that a standing order keeps naming',
      [paid('2026-02-02', 950, 'Miete Januar'), paid('2026-03-02', 950, 'Miete Januar')],
      '01 overdue, 02 paid, 03 paid, 04 expected',
    ],
    [
      'is the one that instalments on arrears keep naming',
      [paid('2026-02-02', 100, 'Rate Januar'), paid('2026-03-02', 100, 'Rate Januar')],
      '01 partial 200, 02 overdue, 03 overdue, 04 expected',
    ],
    [
      'is not one with a rent reduction, if it is a whole rent',
      [paid('2026-01-02', 800), paid('2026-02-16', 950), paid('2026-02-27', 950)],
      '01 partial 800, 02 paid, 03 paid, 04 expected',
    ],
    [
      'is its own first when it adds an instalment',
      [paid('2026-02-02', 1050, 'Miete und Rate Januar')],
      '01 partial 100, 02 paid, 03 overdue, 04 expected',
    ],
    ['is the oldest open one for a surplus', [paid('2026-03-02', 1000)], '01 partial 50, 02 overdue, 03 paid, 04 expected'],
    ['is a later one for what is carried forward', [paid('2026-01-02', 2000)], '01 paid, 02 paid, 03 partial 100, 04 expected'],
  ])('%s', (_, bookings, expected) => {
    expect(statuses('2026-03-31', bookings)).toBe(expected)
  })

  it('keeps a double payment as credit while the rent goes on', () => {
    const { periods, credits } = rentOf('2026-02-10', [january, paid('2026-01-05', 400), paid('2026-02-02', 950)])
    expect(periods.map(({ transactionIds }) => transactionIds)).toEqual([['2026-01-02:950'], ['2026-02-02:950'], []])
    expect(credits).toEqual([{ contractId: 'lease', creditCents: 40000 }])
  })

  it('pays a month that a return has reopened after later months were settled', () => {
    const settled = [paid('2026-01-15', 950), paid('2026-02-16', 950), paid('2026-03-16', 950)]
    const bookings = [...settled, paid('2026-03-17', -950, 'Retoure Miete Januar'), paid('2026-03-18', 950)]
    expect(statuses('2026-03-19', bookings)).toBe('01 paid, 02 paid, 03 paid, 04 expected')
  })

  it('pays flat and garage from one transfer', () => {
    const garage = leaseWith({ id: 'garage', terms: [{ from: '2026-01', baseRentCents: 6000 }] })
    expect(statuses('2026-01-20', [paid('2026-01-02', 1010)], { contracts: [leaseWith(), garage] }))
      .toBe('01 paid, 02 expected, 01 paid, 02 expected')
  })
})

describe('money that goes back', () => {
  it('reopens the month of the debit, also weeks later', () => {
    const bookings = [paid('2026-01-02', 950, 'Miete 01/2026'), paid('2026-02-02', 950, 'Miete 02/2026'), paid('2026-02-12', -950, 'Retoure Miete 01/2026')]
    expect(statuses('2026-02-15', bookings)).toBe('01 overdue, 02 paid, 03 expected')
  })

  it('takes back a surplus first, even one that had paid an older month', () => {
    const bookings = [paid('2026-01-02', 800), paid('2026-02-02', 950), paid('2026-02-03', 950), paid('2026-02-12', -950, 'doppelt Februar')]
    expect(statuses('2026-02-15', bookings)).toBe('01 partial 800, 02 paid, 03 expected')
  })

  it('does not count a fee that the tenant makes good as rent', () => {
    const bookings = [january, paid('2026-01-05', -950), paid('2026-01-15', 953.5, 'Miete Januar plus Bankgebühr')]
    expect(statuses('2026-02-15', bookings)).toBe('01 paid, 02 overdue, 03 expected')
  })

  it('does not take the bank\'s fee from another month', () => {
    const returned = [january, paid('2026-02-02', 950), paid('2026-02-04', -953.5)]
    expect(statuses('2026-02-15', returned)).toBe('01 paid, 02 overdue, 03 expected')
    expect(rentOf('2026-02-15', [...returned, paid('2026-02-10', 953.5)]).credits[0]?.creditCents).toBe(0)
  })
})

describe('the owner\'s choices', () => {
  const chose = (month: string, manual: boolean, ...transactionIds: string[]) => ({ rentChoices: [{ contractId: 'lease', month, manual, transactionIds }] })

  it('move a linked payment out of the month that it would pay', () => {
    expect(statuses('2026-02-15', [january], chose('2026-02', false, january.id))).toBe('01 overdue, 02 paid, 03 expected')
  })

  it('keep late money from a month that is marked as paid', () => {
    expect(statuses('2026-02-20', [paid('2026-02-16', 950)], chose('2026-01', true))).toBe('01 paid, 02 paid, 03 expected')
  })

  it('do not turn the payment for a marked month into credit that hides the next', () => {
    expect(statuses('2026-02-20', [january], chose('2026-01', true))).toBe('01 paid, 02 overdue, 03 expected')
  })
})

describe('the calendar', () => {
  it('lets due day 28 reach from February into March', () => {
    const due28 = leased({ dueDay: 28 })
    const first = paid('2026-01-28', 950)
    expect(rentOf('2026-03-05', [first], due28).periods[1]).toMatchObject({ deadline: '2026-03-05', status: 'expected' })
    expect(statuses('2026-03-06', [first], due28)).toBe('01 paid, 02 overdue, 03 expected, 04 expected')
    expect(statuses('2026-03-06', [first, paid('2026-03-02', 950)], due28)).toBe('01 paid, 02 paid, 03 expected, 04 expected')
  })

  it('counts 29 February', () => {
    expect(rentOf('2028-03-01', [], leased({ dueDay: 28, startDate: '2028-02-01' })).periods[0]?.deadline).toBe('2028-03-04')
  })

  it('carries names and windows over the turn of the year', () => {
    const bookings = [paid('2026-12-29', 950, 'Miete Januar'), paid('2027-01-04', 950, 'Miete Dezember')]
    expect(rentOf('2027-01-20', bookings, leased({ startDate: '2026-12-01' })).periods.map(({ month, transactionIds }) => [month, ...transactionIds]))
      .toEqual([['2026-12', '2027-01-04:950'], ['2027-01', '2026-12-29:950'], ['2027-02']])
  })

  it('charges the first and last month by days, and nothing before the move-in', () => {
    const { periods } = rentOf('2026-04-18', [], leased({ startDate: '2026-04-16', endDate: '2026-05-10' }))
    expect(periods)
      .toMatchObject([{ dueDate: '2026-04-16', expectedCents: 47500, status: 'expected' }, { dueDate: '2026-05-03', expectedCents: 30645 }])
  })

  it('takes no rent from before the lease\'s start for credit', () => {
    expect(statuses('2026-03-15', [january, paid('2026-02-02', 950)], leased({ startDate: '2026-03-01' }))).toBe('03 overdue, 04 expected')
  })
})

describe('a rent rise', () => {
  const raised = leased({ terms: [...leaseWith().terms, { from: '2026-02', baseRentCents: 80000, utilitiesCents: 20000 }] })

  it('leaves the past paid, and shows the old amount as short', () => {
    expect(statuses('2026-02-15', [january, paid('2026-02-02', 950)], raised)).toBe('01 paid, 02 partial 950, 03 expected')
  })

  it('divides a payment by the month that it pays, unless the owner has divided it', () => {
    const books = booksWith('2026-01-31', [january, paid('2026-01-28', 1000)], raised)
    const filings = books.bookings.map((booking) => filingWith(booking))
    filings[0]!.reason.split = null
    expect(allocateRent(books, filings).filings).toMatchObject([
      { rentMonths: [{ month: '2026-01', amountCents: 95000 }], parts: [{ category: 'rent', amountCents: 95000 }] },
      { rentMonths: [{ month: '2026-02', amountCents: 100000 }], parts: [{ amountCents: 80000 }, { category: 'utilities', amountCents: 20000 }] },
    ])
  })
})
