import { type Ledger, readLedgers, type Setting } from './ledgers'
import { GOALS, LEDGER_DIRECTORIES, score, SETTINGS, getAccuracy } from './score'

const findMissedGoals = (ledgers: Ledger[], setting: Setting) => {
  const tallies = [...score(ledgers, setting)]
  expect(tallies[0]![1].total).toBeGreaterThan(100)
  return tallies.filter(([measure, tally]) => getAccuracy(tally) < GOALS[measure])
}

const { 'all properties entered': completeSetting, ...partialSettings } = SETTINGS

test.each(LEDGER_DIRECTORIES)('%s meets every goal with all properties entered', (directory) => {
  expect(findMissedGoals(readLedgers(directory), completeSetting)).toEqual([])
})

describe('all ledgers together', () => {
  const ledgers = LEDGER_DIRECTORIES.flatMap(readLedgers)

  test.each(Object.entries(partialSettings))('meet every goal with %s', (_, setting) => {
    expect(findMissedGoals(ledgers, setting)).toEqual([])
  })
})
