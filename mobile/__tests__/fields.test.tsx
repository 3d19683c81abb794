import { ContractChange } from '@mietfluss/types'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Picker } from '@react-native-picker/picker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { type ReactElement, useState } from 'react'
import { AmountField, Button, ConfirmDialog, DateField, NumberField, SelectField, Text } from '@/components'
import { Providers } from '@/context/Providers'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { prepareDevice, press, settle, type } from './support/renderApp'

const save = jest.fn()
const INTERVALS = [{ value: 1, label: 'Monthly' }, { value: 3, label: 'Quarterly' }]

const Form = () => {
  const { control, handleSubmit, setValue } = useSchemaForm(ContractChange, { amountCents: 100, interestRatePct: null, intervalMonths: 1, endDate: null })
  return (
    <>
      <AmountField control={control} name="amountCents" label="Amount" />
      <NumberField control={control} name="interestRatePct" label="Rate" percent />
      <SelectField control={control} name="intervalMonths" label="Interval" options={INTERVALS} />
      <DateField control={control} name="endDate" label="End" optional />
      <Button label="Work it out" onPress={() => setValue('amountCents', 70_000)} />
      <Button label="Save" onPress={handleSubmit((values) => save(values))} />
    </>
  )
}

const show = async (part: ReactElement) => {
  await prepareDevice()
  render(part, { wrapper: Providers })
  await settle()
}

const saved = async () => {
  await press('Save')
  return save.mock.lastCall?.[0]
}

it.each([['1.234,56', 123_456], ['1234.56', 123_456], ['950 €', 95_000], ['', null]])('reads the amount "%s"', async (typed, amountCents) => {
  await show(<Form />)
  await type('Amount', typed)
  expect(await saved()).toMatchObject({ amountCents })
})

it('keeps an unreadable amount as it was typed, and does not save it', async () => {
  await show(<Form />)
  await type('Amount', '12,34,5')
  fireEvent(screen.getByLabelText('Amount'), 'blur')
  expect(await saved()).toBeUndefined()
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,34,5')
  expect(screen.getByText('Enter an amount such as 950 or 1,234.56.')).toBeOnTheScreen()
})

it('shows an amount that the form has worked out in place of the typed one', async () => {
  await show(<Form />)
  await type('Amount', '6')
  await press('Work it out')
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('€700.00')
})

it('reads a rate with a comma and a per cent sign', async () => {
  await show(<Form />)
  await type('Rate', '2,375 %')
  expect(await saved()).toMatchObject({ interestRatePct: 2.375 })
})

it('gives back an option\'s own value, not the picker\'s string', async () => {
  await show(<Form />)
  await press('Interval', 'combobox')
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '3')
  screen.queryAllByRole('button', { name: 'Done' }).forEach((done) => fireEvent.press(done))
  expect(await saved()).toMatchObject({ intervalMonths: 3 })
})

it('takes the day that the phone\'s calendar shows, and can clear it', async () => {
  const justAfterMidnight = new Date(2027, 2, 1, 0, 5)
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange }) => onValueChange({}, justAfterMidnight))
  await show(<Form />)
  await press('End')
  act(() => screen.UNSAFE_queryAllByType(DateTimePicker).forEach(({ props }) => props.onValueChange({}, justAfterMidnight)))
  screen.queryAllByRole('button', { name: 'Done' }).forEach((done) => fireEvent.press(done))
  expect(await saved()).toMatchObject({ endDate: '2027-03-01' })
  await press('Clear End')
  expect(await saved()).toMatchObject({ endDate: null })
})

it('keeps a toast on the screen when the dialog that raised it closes', async () => {
  const Dialog = () => {
    const [open, setOpen] = useState(true)
    const write = useWrite(async () => undefined, { success: 'Removed.', onDone: () => setOpen(false) })
    return open && <ConfirmDialog title="Remove it?" confirmLabel="Remove" onConfirm={write.run} onCancel={jest.fn()} />
  }
  await show(<Dialog />)
  await press('Remove')
  expect(screen.queryByText('Remove it?')).toBeNull()
  expect(screen.getByText('Removed.')).toBeOnTheScreen()
})

it('catches a crash, and draws the page again on request', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const Page = jest.fn(() => {
    throw new Error('Broken')
  })
  await show(<Page />)
  Page.mockImplementation(() => <Text>Mended</Text>)
  await press('Try again')
  expect(screen.getByText('Mended')).toBeOnTheScreen()
  logged.mockRestore()
})
