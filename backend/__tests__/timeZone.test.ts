import { execFileSync } from 'node:child_process'

// Jest cannot change its own time zone, so the rent is judged and worded in another process.
const JUDGE_RENT = `
  import { dayAt } from '@mietfluss/core/calendar'
  import { formats } from '@mietfluss/backend/lang/formats'
  import { leased, rentOf } from './packages/mietfluss-core/__tests__/rent/rentBooks'

  for (const instant of ['2026-03-29T21:59:00Z', '2026-03-29T22:00:00Z']) {
    const [period] = rentOf(dayAt(new Date(instant)), [], leased({ startDate: '2026-03-24' })).periods
    console.log([period.status, formats.en.month(period.month), formats.en.day(period.deadline), period.expectedCents].join())
  }
`

it.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('judges rent by Berlin\'s first day of summer time on a server in %s', (TZ) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', JUDGE_RENT], { env: { ...process.env, TZ } })
  expect(output.toString().trim().split('\n')).toEqual(['expected,March 2026,29 March 2026,24516', 'overdue,March 2026,29 March 2026,24516'])
})
