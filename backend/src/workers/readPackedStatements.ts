import type { StatementImport } from '@mietfluss/types'
import type { Statement } from '../banking/ReadBooking'
import { readStatementFile, type StatementFile } from '../banking/statements/readStatementFile'
import type { Refusal } from '../banking/statements/Refusal'
import type { WithPackedBookings } from '../services/books/mergeReading'
import { packList } from '../utils/packedList'

export type PackedStatement = WithPackedBookings<Statement>

/** `readStatementFile` with packed bookings, which the main thread only passes on. */
export const readPackedStatements = async (file: StatementFile): Promise<{ format: StatementImport['format'], statements: PackedStatement[] } | { refusal: Refusal }> => {
  const result = await readStatementFile(file)
  return 'refusal' in result
    ? result
    : { format: result.format, statements: result.statements.map((statement) => ({ ...statement, bookings: packList(statement.bookings) })) }
}
