import type { Filing } from '@mietfluss/core'
import type { Part } from '@mietfluss/types'

/** Most bookings have these values. They are not stored, because encoding and decoding BSON costs time per field. */
const DEFAULT_FIELDS = {
  categorySource: 'auto', propertyId: null, contractId: null, role: null, splitKnown: true, repair: false, toReview: false, ruleId: null,
} as const satisfies Partial<Filing>

type DefaultFields = Pick<Filing, keyof typeof DEFAULT_FIELDS>

const DEFAULT_FIELD_NAMES = Object.keys(DEFAULT_FIELDS) as (keyof DefaultFields)[]

type OmissibleFields = DefaultFields & Pick<Filing, 'parts'>

/** A filing, or a projection of one, in which a field may be missing if it has its default value. The default of `parts` is the undivided booking. */
export type StoredFiling<Fields = Filing> = Omit<Fields, keyof OmissibleFields> & Partial<OmissibleFields>

const isUndivided = ({ category, parts }: Filing, amountCents: number): boolean => parts.length === 1
  && parts.every((part) => part.category === category && part.amountCents === amountCents && part.propertyId === undefined && part.repair === undefined)

/** Each stored part names its property, so that `buildPartFilter` can match it. */
const toStoredParts = (filing: Filing): Part[] => filing.parts.map(({ propertyId = filing.propertyId, ...part }) => ({ propertyId, ...part }))

/** `amountCents` is the booking's amount. Undefined fields are not serialised. */
export const toStoredFiling = (filing: Filing, amountCents: number): StoredFiling => {
  const storedFiling: StoredFiling = { ...filing, parts: isUndivided(filing, amountCents) ? undefined : toStoredParts(filing) }
  for (const name of DEFAULT_FIELD_NAMES) {
    if (filing[name] === DEFAULT_FIELDS[name]) {
      storedFiling[name] = undefined
    }
  }
  return storedFiling
}

/** Returns the filing of a stored transaction, with all default values. */
export const readFiling = <Stored extends StoredFiling<Pick<Filing, 'category'>>>(row: { amountCents: number, filing: Stored }): Stored & OmissibleFields => {
  const { propertyId = null, category, parts = [{ propertyId, category, amountCents: row.amountCents }] } = row.filing
  // V8 is six times slower with a second spread than with `Object.assign`.
  return Object.assign({}, DEFAULT_FIELDS, row.filing, { parts })
}

/** A filter for the transactions with a part that meets all `conditions`, each a MongoDB query expression. */
export const buildPartFilter = (conditions: Partial<Record<'propertyId' | 'category' | 'amountCents', string | object>>): { $or: object[] } => {
  const { propertyId, category, amountCents } = conditions
  const undividedFilter = {
    'filing.parts': { $exists: false },
    ...propertyId && { 'filing.propertyId': propertyId },
    ...category && { 'filing.category': category },
    ...amountCents && { amountCents },
  }
  return { $or: [undividedFilter, { 'filing.parts': { $elemMatch: conditions } }] }
}
