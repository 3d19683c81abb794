import { lastDayOf, monthOf } from '@mietfluss/core/calendar'
import { broken, type Contract, Day } from '@mietfluss/types'
import { useRoute } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { z } from 'zod'
import { ConfirmDialog, DateField, Row, RowCard } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import type { ContractForm } from '@/hooks/useContractForm'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useToday } from '@/hooks/useToday'
import { blockedOffline, useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { api } from '@/services/api'

const EndDialog = ({ values: { startDate }, fill, submit, onClose }: ContractForm & { onClose: () => void }): ReactNode => {
  const schema = z.object({ endDate: Day.refine((day) => day >= startDate, broken('endBeforeStart')) })
  const { control, handleSubmit } = useSchemaForm(schema, { endDate: lastDayOf(monthOf(useToday())) })
  const end = handleSubmit((ending) => {
    onClose()
    fill(ending)
    return submit()
  })
  return (
    <ConfirmDialog
      title={t('contracts.end.title')}
      message={t('contracts.end.message')}
      confirmLabel={t('contracts.end.action')}
      onConfirm={end}
      onCancel={onClose}
    >
      <DateField control={control} name="endDate" label={t('contracts.end.day')} />
    </ConfirmDialog>
  )
}

interface ContractActionsProps extends ContractForm {
  saved: Contract
}

export const ContractActions = ({ saved: { id, type }, ...contract }: ContractActionsProps): ReactNode => {
  const navigation = useNavigation()
  const [ending, setEnding] = useState(false)
  const route = useRoute()
  const { routes } = navigation.getState()
  const fromAccount = routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name === 'LeaseAccount'
  // The account screen of a deleted lease closes too.
  const closeScreens = useCloseScreen({ screenCount: fromAccount ? 2 : 1 })
  const remove = useWrite(() => api.deleteContract({ params: { id } }), {
    form: contract.form,
    success: t('contracts.delete.done'),
    onDone: closeScreens,
  })
  const askToDelete = useAskFirst({
    title: t('contracts.delete.title'),
    message: t('contracts.delete.message'),
    confirmLabel: t('common.delete'),
  }, remove.run)

  return (
    <>
      <RowCard>
        {type === 'lease' && !fromAccount && (
          <Row icon="book-open-outline" title={t('rent.account.title')} onPress={() => navigation.navigate('LeaseAccount', { contractId: id })} />
        )}
        {!contract.values.endDate && (
          <Row icon="calendar-remove-outline" title={t('contracts.end.action')} onPress={() => setEnding(!blockedOffline())} />
        )}
        <Row icon="trash-can-outline" tone="error" title={t('contracts.delete.action')} busy={remove.busy} onPress={askToDelete} />
      </RowCard>
      {ending && <EndDialog {...contract} onClose={() => setEnding(false)} />}
    </>
  )
}
