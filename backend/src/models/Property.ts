import type { OwnedProperty } from '@mietfluss/core'
import { nullable, type Owned, ownedModel, required } from './owned'

export interface PropertyRow extends Owned, Omit<OwnedProperty, 'id'> {
  /** Made from an address that only a sample bank's bookings name. */
  sample: boolean
  createdAt: Date
}

export const Property = ownedModel<PropertyRow>('Property', {
  name: required(String),
  street: nullable(String),
  postcode: nullable(String),
  city: nullable(String),
  units: [String],
  deleted: required(Boolean),
  sample: required(Boolean),
  createdAt: required(Date),
})
