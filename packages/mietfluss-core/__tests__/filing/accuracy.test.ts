import { readLedgers } from './ledgers'
import { GOALS, LEDGER_FOLDERS, score, SETTINGS, shareRight } from './score'

describe.each(LEDGER_FOLDERS)('%s', (folder) => {
  const ledgers = readLedgers(folder)

  test.each(Object.entries(SETTINGS))('meet every goal with %s', (_, setting) => {
    const tallies = [...score(ledgers, setting)]
    expect(tallies[0]![1].total).toBeGreaterThan(100)
    expect(tallies.filter(([measure, tally]) => shareRight(tally) < GOALS[measure])).toEqual([])
  })
})
