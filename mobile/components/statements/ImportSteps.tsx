import { StatementUpload } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { Button, Card, EmptyState, ErrorState, IconTile, Notice, TextField } from '@/components'
import { useSample } from '@/hooks/useSample'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import type { ImportStage, Upload } from '@/hooks/useStatementImport'
import { t } from '@/lang/i18n'
import { importReading, periodOf } from '@/utils/reading'
import { BankHeading } from '../banks/BankHeading'
import { ReadingView } from '../banks/ReadingView'
import { SampleChoice } from '../banks/SampleChoice'

const IbanAnswer = StatementUpload.pick({ iban: true }).required()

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
      <Button label={t('statements.start')} busy={sample.remove.busy} onPress={async () => (!remove || await sample.remove.run()) && onSend({ file })} />
    </Card>
  )
}

const IbanStep = ({ stage: { file }, onSend }: StepProps): ReactNode => {
  const form = useSchemaForm(IbanAnswer, { iban: '' })
  const submit = form.handleSubmit(({ iban }) => onSend({ file, iban }))
  return (
    <Card>
      <FileHeading file={file} />
      <Notice message={t('statements.ibanWhy')} />
      <TextField control={form.control} name="iban" label={t('statements.iban')} autoCapitalize="characters" autoCorrect={false} autoFocus onSubmitEditing={() => submit()} />
      <Button label={t('statements.start')} onPress={submit} />
    </Card>
  )
}

/** What becomes of a chosen file. */
export const ImportSteps = ({ stage, onSend }: StepProps): ReactNode => {
  switch (stage.name) {
    case 'sample':
      return <SampleStep stage={stage} onSend={onSend} />
    case 'iban':
      return <IbanStep stage={stage} onSend={onSend} />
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
