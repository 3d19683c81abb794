import { isDeepStrictEqual } from 'node:util'
import type { PropertyChange, PropertyInput } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import type { PropertyRow } from '../models/Property'
import { changeBooks, type OpenBooks } from './books/changeBooks'
import { createOnce, type Idempotency } from './idempotency'
import { requireCapacity } from './references'

export const listProperties = (owner: Owner): Promise<PropertyRow[]> => owner.properties.find({ deleted: false }, { sort: { _id: 1 } })

export const addProperty = async (books: OpenBooks, input: PropertyInput, sample = false): Promise<PropertyRow> => {
  await requireCapacity(books.properties, { filter: { deleted: false } })
  const { name, street = null, postcode = null, city = null, units = [] } = input
  return books.properties.insert({ name, street, postcode, city, units, sample, deleted: false, createdAt: books.context.clock.now() })
}

export const createProperty = async (owner: Owner, input: PropertyInput, idempotency?: Idempotency): Promise<PropertyRow> => {
  const propertyId = await createOnce(owner, idempotency, (books) => addProperty(books, input))
  return owner.properties.get({ _id: propertyId, deleted: false })
}

/** The leases of a renamed unit get its new label. Those of a removed unit keep their property and lose their unit. */
const relabelLeases = async (books: OpenBooks, property: PropertyRow, { units = property.units, renamedUnits = [] }: PropertyChange): Promise<void> => {
  // A repeated request finds `units` already stored. Applying `renamedUnits` again would undo a swap of two labels.
  if (isDeepStrictEqual(units, property.units)) {
    return
  }
  for (const { _id, unit } of await books.contracts.find({ propertyId: property._id, unit: { $ne: null } })) {
    const newLabel = renamedUnits.find(({ from }) => from === unit)?.to ?? unit
    const newUnit = units.find((label) => label === newLabel) ?? null
    if (newUnit !== unit) {
      await books.contracts.updateMany({ _id }, { $set: { unit: newUnit } })
    }
  }
}

export const changeProperty = (owner: Owner, id: string, { renamedUnits, ...change }: PropertyChange): Promise<PropertyRow> =>
  changeBooks(owner, async (books) => {
    const property = await books.properties.get({ _id: id, deleted: false })
    await relabelLeases(books, property, { units: change.units, renamedUnits })
    // Once the owner has given it another address it is theirs, and must outlast the sample that it came from.
    const sample = property.sample && (change.street === undefined || change.street === property.street)
    await books.properties.updateMany({ _id: id }, { $set: { ...change, sample } })
    return { ...property, ...change }
  })

/** Unassigns its accounts, contracts and transactions, in such a way that they fall to no other property. */
export const deleteProperty = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    await books.properties.get({ _id: id, deleted: false })
    await books.properties.updateMany({ _id: id }, { $set: { deleted: true } })
    await books.accounts.updateMany({ propertyId: id }, { $set: { propertyId: null, deletedPropertyId: id } })
    await books.contracts.updateMany({ propertyId: id }, { $set: { propertyId: null, unit: null, deletedPropertyId: id } })
    await books.rules.updateMany({ 'choice.propertyId': id }, { $set: { 'choice.propertyId': null } })
    await books.suggestionChoices.updateMany({ propertyId: id }, { $set: { propertyId: null } })

    const unassigned = <Chosen extends { propertyId?: string | null }>(chosen: Chosen): Chosen =>
      (chosen.propertyId === id ? { ...chosen, propertyId: null } : chosen)
    for await (const booking of books.bookings.streamWithChoice()) {
      const { choice } = booking
      if (choice && [choice, ...choice.shares ?? []].some(({ propertyId }) => propertyId === id)) {
        books.bookings.put({ ...booking, choice: { ...unassigned(choice), ...choice.shares && { shares: choice.shares.map(unassigned) } } })
      }
    }
  })
