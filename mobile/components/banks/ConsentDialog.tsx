import { ruleMessage } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { ConfirmDialog, Input } from '@/components'
import type { ConsentRequest } from '@/hooks/useConsent'
import { useSample } from '@/hooks/useSample'
import type { Write } from '@/hooks/useWrite'
import { language, t } from '@/lang/i18n'
import { SampleChoice } from './SampleChoice'

/** What must be settled before a bank's page opens. */
export interface ConsentQuestions {
  bankId: string
  title: string
  /** Set where the bank needs the customer's number. */
  numberHint?: string
  numberError?: string
  joinsSample?: boolean
}

interface ConsentDialogProps extends ConsentQuestions {
  consent: Write<ConsentRequest, unknown>
  onCancel: () => void
}

export const ConsentDialog = ({ bankId, title, numberHint, numberError, joinsSample, consent, onCancel }: ConsentDialogProps): ReactNode => {
  const sample = useSample()
  const [typed, setTyped] = useState<string>()
  const [removeSample, setRemoveSample] = useState(true)
  const asksNumber = numberHint !== undefined
  const asksSample = joinsSample && sample.present

  const proceed = async (): Promise<void> => {
    if (asksNumber && !typed?.trim()) {
      setTyped('')
    } else if (!asksSample || !removeSample || await sample.remove.run()) {
      await consent.run({ bankId, customerNumber: typed })
    }
  }

  return (
    <ConfirmDialog
      title={title}
      message={asksNumber ? t('banks.customerNumber.why') : undefined}
      confirmLabel={t('banks.toBank')}
      busy={consent.busy || sample.remove.busy}
      onConfirm={proceed}
      onCancel={onCancel}
    >
      {asksNumber && (
        <Input
          label={t('banks.customerNumber.label')}
          hint={numberHint}
          error={typed === '' ? ruleMessage('required', language()) : numberError}
          value={typed ?? ''}
          onChangeText={setTyped}
          onSubmitEditing={consent.busy ? undefined : proceed}
          maxLength={64}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          autoFocus
        />
      )}
      {asksSample && <SampleChoice remove={removeSample} onChange={setRemoveSample} />}
    </ConfirmDialog>
  )
}
