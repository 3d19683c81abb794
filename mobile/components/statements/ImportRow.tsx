import type { StatementImport } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { IconButton, Row } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useToday } from '@/hooks/useToday'
import { useWrite } from '@/hooks/useWrite'
import { formatRecentDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { counted, periodOf } from '@/utils/reading'
import { toast } from '@/utils/toast'

interface ImportRowProps {
  imported: StatementImport
}

export const ImportRow = ({ imported }: ImportRowProps): ReactNode => {
  const { id, fileName: name, added, createdAt } = imported
  const day = formatRecentDay(createdAt, useToday())
  const undo = useWrite(() => api.undoImport({ params: { id } }), {
    onDone: ({ removed }) => toast.success(t('statements.undo.done', counted(removed))),
  })

  const askToUndo = useAskFirst({
    title: t('statements.undo.title'),
    message: t('statements.undo.message', { name }),
    confirmLabel: t('statements.undo.confirm'),
  }, undo.run)

  return (
    <Row
      icon="file-document-outline"
      title={name}
      detail={`${periodOf(imported)}\n${t('statements.summary', { ...counted(added), day })}`}
      busy={undo.busy}
      right={!undo.busy && <IconButton icon="undo" color="primary" label={t('statements.undo.label', { name })} onPress={askToUndo} />}
    />
  )
}
