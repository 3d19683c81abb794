import mongoose from 'mongoose'
import { VERSION } from '../config/version'
import { serverFault } from '../lang/errors'
import { ApiError } from '../utils/ApiError'
import { type Controller, done } from './Controller'

export const health: Controller<'health'> = async () => {
  if (mongoose.connection.readyState !== mongoose.ConnectionStates.connected) {
    throw new ApiError(503, 'database_unreachable', serverFault)
  }
  return done()
}

export const info: Controller<'serverInfo'> = async ({ context: { settings, clock } }) => ({
  version: VERSION,
  today: clock.today(),
  signIn: { apple: settings.apple ? {} : null, google: settings.google?.clients ?? null },
  operator: settings.operator,
})
