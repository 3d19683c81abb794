import { type ReactNode, useState } from 'react'
import { Button, Card, EmptyState, ErrorState, IconTile } from '@/components'
import { useSample } from '@/hooks/useSample'
import type { ImportStage, Upload } from '@/hooks/useStatementImport'
import { t } from '@/lang/i18n'
import { importReading, periodOf } from '@/utils/reading'
import { BankHeading } from '../banks/BankHeading'
import { ReadingView } from '../banks/ReadingView'
import { SampleChoice } from '../banks/SampleChoice'
import { WhichAccount } from './WhichAccount'

interface FileHeadingProps extends Upload {
  detail?: string
}

const FileHeading = ({ file, detail }: FileHeadingProps): ReactNode =>
  <BankHeading name={file.name} detail={detail} tile={<IconTile icon="file-document-outline" />} />

interface StepProps {
  stage: ImportStage
  onSend: (upload: Upload) => unknown
}

const SampleStep = ({ stage: { file }, onSend }: StepProps): ReactNode => {
  const sample = useSample()
  const [remove, setRemove] = useState(true)
  return (
    <Card>
      <FileHeading file={file} />
      <SampleChoice remove={remove} onChange={setRemove} />
      <Button
        label={t('statements.start')}
        busy={sample.remove.busy}
        onPress={async () => (!remove || await sample.remove.run()) && onSend({ file })}
      />
    </Card>
  )
}

interface ImportStepsProps extends StepProps {
  /** The account from which the import was started. */
  accountId?: string
}

/** What becomes of a chosen file. */
export const ImportSteps = ({ stage, accountId, onSend }: ImportStepsProps): ReactNode => {
  switch (stage.name) {
    case 'sample':
      return <SampleStep stage={stage} onSend={onSend} />
    case 'account':
      return (
        <Card>
          <FileHeading file={stage.file} />
          <WhichAccount likelyId={accountId} onAnswer={(account) => onSend({ file: stage.file, account })} />
        </Card>
      )
    case 'refused':
      return (
        <>
          <Card><FileHeading file={stage.file} /></Card>
          <EmptyState icon="file-alert-outline" tone="error" title={t('statements.refused')} message={stage.message} />
        </>
      )
    case 'interrupted':
      return <ErrorState title={t('statements.interrupted')} message={stage.message} onRetry={() => onSend(stage)} />
    case 'reading':
      return (
        <ReadingView {...importReading(stage.sentShare, stage.result)}>
          <FileHeading file={stage.file} detail={stage.result && periodOf(stage.result)} />
        </ReadingView>
      )
  }
}
