import { z } from 'zod'
import { Day, Iban, Id, Instant } from './common'
import { Findings } from './connection'

/** The fields sent beside the multipart `file`. Either says whose a file is that names no IBAN itself. */
export const StatementUpload = z.object({ iban: Iban.optional(), accountId: Id.optional() })

export const StatementImport = z.object({
  id: Id,
  fileName: z.string(),
  format: z.enum(['csv', 'camt', 'mt940']),
  /** The first of `accountIds`. */
  accountId: Id,
  accountIds: z.array(Id),
  added: z.int(),
  known: z.int(),
  from: Day,
  to: Day,
  createdAt: Instant,
})
export type StatementImport = z.infer<typeof StatementImport>

export const ImportResult = StatementImport.extend({ findings: Findings })
export type ImportResult = z.infer<typeof ImportResult>

export const ImportUndone = z.object({ removed: z.int() })
