import type { Owner } from '../database/Owner'
import { accountStillConnected } from '../lang/errors'
import type { AccountRow } from '../models/Account'
import { ApiError } from '../utils/ApiError'
import { changeBooks, type OpenBooks } from './books/changeBooks'
import { namedProperty } from './references'
import { changeBooksAndRelink } from './suggestionLinks'

export const listAccounts = (owner: Owner): Promise<AccountRow[]> => owner.accounts.find({}, { sort: { _id: 1 } })

export const assignAccount = (owner: Owner, id: string, propertyId: string | null | undefined): Promise<AccountRow> =>
  changeBooks(owner, async (books) => {
    if (propertyId !== undefined) {
      await namedProperty(books, propertyId)
      await books.accounts.updateMany({ _id: id }, { $set: { propertyId }, $unset: { deletedPropertyId: true } })
    }
    return books.accounts.get({ _id: id })
  })

/** Removes the accounts with all their bookings. */
export const dropAccounts = async (books: OpenBooks, ids: string[]): Promise<void> => {
  await books.accounts.remove({ _id: { $in: ids } })
  await books.imports.remove({ accountIds: { $nin: await books.accounts.distinct('_id', {}) } })
  for await (const booking of books.bookings.streamByAccounts(ids)) {
    books.bookings.remove(booking.id)
  }
}

export const deleteAccount = (owner: Owner, id: string): Promise<void> =>
  changeBooksAndRelink(owner, async (books) => {
    if ((await books.accounts.get({ _id: id })).connectionId) {
      throw new ApiError(400, 'account_connected', accountStillConnected)
    }
    await dropAccounts(books, [id])
  })
