import { sole } from '@mietfluss/core/collections'
import type { Transaction } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, FormSkeleton, Layout, Loaded, Text } from '@/components'
import { EntryFields } from '@/components/transactions/EntryFields'
import { WithTransaction } from '@/components/transactions/WithTransaction'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useAttemptHistory } from '@/hooks/useAttemptHistory'
import { useProperties } from '@/hooks/useBooks'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useToday } from '@/hooks/useToday'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { api } from '@/services/api'
import { blankEntry, buildEntryChange, buildEntryUpdate, EntryValues, newEntryOf, valuesOfEntry } from '@/utils/manualEntry'
import { isDivided } from '@/utils/shares'

interface NewEntryProps {
  propertyId?: string
}

const NewEntryForm = ({ propertyId }: NewEntryProps): ReactNode => {
  const closeScreen = useCloseScreen()
  const { data: properties = [] } = useProperties()
  const form = useSchemaForm(EntryValues, blankEntry(useToday(), propertyId ?? sole(properties.map(({ id }) => id))))
  useLeaveGuard(form)
  const createEntry = useIdempotentCreate({
    create: (values: EntryValues, idempotencyKey) => api.createTransaction({ body: newEntryOf(values), idempotencyKey }),
    update: (id, values, earlierValues) => api.changeTransaction({ params: { id }, body: buildEntryUpdate(values, earlierValues) }),
  })
  const save = useWrite(createEntry, { form, success: t('common.saved'), onDone: closeScreen })

  return (
    <Layout
      plain
      leading="close"
      title={t('transactions.entry.addTitle')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <Text muted>{t('transactions.entry.intro')}</Text>
      <EntryFields form={form} divided={false} />
    </Layout>
  )
}

/** Mounts the form only after its default values, the server date and the properties, have loaded. */
const NewEntry = ({ propertyId }: NewEntryProps): ReactNode => {
  const queries = [useRead('serverInfo'), useProperties()]
  if (queries.every(({ data }) => data)) {
    return <NewEntryForm propertyId={propertyId} />
  }
  return (
    <Layout plain leading="close" title={t('transactions.entry.addTitle')}>
      <Loaded queries={queries} skeleton={<FormSkeleton />}>{() => null}</Loaded>
    </Layout>
  )
}

interface SavedEntryProps {
  transaction: Transaction
}

const SavedEntry = ({ transaction }: SavedEntryProps): ReactNode => {
  const closeScreen = useCloseScreen()
  const params = { id: transaction.id }
  const form = useSchemaForm(EntryValues, valuesOfEntry(transaction))
  useLeaveGuard(form)
  const recordAttempt = useAttemptHistory<EntryValues>()
  const save = useWrite(
    (values: EntryValues) => api.changeTransaction({ params, body: buildEntryChange(values, [valuesOfEntry(transaction), ...recordAttempt(values)]) }),
    { form, success: t('common.saved'), onDone: closeScreen },
  )
  // The screen below this form is the deleted transaction's detail screen.
  const closeFormAndDetail = useCloseScreen({ screenCount: 2 })
  const deletion = useWrite(
    () => api.deleteTransaction({ params }),
    { form, success: t('transactions.entry.deleted'), onDone: closeFormAndDetail },
  )
  const askToDelete = useAskFirst(
    { title: t('transactions.entry.deleteTitle'), message: t('transactions.entry.deleteMessage'), confirmLabel: t('common.delete') },
    deletion.run,
  )

  return (
    <Layout
      plain
      leading="close"
      title={t('transactions.entry.editTitle')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <EntryFields form={form} divided={isDivided(transaction)} />
      <Button
        mode="text"
        color="error"
        icon="trash-can-outline"
        label={t('transactions.entry.delete')}
        busy={deletion.busy}
        onPress={askToDelete}
      />
    </Layout>
  )
}

export const TransactionFormScreen = ({ route: { params } }: ScreenProps<'TransactionForm'>): ReactNode => (params?.id ? (
  <WithTransaction id={params.id} leading="close" title={t('transactions.entry.editTitle')}>
    {(transaction) => <SavedEntry transaction={transaction} />}
  </WithTransaction>
) : <NewEntry propertyId={params?.propertyId} />)
