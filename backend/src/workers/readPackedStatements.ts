import type { StatementImport } from '@mietfluss/types'
import type { Statement } from '../banking/ReadBooking'
import { readStatementFile, type StatementFile } from '../banking/statements/readStatementFile'
import type { Refusal } from '../banking/statements/Refusal'
import type { WithPackedBookings } from '../services/books/mergeReading'
import { decompressBytes } from '../utils/compression'
import { packList } from '../utils/packedList'

export type PackedStatement = WithPackedBookings<Statement>

export interface CompressedStatementFile extends Omit<StatementFile, 'readBytes'> {
  gzipBytes: Uint8Array
}

type ReadResult = { format: StatementImport['format'], statements: PackedStatement[] } | { refusal: Refusal }

/** `readStatementFile` with the compressed input and packed output that the main thread handles. */
export const readPackedStatements = async ({ gzipBytes, ...options }: CompressedStatementFile): Promise<ReadResult> => {
  const result = await readStatementFile({ ...options, readBytes: () => decompressBytes(gzipBytes) })
  return 'refusal' in result
    ? result
    : { format: result.format, statements: result.statements.map((statement) => ({ ...statement, bookings: packList(statement.bookings) })) }
}
