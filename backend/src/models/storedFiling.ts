import type { Filing } from '@mietfluss/core'

/** Most bookings have these values. They are not stored, because encoding and decoding BSON costs time per field. */
const DEFAULT_FIELDS = {
  categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
} as const satisfies Partial<Filing>

type DefaultFields = Pick<Filing, keyof typeof DEFAULT_FIELDS>

const DEFAULT_FIELD_NAMES = Object.keys(DEFAULT_FIELDS) as (keyof DefaultFields)[]

/** A filing, or a projection of one, in which a field may be missing if it has its default value. */
export type StoredFiling<Fields = Filing> = Omit<Fields, keyof DefaultFields> & Partial<DefaultFields>

/** Each stored part names its property, so that one filter serves divided bookings too. Undefined fields are not serialised. */
export const toStoredFiling = (filing: Filing): StoredFiling => {
  const storedFiling: StoredFiling = { ...filing, parts: filing.parts.map(({ propertyId = filing.propertyId, ...part }) => ({ propertyId, ...part })) }
  for (const name of DEFAULT_FIELD_NAMES) {
    if (filing[name] === DEFAULT_FIELDS[name]) {
      storedFiling[name] = undefined
    }
  }
  return storedFiling
}

/** V8 is six times slower with a second spread than with `Object.assign`. */
export const fromStoredFiling = <Stored extends Partial<DefaultFields>>(storedFiling: Stored): Stored & DefaultFields =>
  Object.assign({}, DEFAULT_FIELDS, storedFiling)
