import { likenessReference } from '@mietfluss/core'
import type { Owner } from '../../database/Owner'
import type { RuleRow } from '../../models/choices'
import type { StoredBooking } from '../../models/TransactionBlock'
import { invalid } from '../../utils/ApiError'
import { getTransaction } from '../blocks/queries'
import { changeBooks, type OpenBooks } from '../books/changeBooks'
import { requireCapacity } from '../references'

/** Makes the owner's choice for this booking hold for similar and future ones. */
export const makeRule = async (books: OpenBooks, booking: StoredBooking): Promise<void> => {
  const { likeness } = (await getTransaction(books, booking.id)).filing
  const { shares, ...choice } = booking.choice ?? {}
  if (!likeness || shares || Object.keys(choice).length === 0) {
    throw invalid({ applyToSimilar: 'invalid' })
  }
  const earlier = await books.rules.findOne({ likeness })
  if (earlier) {
    await books.rules.updateMany({ likeness }, { $set: { choice: { ...earlier.choice, ...choice } } })
    return
  }
  await requireCapacity(books.rules)
  const { counterparty, amountCents } = booking
  const createdAt = books.context.clock.now()
  await books.rules.insert({ likeness, choice, counterparty, reference: likenessReference(booking), incoming: amountCents > 0, createdAt })
}

export const listRules = (owner: Owner): Promise<RuleRow[]> => owner.rules.find({}, { sort: { _id: -1 } })

export const deleteRule = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    await books.rules.get({ _id: id })
    await books.rules.remove({ _id: id })
  })
