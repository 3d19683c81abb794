import { parseTypedAmount, shareOf, sumOf } from '../src/money'

test.each([
  ['1.234,56', 123456], ['1234.56', 123456], ['1,234.56', 123456], ['1 234,56', 123456], ['1\'234.56', 123456],
  ['950 €', 95000], ['€950', 95000], ['950 EUR', 95000], ['950,-', 95000], ['950,5', 95050], [',5', 50],
  ['1.234', 123400], ['1,234', 123400], ['10.000.000,00', 1_000_000_000], ['−64,90', -6490], ['-0', 0], ['0.07', 7],
])('reads the typed amount %s', (typed, cents) => {
  expect(parseTypedAmount(typed)).toBe(cents)
})

test.each(['', '€', 'abc', '1.2.3', '12,34,56', '0,123', '1234.567', '1.234.56', '1e5', '9'.repeat(20)])('takes %j for no amount', (typed) => {
  expect(parseTypedAmount(typed)).toBeNull()
})

test('a return is shared like its payment', () => {
  expect([shareOf(101, 1, 2), shareOf(-101, 1, 2), shareOf(5, 0, 0)]).toEqual([51, -51, 0])
})

test('a fraction of a cent throws', () => {
  expect(() => sumOf([0.5], (cents) => cents)).toThrow(RangeError)
})
