import { type Owner, ownerOf } from '../../database/Owner'
import { runTransaction } from '../../database/runTransaction'
import { User, type UserRow } from '../../models/User'
import { createAccountDeletedError } from '../../utils/ApiError'
import { createId } from '../../utils/createId'
import { createKeyedLimit } from '../../utils/keyedLimit'

export interface LockedBooks extends Owner {
  user: UserRow
  /** For what must happen only once the change is stored, such as sending mail. */
  afterCommit: (work: () => unknown) => void
}

/** Within one process an owner's changes are queued, so that their transactions do not conflict. */
const queueByOwner = createKeyedLimit(1)

/**
 * Runs `work` as one database transaction, while no other process changes this owner's data. After a conflict or a
 * failover it is run again, so it must touch nothing but the database, one query at a time.
 */
export const lockBooks = async <Result>({ context, userId }: Owner, work: (books: LockedBooks) => Promise<Result>): Promise<Result> => {
  const { result, followUps } = await queueByOwner(userId, () => runTransaction(async (session) => {
    const owner = ownerOf(context, userId, session)
    await owner.head.updateOne({ _id: userId }, { $set: { lockId: createId() } }, { upsert: true })
    const user = await User.findById(userId, null, { session }).lean()
    if (!user) {
      throw createAccountDeletedError()
    }
    const followUps: (() => unknown)[] = []
    const result = await work({ ...owner, user, afterCommit: (next) => followUps.push(next) })
    return { result, followUps }
  }))

  for (const followUp of followUps) {
    await context.background.run('follow-up of a change', async () => followUp())
  }
  return result
}
