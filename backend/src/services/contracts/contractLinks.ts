import type { Choice } from '@mietfluss/core'
import type { OpenBooks } from '../books/changeBooks'

/** Returns undefined if nothing is left of `choice`. */
const replaceContractId = <Source extends Choice>({ contractId, ...otherFields }: Source, newId: string | undefined) => {
  const choice = newId ? { ...otherFields, contractId: newId } : otherFields
  return Object.keys(choice).length > 0 ? choice : undefined
}

/** Replaces ids of contracts or suggestions in the owner's rules and choices. A new id of undefined removes the link. */
export const replaceContractLinks = async (books: OpenBooks, newIdsByOldId: Map<string, string | undefined>): Promise<void> => {
  if (newIdsByOldId.size === 0) {
    return
  }
  for (const rule of await books.rules.find({ 'choice.contractId': { $in: [...newIdsByOldId.keys()] } })) {
    const choice = replaceContractId(rule.choice, newIdsByOldId.get(rule.choice.contractId ?? ''))
    if (choice) {
      await books.rules.updateMany({ _id: rule._id }, { $set: { choice } })
    } else {
      await books.rules.remove({ _id: rule._id })
    }
  }
  for await (const booking of books.bookings.streamWithChoice()) {
    if (booking.choice?.contractId && newIdsByOldId.has(booking.choice.contractId)) {
      books.bookings.put({ ...booking, choice: replaceContractId(booking.choice, newIdsByOldId.get(booking.choice.contractId)) })
    }
  }
}

export const removeContractLinks = (books: OpenBooks, id: string): Promise<void> => replaceContractLinks(books, new Map([[id, undefined]]))
