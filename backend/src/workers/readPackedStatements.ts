import { type ReadResult, readStatementFile, type StatementFile } from '../banking/statements/readStatementFile'
import { decompressBytes } from '../utils/compression'

export interface CompressedStatementFile extends Omit<StatementFile, 'readBytes'> {
  gzipBytes: Uint8Array
}

/** `readStatementFile` with the compressed input that the server thread handles. */
export const readPackedStatements = ({ gzipBytes, ...options }: CompressedStatementFile): Promise<ReadResult> =>
  readStatementFile({ ...options, readBytes: () => decompressBytes(gzipBytes) })
