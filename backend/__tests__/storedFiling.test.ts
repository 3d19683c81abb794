import { expect, test } from '@jest/globals'
import { fromStoredFiling, toStoredFiling } from '../src/models/storedFiling'

const PRIVATE_FILING = {
  category: 'other', categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
  likeness: null,
  parts: [{ propertyId: null, category: 'other', amountCents: -1999 }],
  reason: { category: 'household', evidence: null, property: 'private', split: null },
}
const CHOSEN_FILING = {
  ...PRIVATE_FILING,
  categorySource: 'user', propertyId: 'flat', contractId: 'loan', role: 'regular', splitKnown: false, repair: true, toReview: true, ruleId: 'rule',
}

const serialiseFiling = (filing) => JSON.parse(JSON.stringify(toStoredFiling(filing)))

test.each([PRIVATE_FILING, CHOSEN_FILING])('a filing with categorySource $categorySource is read as it was stored', (filing) => {
  expect(fromStoredFiling(serialiseFiling(filing))).toEqual(filing)
})

test('fields with their default value are not stored', () => {
  expect(Object.keys(serialiseFiling(PRIVATE_FILING))).toEqual(['category', 'likeness', 'parts', 'reason'])
})

test('a part without a property is stored with that of its filing', () => {
  const { parts } = serialiseFiling({ ...CHOSEN_FILING, parts: [{ category: 'interest', amountCents: -500 }] })
  expect(parts).toEqual([{ propertyId: 'flat', category: 'interest', amountCents: -500 }])
})
