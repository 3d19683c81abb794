import type * as core from '@mietfluss/core'
import type * as api from '@mietfluss/types'
import type { IndexDefinition, Model } from 'mongoose'
import { type Owned, ownedModel, PlainData, required } from './owned'

/** A result of the derive step, which alone writes these rows and can make them all anew. */
export interface DerivedRow<Value> extends Owned {
  key: string
  /** Tells whether the value has changed without loading it. */
  digest: string
  value: Value
}

const derivedModel = <Value>(name: string, ...indexes: IndexDefinition[]): Model<DerivedRow<Value>> =>
  ownedModel<DerivedRow<Value>>(
    name,
    { key: required(String), digest: required(String), value: PlainData },
    [[{ key: 1 }, { unique: true }], ...indexes.map((keys): [IndexDefinition] => [keys])],
  )

export const Suggestion = derivedModel<core.Suggestion>('Suggestion')
export const Proposal = derivedModel<api.Proposal>('Proposal')
export const RentPeriod = derivedModel<api.RentPeriod>('RentPeriod', { 'value.month': 1 }, { 'value.status': 1 })
/** Keyed by month. */
export const MonthTotals = derivedModel<core.MonthTotals[]>('MonthTotals')
