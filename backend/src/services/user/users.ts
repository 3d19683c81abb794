import type { UserChange } from '@mietfluss/types'
import { mongo, type UpdateQuery } from 'mongoose'
import type { Context } from '../../Context'
import type { Owner } from '../../database/Owner'
import { emailTaken } from '../../lang/auth'
import { User, type UserRow } from '../../models/User'
import { ApiError, createAccountDeletedError } from '../../utils/ApiError'
import { redeemCode, sendCode } from '../auth/mailCodes'
import { limitMails } from '../auth/rateLimits'
import { lockBooks } from '../books/lockBooks'
import { storeDerived } from '../books/storeDerived'

const DUPLICATE_KEY = 11000

export const createUser = async ({ clock }: Context, fields: Pick<UserRow, 'email' | 'language'> & Partial<UserRow>): Promise<UserRow> => {
  try {
    return (await User.create({ ...fields, createdAt: clock.now() })).toObject()
  } catch (error) {
    const taken = error instanceof mongo.MongoServerError && error.code === DUPLICATE_KEY
    throw taken ? new ApiError(409, 'email_taken', emailTaken, { email: emailTaken }) : error
  }
}

export const getUser = ({ userId }: Owner): Promise<UserRow> => User.findById(userId).lean().orFail(createAccountDeletedError)

export const updateUser = ({ userId, session }: Owner, update: UpdateQuery<UserRow>): Promise<UserRow> =>
  User.findByIdAndUpdate(userId, update, { returnDocument: 'after', session }).lean().orFail(createAccountDeletedError)

/** `name` is an input of the derive step, so a change of it is stored together with what is derived from it. */
export const changeUser = (owner: Owner, change: UserChange): Promise<UserRow> => {
  if (change.name === undefined) {
    return updateUser(owner, { $set: change })
  }
  return lockBooks(owner, async (books) => {
    const user = await updateUser(books, { $set: change })
    await storeDerived({ ...books, user }, { changed: [], removedIds: [], readings: [] })
    return user
  })
}

export const sendEmailCode = async (owner: Owner): Promise<void> => {
  const user = await getUser(owner)
  await limitMails(owner.context, user.email)
  await sendCode(owner.context, user, 'confirmEmail')
}

export const confirmEmail = async (owner: Owner, code: string): Promise<UserRow> => {
  const user = await getUser(owner)
  // A request that is repeated after a lost response carries a code that has already been redeemed.
  if (user.emailConfirmed) {
    return user
  }
  await redeemCode(owner.context, user, 'confirmEmail', code)
  return updateUser(owner, { $set: { emailConfirmed: true } })
}
