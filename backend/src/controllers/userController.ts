import { networkOf } from '../middlewares/network'
import * as passwords from '../services/auth/passwordSignIn'
import { deleteUser } from '../services/user/deleteUser'
import * as users from '../services/user/users'
import { type Controller, done } from './Controller'
import { presentUser } from './presentUser'

export const get: Controller<'getUser'> = ({ owner }) => users.getUser(owner).then(presentUser)

export const change: Controller<'changeUser'> = ({ owner, body }) => users.changeUser(owner, body).then(presentUser)

export const remove: Controller<'deleteUser'> = ({ owner }) => deleteUser(owner).then(done)

export const changePassword: Controller<'changePassword'> = ({ owner, body, request, sessionId }) =>
  passwords.changePassword(owner, { ...body, network: networkOf(request), sessionId }).then(done)

export const sendEmailCode: Controller<'sendEmailCode'> = ({ owner }) => users.sendEmailCode(owner).then(done)

export const confirmEmail: Controller<'confirmEmail'> = ({ owner, body }) => users.confirmEmail(owner, body.code).then(presentUser)
