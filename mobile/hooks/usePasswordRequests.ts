import type { Done, PasswordChange, PasswordReset, Session, SignIn, SignUp } from '@mietfluss/types'
import { useState } from 'react'
import type { z } from 'zod'
import { api } from '@/services/api'
import { hasStatus, isOutcomeUnknown } from '@/services/ApiError'

type Submit<Schema, Result> = (body: z.input<Schema>) => Promise<Result>

const ignoreWrongPassword = (error: unknown): null => {
  if (!hasStatus(error, 400, 401)) {
    throw error
  }
  return null
}

/**
 * Returns the submit function of a form that sets a password. If an attempt succeeded but its response was lost, the server
 * rejects the next one. `recover` is then called with the password of each such attempt, until it returns a result.
 * It must prove that password in an ordinary, rate-limited request.
 */
const usePasswordRequest = <Body extends { password: string }, Result>(
  send: (body: Body) => Promise<Result>,
  recover: (body: Body, unconfirmedPassword: string) => Promise<Result | null>,
): ((body: Body) => Promise<Result>) => {
  const [unconfirmedPasswords] = useState(() => new Set<string>())

  const recoverOrRethrow = async (body: Body, error: unknown): Promise<Result> => {
    if (hasStatus(error, 400, 409)) {
      for (const unconfirmedPassword of unconfirmedPasswords) {
        const result = await recover(body, unconfirmedPassword).catch(ignoreWrongPassword)
        if (result) {
          return result
        }
      }
    }
    throw error
  }

  return async (body) => {
    try {
      return await send(body).catch((error: unknown) => recoverOrRethrow(body, error))
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        unconfirmedPasswords.add(body.password)
      }
      throw error
    }
  }
}

/** Returns null if `password` was edited after the lost response, because the server has not stored the edited one. */
const signInIfUnedited = async ({ email, password }: z.input<typeof SignIn>, unconfirmedPassword: string): Promise<Session | null> =>
  (password === unconfirmedPassword ? api.signIn({ body: { email, password } }) : null)

export const useSignUpRequest = (): Submit<typeof SignUp, Session> => usePasswordRequest((body) => api.signUp({ body }), signInIfUnedited)

export const useResetPasswordRequest = (): Submit<typeof PasswordReset, Session> =>
  usePasswordRequest((body: z.input<typeof PasswordReset>) => api.resetPassword({ body }), signInIfUnedited)

export const useChangePasswordRequest = (): Submit<typeof PasswordChange, z.output<typeof Done>> => usePasswordRequest(
  (body) => api.changePassword({ body }),
  ({ password }, currentPassword) => api.changePassword({ body: { currentPassword, password } }),
)
