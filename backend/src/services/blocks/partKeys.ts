import type { Filing } from '@mietfluss/core'
import { getPartPropertyId } from '@mietfluss/core/parts'
import type { TransactionQuery } from '@mietfluss/types'
import escapeStringRegexp from 'escape-string-regexp'

export type PartQuery = Pick<TransactionQuery, 'propertyId' | 'category' | 'flow'>

/** The values of a query's `propertyId` that are not ids. */
export const ANY_PROPERTY = 'any'
export const NO_PROPERTY = 'none'

const SIGNS = { income: 1, expenses: -1 }
const ANY_VALUE = '\\S*'
const PROPERTY_PATTERNS = new Map([[ANY_PROPERTY, '\\S+'], [NO_PROPERTY, '']])

/** One key per part: the sign of its amount, its category and its property id, which may be empty. */
export const listPartKeys = (filing: Filing): string[] =>
  filing.parts.map((part) => `${Math.sign(part.amountCents)} ${part.category} ${getPartPropertyId(part, filing) ?? ''}`)

/** Property, category and flow must hold for the same part, as they do in the cash flow's figures. */
export const buildPartKeyPattern = ({ propertyId, category, flow }: PartQuery): RegExp => {
  const signPattern = flow ? SIGNS[flow] : ANY_VALUE
  const propertyPattern = propertyId ? PROPERTY_PATTERNS.get(propertyId) ?? escapeStringRegexp(propertyId) : ANY_VALUE
  return new RegExp(`^${signPattern} ${category ?? ANY_VALUE} ${propertyPattern}$`)
}
