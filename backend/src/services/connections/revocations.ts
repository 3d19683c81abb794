import { randomUUID } from 'node:crypto'
import { addHours } from 'date-fns/addHours'
import { addMinutes } from 'date-fns/addMinutes'
import { asBankError } from '../../banking/BankProvider'
import type { Context } from '../../Context'
import { PendingConsent, type PendingConsentRow } from '../../models/PendingConsent'
import { Revocation, type RevocationRow } from '../../models/Revocation'
import { waitAtMost } from '../../utils/waitAtMost'
import type { LockedBooks } from '../books/lockBooks'
import { openAccess } from './bankAccess'

/** Short of 30 days by more than the time between two tries. */
const GIVE_UP_HOURS = 30 * 24 - 2
const ATTEMPT_MINUTES = 5
const OWNER_WAIT_MS = 3000
const PARALLEL_REVOCATIONS = 8

const revocationOf = ({ clock }: Context, { sealedConsent }: { sealedConsent: string }): RevocationRow =>
  ({ _id: randomUUID(), sealedConsent, retryAt: new Date(), giveUpAt: addHours(clock.now(), GIVE_UP_HOURS) })

const attempt = (context: Context, _id: string): Promise<void> => context.background.run('revoking a consent', async () => {
  const now = new Date()
  const claimed = await Revocation.findOneAndUpdate({ _id, retryAt: { $lte: now } }, { retryAt: addMinutes(now, ATTEMPT_MINUTES) }).lean()
  if (claimed) {
    const access = await openAccess(context, claimed.sealedConsent, null, (change) => Revocation.updateOne({ _id }, change).exec())
    const failure = await context.bankProvider.revoke(access).catch(asBankError)
    if (failure) {
      context.logger.warn('a consent is not revoked yet', { cause: failure.message })
    }
    await (failure ? Revocation.updateOne({ _id }, { retryAt: new Date() }) : Revocation.deleteOne({ _id }))
  }
})

/** Revokes consents once the change that drops them is stored. A bank that cannot be reached is tried again by a job. */
export const queueRevocations = async (books: LockedBooks, consents: { sealedConsent: string }[], waitMs = OWNER_WAIT_MS): Promise<void> => {
  const rows = consents.map((consent) => revocationOf(books.context, consent))
  await Revocation.insertMany(rows, { session: books.session })
  books.afterCommit(() => waitAtMost(waitMs, Promise.all(rows.map(({ _id }) => attempt(books.context, _id)))))
}

/** For deleting an owner: call it before their rows are removed. */
export const revokeAllConsents = async (books: LockedBooks): Promise<void> =>
  queueRevocations(books, [...await books.connections.find(), ...await books.pendingConsents.find()])

/** Also revokes the consents that were started and never finished, since their bank may have granted them. */
export const retryRevocations = async (context: Context): Promise<void> => {
  for await (const abandoned of PendingConsent.find({ expiresAt: { $lt: addHours(context.clock.now(), -1) } }).lean<PendingConsentRow[]>()) {
    await Revocation.create(revocationOf(context, abandoned))
    await PendingConsent.deleteOne({ _id: abandoned._id })
  }
  await Revocation.deleteMany({ giveUpAt: { $lte: context.clock.now() } })
  await Revocation.find({}, { _id: 1 }).lean().cursor({ batchSize: PARALLEL_REVOCATIONS })
    .eachAsync(({ _id }) => attempt(context, _id), { parallel: PARALLEL_REVOCATIONS })
}
