import { unescape } from 'node:querystring'
import type { StatementImport } from '@mietfluss/types'
import { tidy } from '../banking/entries/words'
import { findingsOf } from '../services/findings'
import * as statements from '../services/statements'
import { pageFrom } from '../utils/paging'
import type { Controller } from './Controller'

const MAX_FILE_NAME_LENGTH = 200

/** React Native applies `encodeURIComponent` to a file name, and other clients do not. Decodes only a `fileName` in exactly that encoding. */
const decodeFileName = (fileName: string): string => {
  const decodedName = unescape(fileName)
  return encodeURIComponent(decodedName) === fileName ? decodedName : fileName
}

export const presentImport = ({ _id, fileName, format, accountIds, added, known, from, to, createdAt }: statements.ImportSummary): StatementImport =>
  ({ id: _id, fileName, format, accountId: accountIds[0] ?? '', accountIds, added, known, from, to, createdAt: createdAt.toISOString() })

export const list: Controller<'listImports'> = async ({ owner, query }) => pageFrom((await statements.listImports(owner)).map(presentImport), query)

export const upload: Controller<'importStatement'> = async ({ owner, request: { file }, body, idempotency }) => {
  if (!file) {
    throw statements.refusedFile({ code: 'file_required' })
  }
  const fileName = tidy(decodeFileName(file.originalname)).slice(0, MAX_FILE_NAME_LENGTH)
  const row = await statements.importStatement(owner, { ...body, fileName, gzipBytes: file.buffer, fingerprint: file.filename }, idempotency)
  return { ...presentImport(row), findings: await findingsOf(owner, row.accountIds) }
}

export const undo: Controller<'undoImport'> = async ({ owner, params }) => ({ removed: await statements.undoImport(owner, params.id) })
