import { findPartitionIndex, memoised, memoiseLatest } from '../src/collections'

const wrapText = (text: string) => ({ text })

describe('memoised', () => {
  it('reuses the result for another input with the same key', () => {
    const getResult = memoised(wrapText, (text) => text.toLowerCase())
    expect(getResult('Miete')).toBe(getResult('MIETE'))
  })
})

describe('memoiseLatest', () => {
  it('reuses the result while areEqual is true of the inputs', () => {
    const getResult = memoiseLatest(wrapText, (a, b) => a.length === b.length)
    expect(getResult('a')).toBe(getResult('b'))
  })

  it('computes a new result whenever the input changes', () => {
    expect(['a', 'b', 'a'].map(memoiseLatest(wrapText))).toEqual([{ text: 'a' }, { text: 'b' }, { text: 'a' }])
  })
})

describe('findPartitionIndex', () => {
  it.each([[1, 0], [2, 1], [3, 1], [4, 2], [6, 3]])('finds the first of 1, 3 and 5 that is at least %i at index %i', (minimum, expected) => {
    expect(findPartitionIndex([1, 3, 5], (number) => number < minimum)).toBe(expected)
  })
})
