import { randomInt } from 'node:crypto'
import type { Context } from '../../Context'
import { ownerOf } from '../../database/Owner'
import * as texts from '../../lang/auth'
import { type CodePurpose, expiringIn } from '../../models/auth'
import type { UserRow } from '../../models/User'
import { ApiError, invalidFields } from '../../utils/ApiError'
import { traceOf } from '../../utils/logger'
import { keyedHash } from './secrets'

const VALID_MINUTES = 15
const MAX_ATTEMPTS = 5

export const wrongCode = (): ApiError => invalidFields({ code: texts.wrongCode })

const hashOf = (context: Context, user: UserRow, code: string): string => keyedHash(context, 'mail code', `${user._id} ${code}`)

/** A new code takes the place of the one before. */
export const sendCode = async (context: Context, user: UserRow, purpose: CodePurpose): Promise<void> => {
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  const fresh = { codeHash: hashOf(context, user, code), attempts: 0, ...expiringIn(VALID_MINUTES * 60, context.clock.now()) }
  await ownerOf(context, user._id).mailCodes.updateOne({ purpose }, { $set: fresh }, { upsert: true })
  const { email: to, language } = user
  try {
    await context.mailer.send({ to, subject: texts.codeSubjects[purpose][language], text: texts.codeText(purpose, code, VALID_MINUTES)[language] })
  } catch (error) {
    context.logger.warn('code not mailed', traceOf(error))
    throw new ApiError(503, 'mail_not_sent', texts.mailNotSent)
  }
}

/** Uses the code up, or throws. The attempt is counted first, so that parallel guesses count too. */
export const redeemCode = async (context: Context, user: UserRow, purpose: CodePurpose, code: string): Promise<void> => {
  const { mailCodes } = ownerOf(context, user._id)
  const open = { purpose, attempts: { $lt: MAX_ATTEMPTS }, expiresAt: { $gt: context.clock.now() } }
  if (!await mailCodes.updateOne(open, { $inc: { attempts: 1 } }) || !await mailCodes.remove({ purpose, codeHash: hashOf(context, user, code) })) {
    throw wrongCode()
  }
}
