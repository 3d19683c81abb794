import type * as api from '@mietfluss/types'
import { type Owned, ownedModel, PlainData, required } from './owned'

export interface StatementImportRow extends Owned, Omit<api.StatementImport, 'id' | 'accountId' | 'createdAt'> {
  /** A fingerprint of the file, by which bookings and coverage name it. Imports of the same file share it. */
  source: string
  /** The bookings that were there already. Listing them here spares an overlapping file from rewriting each. */
  knownIds: string[]
  createdAt: Date
}

export const StatementImport = ownedModel<StatementImportRow>('StatementImport', {
  source: required(String),
  fileName: String,
  format: required(String),
  accountIds: [String],
  added: required(Number),
  known: required(Number),
  knownIds: PlainData,
  from: required(String),
  to: required(String),
  createdAt: required(Date),
})
