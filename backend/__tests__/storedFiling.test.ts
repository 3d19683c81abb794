import { expect, test } from '@jest/globals'
import { readFiling, toStoredFiling } from '../src/models/storedFiling'

const PRIVATE_FILING = {
  category: 'other', categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
  likeness: null,
  parts: [{ category: 'other', amountCents: -1999 }],
  reason: { category: 'household', evidence: null, property: 'private', split: null },
}
const CHOSEN_FILING = {
  ...PRIVATE_FILING,
  categorySource: 'user', propertyId: 'flat', contractId: 'loan', role: 'regular', splitKnown: false, repair: true, toReview: true, ruleId: 'rule',
}

const serialiseFiling = (filing) => JSON.parse(JSON.stringify(toStoredFiling(filing, -1999)))

test.each([PRIVATE_FILING, CHOSEN_FILING])('a filing with categorySource $categorySource is read as it was stored', (filing) => {
  const expectedParts = [{ propertyId: filing.propertyId, category: 'other', amountCents: -1999 }]
  expect(readFiling({ amountCents: -1999, filing: serialiseFiling(filing) })).toEqual({ ...filing, parts: expectedParts })
})

test('fields with their default value are not stored', () => {
  expect(Object.keys(serialiseFiling(PRIVATE_FILING))).toEqual(['category', 'likeness', 'reason'])
})

test.each([{ category: 'principal' }, { propertyId: 'flat' }, { repair: true }])('a single part with its own %o is stored', (fields) => {
  const parts = [{ ...PRIVATE_FILING.parts[0], ...fields }]
  expect(serialiseFiling({ ...PRIVATE_FILING, parts }).parts).toMatchObject(parts)
})

test('a part without a property is stored with that of its filing', () => {
  const { parts } = serialiseFiling({ ...CHOSEN_FILING, parts: [{ category: 'interest', amountCents: -500 }] })
  expect(parts).toEqual([{ propertyId: 'flat', category: 'interest', amountCents: -500 }])
})
