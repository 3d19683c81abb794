import type { Session } from '@mietfluss/types'
import { networkOf } from '../middlewares/network'
import { signInWithIdentity } from '../services/auth/identitySignIn'
import { issueNonce } from '../services/auth/identityTokens'
import * as passwords from '../services/auth/passwordSignIn'
import { endSignIn, refreshSignIn, type Tokens } from '../services/auth/signIns'
import { type Controller, done } from './Controller'
import { presentUser } from './presentUser'

const present = (tokens: Tokens): Session => ({ ...tokens, user: presentUser(tokens.user) })

export const signUp: Controller<'signUp'> = ({ context, body, language }) => passwords.signUp(context, body, language).then(present)

export const signIn: Controller<'signIn'> = ({ context, body, request }) =>
  passwords.signIn(context, { ...body, network: networkOf(request) }).then(present)

export const nonce: Controller<'signInNonce'> = async ({ context }) => ({ nonce: await issueNonce(context) })

export const withApple: Controller<'signInWithApple'> = ({ context, body, language }) =>
  signInWithIdentity(context, 'apple', body, language).then(present)

export const withGoogle: Controller<'signInWithGoogle'> = ({ context, body, language }) =>
  signInWithIdentity(context, 'google', body, language).then(present)

export const refresh: Controller<'refresh'> = ({ context, body }) => refreshSignIn(context, body.refreshToken).then(present)

export const signOut: Controller<'signOut'> = ({ context, body }) => endSignIn(context, body.refreshToken).then(done)

export const forgotPassword: Controller<'forgotPassword'> = ({ context, body }) => passwords.forgotPassword(context, body.email).then(done)

export const resetPassword: Controller<'resetPassword'> = ({ context, body }) => passwords.resetPassword(context, body).then(present)
