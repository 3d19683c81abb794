import { ContractType } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { DateField, FieldRow, NumberField, Segments, SelectField, TextField } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import type { ContractForm } from '@/hooks/useContractForm'
import { usePropertyChoices } from '@/hooks/usePropertyChoices'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import { isDetection, termInForce, withType } from '@/utils/contractForm'
import { intervalOptions } from '@/utils/intervals'
import { AmountFields } from './AmountFields'
import { SplitChoice } from './SplitChoice'
import { WorkOutParts } from './WorkOutParts'

export const ContractFields = (contract: ContractForm): ReactNode => {
  const { form: { control }, source, initial, values, fill } = contract
  const { type, propertyId, intervalMonths } = values
  const today = useToday()
  const properties = usePropertyChoices(isDetection(source) ? source.address : null)
  const units = useProperties().data?.find(({ id }) => id === propertyId)?.units.map((unit) => ({ value: unit, label: unit })) ?? []
  const iban = useController({ control, name: 'counterpartyIban' }).field

  return (
    <>
      <Segments
        label={t('contracts.type')}
        options={ContractType.options.map((value) => ({ value, label: t(`common.contractType.${value}`) }))}
        value={type}
        onChange={(chosen) => fill(withType(values, chosen, initial))}
      />
      <TextField control={control} name="counterparty" label={t(`contracts.counterparty.${type}`)} autoCapitalize="words" autoCorrect={false} />
      <SelectField control={control} name="propertyId" label={t('common.property')} options={properties} />
      {type === 'lease' && units.length > 0 && (
        <SelectField
          control={control}
          name="unit"
          label={t('contracts.unit')}
          options={[{ value: null, label: t('contracts.noUnit') }, ...units]}
        />
      )}
      <AmountFields type={type} monthly={intervalMonths === 1} before={termInForce(values, today)} />
      {type === 'loan' && <WorkOutParts {...contract} />}
      <FieldRow>
        {type === 'loan' && <NumberField percent control={control} name="interestRatePct" label={t('contracts.rate')} />}
        <NumberField control={control} name="dueDay" label={t('contracts.dueDay')} />
        {type === 'lease' && <NumberField control={control} name="graceDays" label={t('contracts.graceDays')} />}
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="startDate" label={t('contracts.startDate')} />
        <DateField optional control={control} name="endDate" label={t('contracts.endDate')} />
      </FieldRow>
      {type !== 'lease' && <SelectField control={control} name="intervalMonths" label={t('contracts.interval')} options={intervalOptions()} />}
      <TextField
        control={control}
        name="counterpartyIban"
        label={t('contracts.iban')}
        hint={t('contracts.ibanHint')}
        onChangeText={(text) => iban.onChange(text.trim() ? text : null)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {type === 'loan' && <SplitChoice {...contract} />}
    </>
  )
}
