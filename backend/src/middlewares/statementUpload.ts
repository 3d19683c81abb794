import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { constants } from 'node:zlib'
import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import multer from 'multer'
import type { Guard } from '../routes/route'
import { refusedFile } from '../services/statements'
import { invalid } from '../utils/ApiError'
import { compressStream } from '../utils/compression'

/** Compressing a smaller upload would cost time, and save little memory. */
const MIN_COMPRESSED_UPLOAD_BYTES = 1024 * 1024

/** Sets the file's `buffer` to its content in gzip format, and its `filename` to the SHA-256 hash of the original content. */
const compressedMemoryStorage: multer.StorageEngine = {
  _handleFile: (request, { stream }, callback) => {
    const level = Number(request.get('content-length')) < MIN_COMPRESSED_UPLOAD_BYTES ? constants.Z_NO_COMPRESSION : constants.Z_BEST_SPEED
    const hash = createHash('sha256')
    compressStream(stream.on('data', (chunk: Buffer) => hash.update(chunk)), level)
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
