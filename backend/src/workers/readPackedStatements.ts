import { type ReadResult, readStatementFile, type StatementFile } from '../banking/statements/readStatementFile'
import { decompressBytes } from '../utils/compression'
import { compressBlock } from '../utils/packedList'

export interface CompressedStatementFile extends Omit<StatementFile, 'readBytes'> {
  gzipBytes: Uint8Array
  /** If false, the first blocks of each statement's bookings stay uncompressed. */
  compressAllBlocks: boolean
}

/** `readStatementFile` with the compressed input that the server thread handles. */
export const readPackedStatements = async ({ gzipBytes, compressAllBlocks, ...options }: CompressedStatementFile): Promise<ReadResult> => {
  const result = await readStatementFile({ ...options, readBytes: () => decompressBytes(gzipBytes) })
  if ('refusal' in result || !compressAllBlocks) {
    return result
  }
  return { ...result, statements: result.statements.map((statement) => ({ ...statement, bookings: statement.bookings.map(compressBlock) })) }
}
