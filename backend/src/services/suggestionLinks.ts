import type { Suggestion } from '@mietfluss/core'
import { idFrom } from '@mietfluss/core/detection/ids'
import type { Owner } from '../database/Owner'
import { HAS_CONTRACT } from './blocks/filters'
import { streamTransactions } from './blocks/queries'
import { applyChange, type OpenBooks } from './books/changeBooks'
import { lockBooks } from './books/lockBooks'
import { replaceContractLinks } from './contracts/contractLinks'

const loadSuggestions = async (owner: Owner): Promise<Suggestion[]> => (await owner.suggestions.find()).map(({ value }) => value)

/** Returns the ids of the contracts and suggestions that the owner's rules and choices link to. */
const listLinkedIds = async (books: OpenBooks): Promise<Set<string | null | undefined>> => {
  const linkedIds = new Set<string | null | undefined>(await books.rules.distinct('choice.contractId'))
  for await (const { choice } of books.bookings.streamWithChoice()) {
    linkedIds.add(choice?.contractId)
  }
  return linkedIds
}

/** A link may hold the id that a suggestion had before older bookings arrived. That id resolves only while its booking exists. */
const replaceFormerIds = async (books: OpenBooks, suggestions: Suggestion[]): Promise<void> => {
  const linkedIds = await listLinkedIds(books)
  if (![...linkedIds].some(Boolean)) {
    return
  }
  const currentIdsByFormerId = new Map<string, string>()
  for await (const { booking, filing } of streamTransactions(books, HAS_CONTRACT)) {
    const formerId = idFrom('suggestion', booking.id)
    if (filing.contractId && linkedIds.has(formerId) && !suggestions.some(({ id }) => id === formerId)) {
      currentIdsByFormerId.set(formerId, filing.contractId)
    }
  }
  await replaceContractLinks(books, currentIdsByFormerId)
}

/** If `bookingId` is being removed, returns the id of the newest remaining booking of its suggestion. Otherwise returns `bookingId`. */
const resolveBookingId = (books: OpenBooks, suggestions: Suggestion[], bookingId: string): string => {
  const suggestion = books.bookings.isRemoved(bookingId) ? suggestions.find(({ transactionIds }) => transactionIds.includes(bookingId)) : undefined
  return suggestion?.transactionIds.findLast((id) => !books.bookings.isRemoved(id)) ?? bookingId
}

/** A chosen property and an exemption from a dismissal identify their suggestion by one of its bookings, which must exist. */
const replaceRemovedBookingIds = async (books: OpenBooks, suggestions: Suggestion[]): Promise<void> => {
  for (const { _id, bookingId } of await books.suggestionChoices.find()) {
    if (books.bookings.isRemoved(bookingId)) {
      await books.suggestionChoices.updateMany({ _id }, { $set: { bookingId: resolveBookingId(books, suggestions, bookingId) } })
    }
  }
  for (const dismissal of await books.dismissals.find()) {
    if (dismissal.sparedBookingIds.some((bookingId) => books.bookings.isRemoved(bookingId))) {
      const sparedBookingIds = dismissal.sparedBookingIds.map((bookingId) => resolveBookingId(books, suggestions, bookingId))
      await books.dismissals.updateMany({ _id: dismissal._id }, { $set: { sparedBookingIds } })
    }
  }
}

/** Returns the suggestion that has the most bookings of `previous`, or undefined if none of its type has any. */
const findSuccessor = (previous: Suggestion, suggestions: Suggestion[]): Suggestion | undefined => {
  const previousIds = new Set(previous.transactionIds)
  const countShared = ({ transactionIds }: Suggestion): number => transactionIds.filter((id) => previousIds.has(id)).length
  return suggestions
    .filter((suggestion) => suggestion.type === previous.type && countShared(suggestion) > 0)
    .sort((a, b) => countShared(b) - countShared(a))[0]
}

/**
 * `changeBooks` for a `change` that removes bookings. A suggestion's id derives from its oldest booking, so the removal
 * can change the id or end the suggestion. Rules and choices that link to it then get the new id, or lose the link.
 */
export const changeBooksAndRelink = <Result>(owner: Owner, change: (books: OpenBooks) => Promise<Result>): Promise<Result> =>
  lockBooks(owner, async (locked) => {
    const previousSuggestions = await loadSuggestions(locked)
    const { result, linkedIds } = await applyChange(locked, async (books) => {
      await replaceFormerIds(books, previousSuggestions)
      const result = await change(books)
      await replaceRemovedBookingIds(books, previousSuggestions)
      return { result, linkedIds: await listLinkedIds(books) }
    })

    const suggestions = await loadSuggestions(locked)
    const outdated = previousSuggestions.filter((previous) => linkedIds.has(previous.id) && !suggestions.some(({ id }) => id === previous.id))
    if (outdated.length > 0) {
      const newIdsByOldId = new Map(outdated.map((previous) => [previous.id, findSuccessor(previous, suggestions)?.id]))
      await applyChange(locked, (books) => replaceContractLinks(books, newIdsByOldId))
    }
    return result
  })
