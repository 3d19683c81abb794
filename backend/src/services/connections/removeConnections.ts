import { groupBy } from '@mietfluss/core/collections'
import type { Owner } from '../../database/Owner'
import type { ConnectionRow } from '../../models/Connection'
import { dropAccounts } from '../accounts'
import { matchAccounts } from '../blocks/filters'
import { countByLikeness, findTransactions } from '../blocks/queries'
import { withdrawSource } from '../bookingSources'
import type { OpenBooks } from '../books/changeBooks'
import { dropContract } from '../contracts/contracts'
import { changeBooksAndRelink } from '../suggestionLinks'
import { queueRevocations } from './revocations'
import { syncSource } from './storeSync'

const idsOf = (rows: { _id: string }[]): string[] => rows.map(({ _id }) => _id)

const dropConnections = async (books: OpenBooks, connections: ConnectionRow[]): Promise<void> => {
  const ids = { $in: idsOf(connections) }
  await queueRevocations(books, connections)
  await books.connections.remove({ _id: ids })
  await books.keptReads.remove({ connectionId: ids })
  await books.alerts.remove({ refId: ids })
  await books.accounts.updateMany({ connectionId: ids }, { $set: { connectionId: null, problem: null } })
}

/** Moves each account of `connectionId` that another connection has read too, such as a joint account, to that connection. */
const reassignSharedAccounts = async (books: OpenBooks, connectionId: string): Promise<void> => {
  for (const other of await books.connections.find({ _id: { $ne: connectionId } }, { sort: { consentExpiresAt: -1 } })) {
    await books.accounts.updateMany({ connectionId, _id: { $in: other.historyRead } }, { $set: { connectionId: other._id } })
  }
}

/** With `transactions` set to 'delete', those that an imported statement or another connection supplies too are kept. */
export const removeConnection = (owner: Owner, id: string, transactions: 'keep' | 'delete'): Promise<void> =>
  changeBooksAndRelink(owner, async (books) => {
    await reassignSharedAccounts(books, id)
    const accountIds = idsOf(await books.accounts.find({ connectionId: id }))
    await dropConnections(books, [await books.connections.get({ _id: id })])
    for (const accountId of transactions === 'delete' ? accountIds : []) {
      await withdrawSource(books, syncSource(accountId), [accountId])
    }
  })

/** The rules, dismissals and choices that concern none but these accounts' bookings. */
const dropChoices = async (books: OpenBooks, accountIds: string[]): Promise<void> => {
  const transactions = await findTransactions(books, matchAccounts(accountIds))
  const transactionsByLikeness = groupBy(transactions, ({ filing }) => filing.likeness)
  const totalCounts = await countByLikeness(books, [...transactionsByLikeness.keys()])
  const unsharedLikenesses = [...transactionsByLikeness].filter(([likeness, group]) => group.length === totalCounts.get(likeness)).map(([likeness]) => likeness)
  await books.rules.remove({ likeness: { $in: unsharedLikenesses } })
  const bookingIds = transactions.map(({ booking }) => booking.id)
  await books.suggestionChoices.remove({ bookingId: { $in: bookingIds } })
  await books.dismissals.remove({ 'suggestion.transactionIds': { $in: bookingIds, $not: { $elemMatch: { $nin: bookingIds } } } })
}

/** `deletedPropertyId` counts too: without the deleted property's row, its bookings would fall to another property. */
const isPropertyReferenced = async (books: OpenBooks, propertyId: string): Promise<boolean> => {
  const filter = { $or: [{ propertyId }, { deletedPropertyId: propertyId }] }
  return await books.contracts.count(filter) > 0 || await books.accounts.count(filter) > 0 || await books.suggestionChoices.count({ propertyId }) > 0
}

/** A sample's property stays if the owner has since put something of their own on it. */
const dropSampleProperties = async (books: OpenBooks): Promise<void> => {
  const chosenPropertyIds = new Set<string | null | undefined>()
  for await (const { choice } of books.bookings.streamWithChoice()) {
    chosenPropertyIds.add(choice?.propertyId)
    choice?.shares?.forEach(({ propertyId }) => chosenPropertyIds.add(propertyId))
  }
  for (const propertyId of idsOf(await books.properties.find({ sample: true }))) {
    if (chosenPropertyIds.has(propertyId) || await isPropertyReferenced(books, propertyId)) {
      await books.properties.updateMany({ _id: propertyId }, { $set: { sample: false } })
    } else {
      await books.rules.updateMany({ 'choice.propertyId': propertyId }, { $unset: { 'choice.propertyId': true } })
      await books.properties.remove({ _id: propertyId })
    }
  }
}

/** Removes the sample banks and all that was made from their bookings, and leaves the owner's own data as it is. */
export const removeSample = (owner: Owner): Promise<void> =>
  changeBooksAndRelink(owner, async (books) => {
    const accountIds = idsOf(await books.accounts.find({ sample: true }))
    await dropConnections(books, await books.connections.find({ sample: true }))
    await dropChoices(books, accountIds)
    await dropAccounts(books, accountIds)
    for (const id of idsOf(await books.contracts.find({ sample: true }))) {
      await dropContract(books, id)
    }
    await dropSampleProperties(books)
    await books.homes.remove({ sample: true })
  })
