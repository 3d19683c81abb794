import type { Agenda } from 'agenda'
import type { Logger } from 'winston'
import type { BankProvider } from './banking/BankProvider'
import type { Settings } from './config/settings'
import type { Background } from './utils/background'
import type { Cipher } from './utils/cipher'
import type { Clock } from './utils/clock'
import type { Mailer } from './utils/mailer'
import type { Workers } from './workers/pool'

/** The parts of a running backend. */
export interface Context {
  settings: Settings
  clock: Clock
  logger: Logger
  mailer: Mailer
  bankProvider: BankProvider
  cipher: Cipher
  agenda: Agenda
  workers: Workers
  background: Background
  /** Aborted when the backend starts to close. */
  shutdownSignal: AbortSignal
}
