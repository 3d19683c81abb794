import { addDays, addMonths, dayAt, daysBetween, gapsBetween, lastDayOf, mergeRanges, monthRange, startOfDay } from '../src/calendar'

test('days are those of Berlin, in winter and in summer', () => {
  expect(['2026-12-31T22:59:59Z', '2026-12-31T23:00:00Z', '2027-06-30T22:00:00Z'].map((at) => dayAt(new Date(at))))
    .toEqual(['2026-12-31', '2027-01-01', '2027-07-01'])
  expect(['2027-03-28', '2027-03-29'].map((day) => startOfDay(day).toISOString())).toEqual(['2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'])
})

test('counts across years, leap days and summer time', () => {
  expect([addDays('2028-02-28', 2), addMonths('2027-01', -1), lastDayOf('2028-02')]).toEqual(['2028-03-01', '2026-12', '2028-02-29'])
  expect(daysBetween('2026-12-02', '2027-05-31')).toBe(180)
  expect([monthRange('2026-11', '2027-01'), monthRange('2027-03', '2027-01')]).toEqual([['2026-11', '2026-12', '2027-01'], []])
})

test.each([
  ['2027-02-23', 5, '2027-02-28'], ['2027-02-24', 5, '2027-03-01'], ['2027-01-06', -5, '2027-01-01'], ['2027-01-05', -5, '2026-12-31'],
])('%s plus %i days is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected)
})

test('joins ranges that touch, and finds the days between the others', () => {
  const merged = mergeRanges([
    { from: '2026-04-01', to: '2026-04-30' },
    { from: '2026-02-01', to: '2026-02-28' },
    { from: '2026-01-01', to: '2026-01-31' },
    { from: '2026-01-05', to: '2026-01-06' },
  ])
  expect(merged).toEqual([{ from: '2026-01-01', to: '2026-02-28' }, { from: '2026-04-01', to: '2026-04-30' }])
  expect(gapsBetween(merged)).toEqual([{ from: '2026-03-01', to: '2026-03-31' }])
})
