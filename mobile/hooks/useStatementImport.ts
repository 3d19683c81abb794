import { type ImportResult, MAX_STATEMENT_BYTES } from '@mietfluss/types'
import { randomUUID } from 'expo-crypto'
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker'
import { useEffect, useRef, useState } from 'react'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { hasStatus } from '@/services/ApiError'
import { discardPickedFile } from '@/services/pickedFile'
import { toast } from '@/utils/toast'
import { useSample } from './useSample'
import { blockedOffline, useWrite } from './useWrite'

export const STATEMENT_LIMIT = { megabytes: MAX_STATEMENT_BYTES / 2 ** 20 }

export interface Upload {
  file: DocumentPickerAsset
  /** For a file that does not name its account. */
  account?: { iban: string } | { accountId: string }
}

export type ImportStage = Upload & (
  | { name: 'sample' | 'account' }
  | { name: 'reading', sentShare: number, result?: ImportResult }
  | { name: 'refused' | 'interrupted', message: string }
)

interface StatementImport {
  /** Undefined until a file is chosen. */
  stage?: ImportStage
  choose: () => Promise<void>
  send: (upload: Upload) => Promise<unknown>
}

/** Leads from choosing a file to its result, by way of whatever must be asked first. */
export const useStatementImport = (): StatementImport => {
  const sample = useSample()
  const [stage, setStage] = useState<ImportStage>()
  // One key per chosen file, so that a retry after a lost response returns the stored import.
  const idempotencyKey = useRef('')
  const uri = stage?.file.uri
  useEffect(() => (uri ? () => discardPickedFile(uri) : undefined), [uri])

  const { run: send } = useWrite(({ file, account }: Upload) => {
    const onProgress = (sentShare: number): void => setStage((now) => (now?.name === 'reading' ? { ...now, sentShare } : now))
    setStage({ name: 'reading', file, sentShare: 0 })
    return api.importStatement({ file, body: account ?? {}, idempotencyKey: idempotencyKey.current, onProgress })
  }, {
    onDone: (result, { file }) => setStage({ name: 'reading', file, sentShare: 1, result }),
    onError: (error, { file, account }) => {
      const failure = hasStatus(error, 400, 413) ? 'refused' : 'interrupted'
      setStage(error.code === 'iban_required' ? { name: 'account', file } : { name: failure, file, account, message: error.message })
      return true
    },
  })

  const choose = async (): Promise<void> => {
    if (blockedOffline()) {
      return
    }
    // Any type, since phones know none for MT940's many extensions. The server tells the format.
    const picked = await getDocumentAsync({ base64: false }).catch(() => void toast.error(t('statements.notOpened')))
    const file = picked?.assets?.[0]
    if (!file) {
      return
    }
    idempotencyKey.current = randomUUID()
    if ((file.size ?? 0) > MAX_STATEMENT_BYTES) {
      setStage({ name: 'refused', file, message: t('statements.tooLarge', STATEMENT_LIMIT) })
    } else if (sample.present) {
      setStage({ name: 'sample', file })
    } else {
      await send({ file })
    }
  }

  return { stage, choose, send }
}
