import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import multer from 'multer'
import type { Guard } from '../routes/route'
import { refusedFile } from '../services/statements'
import { invalid } from '../utils/ApiError'
import { compressStream } from '../utils/compression'

/** Sets the file's `buffer` to its compressed content, and its `filename` to the SHA-256 hash of the original content. */
const compressedMemoryStorage: multer.StorageEngine = {
  _handleFile: (_request, { stream }, callback) => {
    const hash = createHash('sha256')
    compressStream(stream.on('data', (chunk: Buffer) => hash.update(chunk)))
      .then((buffer) => callback(null, { buffer, filename: hash.digest('hex') }), callback)
  },
  _removeFile: (_request, _file, callback) => callback(null),
}

const receive = promisify(multer({
  storage: compressedMemoryStorage,
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_STATEMENT_BYTES, files: 1, fields: 10, fieldSize: 1000 },
}).single('file'))

/** Reads the multipart body, in which an empty field means none. The file stays in memory, and is never written to disk. */
export const statementUpload: Guard = async ({ request, response }) => {
  await receive(request, response).catch((error: unknown) => {
    const limit = error instanceof multer.MulterError ? error : null
    throw limit?.code === 'LIMIT_FIELD_VALUE'
      ? invalid({ [limit.field ?? 'body']: 'invalid' })
      : refusedFile({ code: limit?.code === 'LIMIT_FILE_SIZE' ? 'file_too_large' : 'file_required' })
  })
  request.body = { iban: request.body?.iban || undefined, accountId: request.body?.accountId || undefined }
}
