import type { Bank } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { Layout, Notice, SearchField } from '@/components'
import { BankList } from '@/components/banks/BankList'
import { ConsentDialog, type ConsentQuestions } from '@/components/banks/ConsentDialog'
import { useConfirm } from '@/context/ConfirmContext'
import { useConsent } from '@/hooks/useConsent'
import { useCramped } from '@/hooks/useCramped'
import { useSample } from '@/hooks/useSample'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const ConnectBankScreen = ({ route, navigation }: ScreenProps<'ConnectBank'>): ReactNode => {
  const confirm = useConfirm()
  const sample = useSample()
  const largeText = useCramped(260)
  const [query, setQuery] = useState('')
  const [questions, setQuestions] = useState<ConsentQuestions>()
  const closeDialog = (): void => setQuestions(undefined)
  const consent = useConsent({
    returnedWith: route.params?.consentError,
    onVisited: closeDialog,
    // The number is not kept on the device, so a retry after leaving the app asks for it again.
    onNumberWanted: (message, { bankId }) =>
      setQuestions((asked) => (asked ? { ...asked, numberError: message } : { bankId, title: t('banks.title'), numberHint: message })),
  })
  const openImport = (): void => navigation.navigate('ImportStatement')

  const choose = async ({ id: bankId, name, unavailable, customerNumber, sample: isSample }: Bank): Promise<unknown> => {
    if (unavailable) {
      const message = t(`banks.unavailable.${unavailable}`, { bank: name })
      return await confirm({ title: t('banks.unavailable.title'), message, confirmLabel: t('statements.title') }) && openImport()
    }
    const joinsSample = sample.present && !isSample
    return customerNumber || joinsSample
      ? setQuestions({ bankId, title: name, numberHint: customerNumber?.hint, joinsSample })
      : consent.run({ bankId })
  }

  // Above the keyboard or in large text, a footer would leave no room for the banks.
  const pinned = query === '' && !largeText
  const promise = <Notice icon="shield-lock-outline" message={t('banks.promise')} />
  return (
    <Layout title={t('banks.title')} bar={<SearchField placeholder={t('banks.search')} onSearch={setQuery} />} footer={pinned && promise}>
      <BankList query={query} busyId={consent.input?.bankId} onChoose={choose} onImport={openImport} />
      {!pinned && promise}
      {questions && <ConsentDialog {...questions} consent={consent} onCancel={closeDialog} />}
    </Layout>
  )
}
