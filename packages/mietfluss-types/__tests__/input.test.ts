import { ContractInput, Iban, PropertyInput, SignUp, wordedIn } from '../src'

const messages = (schema, input, language: 'de' | 'en' = 'en') =>
  Object.fromEntries(schema.safeParse(input, wordedIn(language)).error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [])

const lease = { type: 'lease', counterparty: 'Jonas Albers', baseRentCents: 80000, dueDay: 3, startDate: '2026-01-01' }

test('a property name has 1 to 80 characters', () => {
  expect(messages(PropertyInput, { name: '  ' })).toEqual({ name: 'Please fill this in.' })
  expect(messages(PropertyInput, { name: 'x'.repeat(81) }, 'de')).toEqual({ name: 'Bitte höchstens 80 Zeichen verwenden.' })
  expect(PropertyInput.parse({ name: ` ${'x'.repeat(80)} `, city: ' ' })).toEqual({ name: 'x'.repeat(80), city: null })
})

test('addresses and IBANs are read as people type them', () => {
  expect(SignUp.parse({ email: ' Mira@Example.ORG ', password: 'long enough pass' }).email).toBe('mira@example.org')
  expect(Iban.parse('de89 3704\u00a00044 0532 0130 00')).toBe('DE89370400440532013000')
  expect(Iban.safeParse('DE89370400440532013001').success).toBe(false)
})

test.each([
  [{ dueDay: 0 }, 'dueDay'],
  [{ dueDay: 29 }, 'dueDay'],
  [{ baseRentCents: -1 }, 'baseRentCents'],
  [{ baseRentCents: 1_000_000_001 }, 'baseRentCents'],
  [{ baseRentCents: 1.5 }, 'baseRentCents'],
  [{ baseRentCents: null }, 'baseRentCents'],
  [{ startDate: '2026-02-30' }, 'startDate'],
  [{ endDate: '2025-12-31' }, 'endDate'],
  [{ terms: [{ from: '2026-05', baseRentCents: 1 }, { from: '2026-05', baseRentCents: 2 }] }, 'terms'],
  [{ type: 'loan', installmentCents: 1000, interestCents: 300, principalCents: 600 }, 'principalCents'],
  [{ type: 'loan', installmentCents: 1000, interestCents: 300, principalCents: 700, split: 'annuity' }, 'interestRatePct'],
])('a contract with %j is refused at %s', (change, field) => {
  expect(Object.keys(messages(ContractInput, { ...lease, ...change }))).toEqual([field])
})

test('a contract at the limits passes', () => {
  expect(messages(ContractInput, { ...lease, dueDay: 28, baseRentCents: 1_000_000_000, utilitiesCents: 0, endDate: lease.startDate })).toEqual({})
})
