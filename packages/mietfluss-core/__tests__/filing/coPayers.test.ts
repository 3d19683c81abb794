import { booking, contract, file, monthly } from './scene'

/** The lease of Jonas Albers, for 950 euros. */
const contracts = [contract({})]

test('a saved lease claims three flatmates who complete its rent', () => {
  const flatmates = [...monthly(200, 'Eva Brandt', 'Miete'), ...monthly(210, 'Kai Ott', 'Miete'), ...monthly(240, 'Mia Falk', 'Miete')]
  expect(file([...monthly(300, 'Jonas Albers', 'Miete'), ...flatmates], { contracts }).amounts).toEqual([])
})

test('a saved lease claims a flatmate and her successor', () => {
  const flatmates = [...monthly([390, 390, 390], 'Eva Brandt', 'Miete'), ...monthly([0, 0, 0, 390, 390, 390], 'Kai Ott', 'Miete')]
  expect(file([...monthly(560, 'Jonas Albers', 'Miete'), ...flatmates], { contracts }).amounts).toEqual([])
})

test('a saved lease claims a relative\'s single payment that completes a month', () => {
  const remainder = booking('2026-09-12', 350, 'Silke Albers', 'Rest Miete')
  const bookings = [remainder, ...monthly([950, 950, 600, 950], 'Jonas Albers', 'Miete')]
  expect(file(bookings, { contracts }).of(remainder).contractId).toBe('saved')
})

test('a saved lease claims its tenant\'s quarterly payments', () => {
  expect(file(monthly([2850, 0, 0, 2850], 'Jonas Albers', 'Miete'), { contracts }).filings).toMatchObject([{ contractId: 'saved' }, { contractId: 'saved' }])
})

test('a saved lease claims neither of two payers who could each complete its rent', () => {
  const others = [...monthly(390, 'Eva Brandt', 'Miete'), ...monthly(390, 'Kai Ott', 'Miete')]
  expect(file([...monthly(560, 'Jonas Albers', 'Miete'), ...others], { contracts }).amounts).toEqual([390, 390])
})

test('another tenant\'s garage rent does not hide a short payment', () => {
  expect(file([...monthly(900, 'Jonas Albers', 'Miete'), ...monthly(50, 'Kai Ott', 'Garage')], { contracts }).amounts).toEqual([50])
})

test('a new neighbour with the same rent does not hide missed rent', () => {
  const bookings = [...monthly([950, 950, 950], 'Jonas Albers', 'Miete'), ...monthly([0, 0, 0, 950, 950, 950], 'Kai Ott', 'Miete')]
  expect(file(bookings, { contracts }).amounts).toEqual([950])
})
