import type { PropertyInput } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Button, IconButton, Input } from '@/components'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'

interface UnitFieldsProps {
  control: Control<PropertyInput>
  onRemove: (index: number) => void
}

export const UnitFields = ({ control, onRemove }: UnitFieldsProps): ReactNode => {
  const { field: { value: units = [], onChange, ref }, formState: { errors } } = useController({ control, name: 'units' })
  const [added, setAdded] = useState(false)
  const listError = errors.units?.message ?? errors.units?.root?.message
  // The line that gets the whole list's message, and the focus when saving fails.
  const labels = units.map((unit) => unit.trim())
  const suspect = labels.findIndex((label, index) => !label || labels.indexOf(label) < index || index === labels.length - 1)

  const add = (): void => {
    setAdded(true)
    onChange([...units, ''])
  }

  const removeUnit = (index: number): void => {
    onChange(units.filter((_, otherIndex) => otherIndex !== index))
    onRemove(index)
  }

  return (
    <>
      {units.map((unit, index) => (
        <View key={index} style={styles.unit}>
          <View style={layout.fill}>
            <Input
              label={t('properties.form.unit', { number: index + 1 })}
              placeholder={t('properties.form.unitExample')}
              value={unit}
              ref={index === suspect ? ref : undefined}
              error={errors.units?.[index]?.message ?? (index === suspect ? listError : undefined)}
              autoFocus={added}
              onChangeText={(typed) => onChange(units.map((other, at) => (at === index ? typed : other)))}
            />
          </View>
          <IconButton
            icon="close"
            label={t('properties.form.removeUnit', { number: index + 1 })}
            onPress={() => removeUnit(index)}
            style={styles.remove}
          />
        </View>
      ))}
      <Button compact mode="tonal" icon="plus" label={t('properties.form.addUnit')} onPress={add} />
    </>
  )
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', gap: space.xs },
  remove: { marginTop: 9, marginRight: -space.sm },
})
