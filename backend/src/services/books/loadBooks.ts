import { type Books, mergeRanges } from '@mietfluss/core'
import type { AccountRow } from '../../models/Account'
import type { LockedBooks } from './lockBooks'

const oldestFirst = { sort: { _id: 1 } } as const

/** All that the core needs beside the bookings. */
export const loadBooks = async (books: LockedBooks, accounts: AccountRow[]): Promise<Omit<Books, 'bookings'>> => ({
  today: books.context.clock.today(),
  ownerName: books.user.name,
  homes: (await books.homes.find({}, oldestFirst)).map(({ street }) => street),
  accounts: accounts.map(({ _id, iban, name, ownerName, currency, propertyId, deletedPropertyId = null, coverage }) =>
    ({ id: _id, iban, name, ownerName, currency, propertyId: propertyId ?? deletedPropertyId, coverage: mergeRanges(coverage) })),
  properties: (await books.properties.find({}, oldestFirst)).map((property) => ({ ...property, id: property._id })),
  contracts: (await books.contracts.find({}, oldestFirst)).map(({ deletedPropertyId = null, ...contract }) =>
    ({ ...contract, id: contract._id, propertyId: contract.propertyId ?? deletedPropertyId })),
  rules: (await books.rules.find()).map(({ _id, likeness, choice }) => ({ id: _id, likeness, ...choice })),
  dismissals: (await books.dismissals.find({}, oldestFirst)).map(({ suggestion, sparedBookingIds }) => {
    const { id, type, counterparty, counterpartyIban, transactionIds } = suggestion
    return { id, type, counterparty, counterpartyIban, bookingIds: transactionIds, sparedBookingIds }
  }),
  suggestionChoices: await books.suggestionChoices.find({}, oldestFirst),
  rentChoices: await books.rentChoices.find(),
})
