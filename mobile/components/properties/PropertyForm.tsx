import { distinct } from '@mietfluss/core/collections'
import { type Property, type PropertyChange, PropertyInput } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'
import { Button, FieldRow, type InputProps, Layout, Text, TextField } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useAttemptHistory } from '@/hooks/useAttemptHistory'
import { useCloseScreen } from '@/hooks/useCloseScreen'
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { space } from '@/theme'
import { UnitFields } from './UnitFields'

/** A last unit line that was added and left empty is no unit. */
const PropertyValues = z.preprocess(
  ({ units = [], ...values }: PropertyInput) =>
    ({ ...values, units: units.filter((_, index) => units.slice(index).some((unit) => unit.trim())) }),
  PropertyInput,
)

const valuesOf = ({ name = '', street, postcode, city, units = [] }: Partial<Property> = {}): PropertyInput =>
  ({ name, street: street ?? '', postcode: postcode ?? '', city: city ?? '', units })

/** The label that a save attempt sends for each unit, by its saved label. */
type UnitLabels = Map<string, string>

/** A unit is stored under its saved label or, after a lost response, under one from `earlierAttempts`. */
const findRenamedUnits = (labels: UnitLabels, earlierAttempts: UnitLabels[]): PropertyChange['renamedUnits'] =>
  [...labels].flatMap(([savedLabel, to]) => {
    const sentLabels = distinct(earlierAttempts.map((attempt) => attempt.get(savedLabel))).filter((label) => !labels.has(label))
    return [savedLabel, ...sentLabels].filter((from) => from !== to).map((from) => ({ from, to }))
  })

interface FormSectionProps {
  title: string
  hint: string
}

const FormSection = ({ title, hint }: FormSectionProps): ReactNode => (
  <View style={styles.section}>
    <Text role="heading" aria-level={2} variant="titleMedium">{title}</Text>
    <Text muted>{hint}</Text>
  </View>
)

interface DeletePropertyProps {
  property: Property
  form: UseFormReturn<PropertyInput>
}

const DeleteProperty = ({ property: { id, name }, form }: DeletePropertyProps): ReactNode => {
  const closeToFirstScreen = useCloseScreen({ screenCount: Infinity })
  const deletion = useWrite(
    () => api.deleteProperty({ params: { id } }),
    { form, success: t('properties.form.deleted'), onDone: closeToFirstScreen },
  )
  const askToDelete = useAskFirst(
    { title: t('properties.form.deleteTitle', { name }), message: t('properties.form.deleteMessage'), confirmLabel: t('common.delete') },
    deletion.run,
  )
  return (
    <Button
      mode="text"
      color="error"
      icon="trash-can-outline"
      label={t('properties.form.delete')}
      busy={deletion.busy}
      onPress={askToDelete}
    />
  )
}

interface PropertyFormProps {
  /** Absent for a new one. */
  property?: Property
}

export const PropertyForm = ({ property }: PropertyFormProps): ReactNode => {
  const closeScreen = useCloseScreen()
  const form = useSchemaForm(PropertyValues, valuesOf(property))
  const { control, setFocus } = form
  // The saved label of each remaining unit row, by index. Added rows come after these.
  const [savedLabels, setSavedLabels] = useState(property?.units ?? [])
  useLeaveGuard(form)

  const createProperty = useIdempotentCreate({
    create: (body: PropertyInput, idempotencyKey) => api.createProperty({ body, idempotencyKey }),
    update: (id, body) => api.changeProperty({ params: { id }, body }),
  })
  const recordAttempt = useAttemptHistory<UnitLabels>()
  const updateProperty = (id: string, body: PropertyInput): Promise<Property> => {
    const labels = new Map(savedLabels.map((label, index) => [label, body.units?.[index] ?? label]))
    return api.changeProperty({ params: { id }, body: { ...body, renamedUnits: findRenamedUnits(labels, recordAttempt(labels)) } })
  }
  const save = useWrite(
    (body: PropertyInput) => (property ? updateProperty(property.id, body) : createProperty(body)),
    { form, success: t('common.saved'), onDone: closeScreen },
  )

  const leadsTo = (next: keyof PropertyInput): Partial<InputProps> =>
    ({ enterKeyHint: 'next', onSubmitEditing: () => setFocus(next) })

  return (
    <Layout
      plain
      leading="close"
      title={t(property ? 'properties.form.editTitle' : 'properties.form.addTitle')}
      footer={<Button label={t('common.save')} busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <TextField control={control} name="name" label={t('properties.form.name')} autoCapitalize="words" {...leadsTo('street')} />
      <FormSection title={t('properties.form.address')} hint={t('properties.form.addressHint')} />
      <TextField control={control} name="street" label={t('properties.form.street')} autoCapitalize="words" {...leadsTo('postcode')} />
      <FieldRow>
        <TextField
          control={control}
          name="postcode"
          label={t('properties.form.postcode')}
          keyboardType="numbers-and-punctuation"
          {...leadsTo('city')}
        />
        <TextField control={control} name="city" label={t('properties.form.city')} autoCapitalize="words" />
      </FieldRow>
      <FormSection title={t('properties.form.units')} hint={t('properties.form.unitsHint')} />
      <UnitFields control={control} onRemove={(removedIndex) => setSavedLabels(savedLabels.filter((_, index) => index !== removedIndex))} />
      {property && <DeleteProperty property={property} form={form} />}
    </Layout>
  )
}

const styles = StyleSheet.create({ section: { gap: 2, marginTop: space.md } })
