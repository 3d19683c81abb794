import type { AddressAnswer } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import { changeBooks } from './books/changeBooks'
import { createSampleCheck } from './contracts/detections'
import { addProperty } from './properties'
import { requireCapacity } from './references'

export const answerAddress = (owner: Owner, { street, use }: AddressAnswer): Promise<{ propertyId: string | null, homeId: string | null }> =>
  changeBooks(owner, async (books) => {
    const naming = await books.suggestions.find({ 'value.address': street })
    const areSample = await createSampleCheck(books)
    const sample = areSample(naming.flatMap(({ value }) => value.transactionIds))
    if (use === 'property') {
      const property = await books.properties.findOne({ street, deleted: false }) ?? await addProperty(books, { name: street.slice(0, 80), street }, sample)
      return { propertyId: property._id, homeId: null }
    }
    await requireCapacity(books.homes)
    const home = await books.homes.findOne({ street }) ?? await books.homes.insert({ street, sample })
    return { propertyId: null, homeId: home._id }
  })

export const deleteHome = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    await books.homes.get({ _id: id })
    await books.homes.remove({ _id: id })
  })
