import type { ReactNode } from 'react'
import { Button } from '@/components'
import { ReadingLayout } from '@/components/banks/ReadingLayout'
import { ImportIntro } from '@/components/statements/ImportIntro'
import { ImportSteps } from '@/components/statements/ImportSteps'
import { useAccounts } from '@/hooks/useBooks'
import { useStatementImport } from '@/hooks/useStatementImport'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const ImportStatementScreen = ({ route }: ScreenProps<'ImportStatement'>): ReactNode => {
  const account = useAccounts().data?.find(({ id }) => id === route.params?.accountId)
  const { stage, choose, send } = useStatementImport()
  const reading = stage?.name === 'reading'
  const findings = reading ? stage.result?.findings : undefined
  return (
    <ReadingLayout
      title={t('statements.title')}
      findings={findings}
      footer={!reading && (
        <Button
          mode={!stage || stage.name === 'refused' ? 'contained' : 'text'}
          icon="file-upload-outline"
          label={t(stage ? 'statements.chooseAnother' : 'statements.choose')}
          onPress={choose}
        />
      )}
    >
      {stage ? <ImportSteps stage={stage} accountId={account?.id} onSend={send} /> : <ImportIntro account={account} />}
      {findings && <Button compact mode="text" icon="plus" label={t('statements.another')} onPress={choose} />}
    </ReadingLayout>
  )
}
