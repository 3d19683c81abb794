import { z } from 'zod'
import { Day } from './common'

/** What the app must know of the server before anyone signs in. */
export const ServerInfo = z.object({
  version: z.string(),
  /** The day in Europe/Berlin by the server's clock, which the app uses in place of the phone's. */
  today: Day,
  /** A provider without settings is null. */
  signIn: z.object({
    apple: z.object({}).nullable(),
    google: z.object({ webClientId: z.string().nullable(), iosClientId: z.string().nullable(), androidClientId: z.string().nullable() }).nullable(),
  }),
  operator: z.object({ name: z.string().nullable(), address: z.string().nullable(), email: z.string().nullable() }),
})
export type ServerInfo = z.infer<typeof ServerInfo>
