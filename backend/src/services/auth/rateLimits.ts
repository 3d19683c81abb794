import mongoose from 'mongoose'
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible'
import type { Context } from '../../Context'
import { tooManyAttempts } from '../../lang/auth'
import { ApiError } from '../../utils/ApiError'
import { keyedHash } from './secrets'

const MINUTE = 60
const HOUR = 60 * MINUTE

/** The counts live in the database, so that all processes share them. */
const limiterOf = (points: number, duration: number): RateLimiterMongo =>
  new RateLimiterMongo({ storeClient: mongoose.connection, tableName: 'RateLimit', disableIndexesCreation: true, points, duration })

export const createRateLimitIndexes = (): Promise<void> => limiterOf(1, MINUTE).createIndexes()

/** Counts one attempt at `what`, and answers the function that takes it back. */
const spend = async (context: Context, what: string, allowed: number, seconds: number): Promise<() => Promise<unknown>> => {
  if (allowed === 0) {
    return () => Promise.resolve()
  }
  const limiter = limiterOf(allowed, seconds)
  const key = keyedHash(context, `limit of ${seconds} s`, what)
  await limiter.consume(key).catch((refusal: unknown) => {
    throw refusal instanceof RateLimiterRes ? new ApiError(429, 'too_many_attempts', tooManyAttempts(refusal.msBeforeNext / 1000)) : refusal
  })
  return () => limiter.reward(key)
}

export const limitAuthRequests = async (context: Context, network: string): Promise<void> => {
  await spend(context, `request ${network}`, context.settings.limits.authRequests, MINUTE)
}

/** The daily limit also bounds how many codes can be guessed at. */
export const limitMails = async (context: Context, email: string): Promise<void> => {
  const { mails } = context.settings.limits
  await spend(context, `mail ${email}`, mails, HOUR)
  await spend(context, `mail ${email}`, 2 * mails, 24 * HOUR)
}

/**
 * Counts a guess before it is checked, so that parallel guesses cannot slip past, and takes a right one back.
 * One network runs into its own limit long before it could lock the owner out.
 */
export const limitGuesses = async (context: Context, target: string, network: string, isRight: () => Promise<boolean>): Promise<boolean> => {
  const { wrongPasswords } = context.settings.limits
  const refunds = [
    await spend(context, `guess ${target} ${network}`, wrongPasswords, 15 * MINUTE),
    await spend(context, `guess ${target}`, 10 * wrongPasswords, HOUR),
  ]
  const right = await isRight()
  if (right) {
    await Promise.all(refunds.map((refund) => refund()))
  }
  return right
}
