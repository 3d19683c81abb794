import type { Account, Connection, Contract, Detection, Property } from '@mietfluss/types'

export const house: Property = {
  id: 'house', userId: 'owner', name: 'The old house', street: 'Ahornsteig 12', postcode: null, city: null, units: ['Ground floor', 'Attic'], createdAt: '2026-06-15T10:00:00.000Z',
}

export const connection: Connection = {
  id: 'connection',
  userId: 'owner',
  bankId: 'elsterfeld',
  bankName: 'Elsterfelder Bank',
  providerRef: 'consent-1',
  sample: false,
  status: 'active',
  consentExpiresAt: '2027-06-07T22:00:00.000Z',
  consentEndsOn: '2027-06-08',
  daysLeft: 180,
  lastSyncAt: new Date('2026-12-10T06:10:00').toISOString(),
  syncing: false,
  step: 'done',
  findings: { accounts: 2, transactions: 1412, categorised: 1389, leases: 5, loans: 1, maintenanceFees: 1 },
  problem: null,
}

export const account: Account = {
  id: 'account',
  userId: 'owner',
  connectionId: connection.id,
  bankName: connection.bankName,
  ibanMasked: 'DE•• •••• •••• 4417',
  name: 'House account',
  currency: 'EUR',
  balanceCents: 1_248_035,
  propertyId: null,
  sample: false,
  lastSyncAt: connection.lastSyncAt,
  dataFrom: '2026-01-02',
  dataUntil: '2026-12-10',
  gaps: [],
  unreadableCount: 0,
  problem: null,
}

/** Its rent rose in March. */
export const lease: Contract = {
  id: 'lease',
  userId: 'owner',
  type: 'lease',
  status: 'active',
  propertyId: house.id,
  unit: 'Attic',
  counterparty: 'Mira Oltmann',
  counterpartyIban: null,
  baseRentCents: 80_000,
  utilitiesCents: 15_000,
  installmentCents: null,
  interestCents: null,
  principalCents: null,
  amountCents: 95_000,
  interestRatePct: null,
  split: null,
  intervalMonths: 1,
  terms: [{ from: '2025-01', baseRentCents: 75_000, utilitiesCents: 15_000 }, { from: '2026-03', baseRentCents: 80_000, utilitiesCents: 15_000 }],
  dueDay: 3,
  graceDays: 5,
  startDate: '2025-01-01',
  endDate: null,
}

export const suggestion = (id: string, changes: Partial<Detection> = {}): Detection => ({
  ...lease,
  id,
  status: 'suggested',
  unit: null,
  transactionIds: [`${id}-1`, `${id}-2`],
  months: ['2026-07', '2026-08'],
  address: null,
  question: null,
  ...changes,
})
