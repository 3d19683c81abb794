import { StatementUpload } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button, Notice, Radio, TextField } from '@/components'
import { useAccounts } from '@/hooks/useBooks'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import type { Upload } from '@/hooks/useStatementImport'
import { t } from '@/lang/i18n'

const TypedIban = StatementUpload.pick({ iban: true }).required()

interface WhichAccountProps {
  likelyId?: string
  onAnswer: (account: Upload['account']) => unknown
}

/** Asks for a file's account: one that the books know, or another by its IBAN. */
export const WhichAccount = ({ likelyId, onAnswer }: WhichAccountProps): ReactNode => {
  const known = useAccounts().data?.filter(({ sample }) => !sample) ?? []
  const [pickedId, setPickedId] = useState(likelyId)
  const picked = known.find(({ id }) => id === pickedId)
  const { control, handleSubmit } = useSchemaForm(TypedIban, { iban: '' })
  const submit = (): unknown => (picked ? onAnswer({ accountId: picked.id }) : handleSubmit((typed) => onAnswer(typed))())

  return (
    <>
      <Notice message={t('statements.whichAccount')} />
      {known.length > 0 && (
        <View role="radiogroup" aria-label={t('statements.whichAccount')}>
          {known.map(({ id, name, ibanMasked }) => (
            <Radio key={id} label={name} detail={ibanMasked} value={id === pickedId} onChange={() => setPickedId(id)} />
          ))}
          <Radio label={t('statements.otherAccount')} value={!picked} onChange={() => setPickedId(undefined)} />
        </View>
      )}
      {!picked && (
        <TextField
          control={control}
          name="iban"
          label={t('statements.iban')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      <Button label={t('statements.start')} onPress={submit} />
    </>
  )
}
