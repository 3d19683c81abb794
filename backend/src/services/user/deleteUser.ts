import { collectionsOf, type Owner } from '../../database/Owner'
import { User } from '../../models/User'
import { lockBooks } from '../books/lockBooks'
import { revokeAllConsents } from '../connections/revocations'

const removeRows = async ({ userId, session }: Owner): Promise<void> => {
  for (const collection of Object.values(collectionsOf(userId, session))) {
    await collection.remove()
  }
}

/** A sync or import that is under way finds the owner gone when it comes to store, and stores nothing. */
export const deleteUser = async (owner: Owner): Promise<void> => {
  await lockBooks(owner, async (books) => {
    await revokeAllConsents(books)
    await removeRows(books)
    await User.deleteOne({ _id: books.userId }, { session: books.session })
  })
  // Sign-ins and codes are written without the lock, so one may have come in meanwhile.
  await removeRows(owner)
  await owner.context.agenda.cancel({ data: { userId: owner.userId } })
}
