import { likenessReference } from '../../src'

const buildLoanPayment = (remittance) => ({ bookingDate: '2026-03-30', amountCents: -123456, counterparty: 'Musterbank AG', counterpartyIban: null, remittance })

test.each([
  ['Darlehen 6001234', '6001234'],
  ['Darlehen 6001234 1234,56', '6001234'],
  ['Darlehen 1234,56', null],
  ['Darlehen 1.234,56 zu 6001234', '6001234'],
])('the reference of "%s" is %s', (remittance, expectedReference) => {
  expect(likenessReference(buildLoanPayment(remittance))).toBe(expectedReference)
})
