import type { Suggestion } from '../../src'
import { accepted, BIRKEN, booking, contract, file, ibanOf, LINDEN, monthly } from './scene'

const properties = [LINDEN, BIRKEN]
const contractIds = ({ filings }: ReturnType<typeof file>) => [...new Set(filings.map(({ contractId }) => contractId))]

describe('a contract typed by hand claims bookings', () => {
  test.each([
    ['contract_iban', 'Firma Nord', 'Vertrag 12', { counterpartyIban: ibanOf('Firma Nord') }],
    ['contract_name', 'ALBERS J.', '', {}],
    ['contract_name', 'Jonas Albers', 'Haushaltsgeld', {}],
    ['contract_name', 'Jonas Albers', 'Miete', { counterparty: 'Familie Albers' }],
    ['contract_text', 'Jobcenter', 'KdU Albers Jonas', {}],
  ])('by %s from %s for "%s"', (reason, name, text, typed) => {
    const { filings, suggestions } = file(monthly(950, name, text), { properties, contracts: [contract({ propertyId: 'birken', ...typed })] })
    expect(suggestions).toEqual([])
    expect(filings[0]).toMatchObject({
      contractId: 'saved',
      propertyId: 'birken',
      parts: [{ category: 'rent', amountCents: 80000 }, { category: 'utilities', amountCents: 15000 }],
      reason: { category: reason, property: 'contract', split: 'lease_ratio' },
    })
  })

  test('by amount where the bank names no lender', () => {
    const loan = contract({ type: 'loan', counterparty: 'Hausbank', terms: [{ from: '2026-01', installmentCents: 102500 }] })
    expect(file(monthly(-1025, null, 'Teilzahlung Darlehen'), { contracts: [loan] }).filings[0]!.reason.category).toBe('contract_amount')
  })

  test('but not a neighbour\'s equal rent, nor an office\'s other tenant', () => {
    const bookings = [...monthly(950, 'Eva Brandt', 'Miete Lindenstr. 12'), ...monthly(600, 'Jobcenter', 'KdU Wollschon')]
    const contracts = [contract({ propertyId: 'linden', counterpartyIban: ibanOf('Jobcenter') })]
    expect(contractIds(file(bookings, { properties, contracts }))).not.toContain('saved')
  })

  test('in its own months, where one tenant has had two leases', () => {
    const contracts = [contract({ id: 'old', endDate: '2026-09-30' }), contract({ id: 'new', startDate: '2026-10-01' })]
    expect(file(monthly(950, 'Jonas Albers', 'Miete'), { contracts }).filings.map(({ contractId }) => contractId).join()).toBe('old,old,old,new,new,new')
  })

  test('each its own, where the owner keeps apart what looks like one rent', () => {
    const contracts = [contract({}), contract({ id: 'garage', terms: [{ from: '2026-01', baseRentCents: 6000 }] })]
    const { filings } = file([...monthly(950, 'Jonas Albers', 'Miete'), ...monthly(60, 'Jonas Albers', 'Miete')], { contracts })
    expect([filings[0]!.contractId, filings[6]!.contractId]).toEqual(['saved', 'garage'])
  })
})

describe('an accepted suggestion', () => {
  test('keeps its second payer, later bookings and a new IBAN, whatever the owner calls it', () => {
    const early = [...monthly([475, 475], 'Nina Holler', 'Miete Anteil'), ...monthly([475, 475], 'Felix Zum', 'Miete Hälfte')]
    const late = [booking('2026-09-02', 475, 'Nina Holler', 'September'), booking('2026-09-02', 475, 'Felix Zum', 'Miete', { counterpartyIban: 'DE99NEW' })]
    const contracts = [accepted(file(early).suggestions[0]!, { counterparty: 'Upstairs', counterpartyIban: null })]
    expect(contractIds(file([...early, ...late], { contracts }))).toEqual(['saved'])
  })

  test.each([
    ['Murat Öz', [670, 'Miete'], [55, 'Garage']], ['Musterbank', [-885, 'Darlehen 7931207441'], [-885, 'Darlehen 7969311799']],
  ] as const)('leaves the other contract of %s in the inbox', (name, one, other) => {
    const bookings = [...monthly(one[0], name, one[1]), ...monthly(other[0], name, other[1], { day: 3 })]
    const [first, second] = file(bookings).suggestions
    expect(file(bookings, { contracts: [accepted(first!)] }).suggestions).toEqual([second])
  })

  test('keeps its bookings when the owner has changed its type', () => {
    const bookings = monthly(-300, 'Kontor GmbH', 'Hausgeld')
    const contracts = [accepted(file(bookings).suggestions[0]!, { type: 'loan', terms: [{ from: '2026-07', installmentCents: 30000 }] })]
    expect(contractIds(file(bookings, { contracts }))).toEqual(['saved'])
  })

  test('gives its address to a property that has none', () => {
    const bookings = [booking('2026-11-16', -80, 'Stadtkasse', 'Grundsteuer Uferweg 8'), ...monthly(950, 'Jonas Albers', 'Miete Uferweg 8')]
    const contracts = [accepted(file(bookings).suggestions[0]!, { propertyId: 'birken' })]
    expect(file(bookings, { contracts, properties: [LINDEN, { ...BIRKEN, street: null }] }).filings[0]!.propertyId).toBe('birken')
  })
})

describe('a dismissal', () => {
  const dismissed = (suggestion: Suggestion, ...spared: Suggestion[]) =>
    ({ ...suggestion, bookingIds: suggestion.transactionIds, sparedBookingIds: spared.map(({ transactionIds }) => transactionIds[0]!) })

  test('undoes the categorising, for later bookings too', () => {
    const bookings = monthly(950, 'Jonas Albers', 'Wohnung')
    const { filings, suggestions } = file(bookings, { properties: [LINDEN], dismissals: [dismissed(file(bookings.slice(0, 2)).suggestions[0]!)] })
    expect(suggestions).toEqual([])
    expect(filings[5]).toMatchObject({ category: 'unassigned', propertyId: null, contractId: null, toReview: false, reason: { category: 'dismissed' } })
  })

  test('holds for the counterparty, but for what was in the inbox already', () => {
    const bookings = [...monthly(670, 'Murat Öz', 'Miete'), ...monthly(55, 'Murat Öz', 'Garage', { day: 3 })]
    const [flat, garage] = file(bookings).suggestions
    expect(file(bookings, { dismissals: [dismissed(flat!, garage!)] }).amounts).toEqual([55])
    expect(file(bookings, { dismissals: [dismissed(flat!)] }).amounts).toEqual([])
  })

  test('does not keep a saved contract from its bookings', () => {
    const bookings = monthly(950, 'Jonas Albers', 'Wohnung')
    expect(contractIds(file(bookings, { contracts: [contract({})], dismissals: [dismissed(file(bookings).suggestions[0]!)] }))).toEqual(['saved'])
  })
})

describe('proposals', () => {
  const proposalsFor = (amounts: number[], saved = contract({})) => file(monthly(amounts, 'Jonas Albers', 'Miete'), { contracts: [saved] }).proposals

  test('offer a lasting change of amount, until it is declined', () => {
    const proposals = proposalsFor([950, 950, 950, 950, 990, 990])
    expect(proposals).toMatchObject([{ kind: 'amount', previousCents: 95000, amountCents: 99000, term: { from: '2026-11', baseRentCents: 84000, utilitiesCents: 15000 } }])
    expect(proposalsFor([950, 950, 950, 950, 990, 990], contract({ declinedProposalIds: [proposals[0]!.id] }))).toEqual([])
  })

  test('offer none for one month, for part payments, or where the tenant ignores a rise', () => {
    expect(proposalsFor([950, 950, 950, 950, 950, 990])).toEqual([])
    expect(proposalsFor([950, 950, 950, 950, 500, 500])).toEqual([])
    const terms = [{ from: '2026-01', baseRentCents: 95000 }, { from: '2026-10', baseRentCents: 99000 }]
    expect(proposalsFor([950, 950, 950, 950, 950, 950], contract({ terms }))).toEqual([])
  })

  test('offer an end only on evidence', () => {
    const bookings = [...monthly([950, 950, 950], 'Jonas Albers', 'Miete'), booking('2026-11-10', -2400, 'Jonas Albers', 'Kaution zurück')]
    expect(proposalsFor([950, 950, 950])).toEqual([])
    expect(file(bookings, { contracts: [contract({})] }).proposals).toMatchObject([{ kind: 'end', endDate: '2026-09-30' }])
  })
})
