import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import { screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { discardPickedFile } from '@/services/pickedFile'
import { importReading } from '@/utils/reading'
import { type Answers, noAnswer, page, refusal } from './support/fakeApi'
import { account, connection } from './support/landlord'
import { press, renderApp, setOnline, type } from './support/renderApp'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('@/services/pickedFile', () => ({ discardPickedFile: jest.fn() }))

const file = { uri: 'file:///cache/2025.csv', name: '2025.csv', size: 4000, lastModified: 0 }
const result = { added: 400, known: 12, from: '2025-01-02', to: '2025-12-30', findings: connection.findings }
const unnamed = ({ body }) => (body.has('iban') || body.has('accountId') ? result : refusal(400, 'Which?', { iban: 'Which?' }, 'iban_required'))

const choose = async (answers: Answers, picked: object | null = file, params?: object) => {
  jest.mocked(getDocumentAsync).mockResolvedValue(picked ? { canceled: false, assets: [picked] } : { canceled: true, assets: null })
  const app = await renderApp('ImportStatement', { answers, params })
  await press('Choose a file')
  return { ...app, sent: (field: string) => app.callsTo('importStatement').map(({ body }) => body.get(field)) }
}

it('shows the result, and leaves no copy of the file behind', async () => {
  await choose({ importStatement: result })
  expect(screen.getByText('412 transactions read,\n7 contracts found')).toBeOnTheScreen()
  expect(screen.getByText('2 Jan 2025 – 30 Dec 2025')).toBeOnTheScreen()
  expect(screen.getByLabelText('Already in your books: 12')).toBeOnTheScreen()
  await press('Done')
  expect(discardPickedFile).toHaveBeenCalledWith(file.uri)
})

it.each([
  [0.5, 0.25, ['running', 'waiting', 'waiting', 'waiting']],
  [1, 0.5, ['done', 'running', 'waiting', 'waiting']],
])('follows an upload that is %d sent', (sent, share, states) => {
  expect(importReading(sent)).toMatchObject({ share, lines: states.map((state) => ({ state })) })
})

it('asks for the IBAN of a file that names none, and checks it', async () => {
  const app = await choose({ importStatement: unnamed })
  await type('IBAN of the account', 'DE12')
  await press('Import')
  expect(screen.getByText('This is not a valid IBAN.')).toBeOnTheScreen()
  await type('IBAN of the account', 'de89 3704 0044 0532 0130 00')
  await press('Import')
  expect(app.sent('iban')).toEqual([null, 'DE89370400440532013000'])
})

it('offers the account whose history is being added, but never assumes it', async () => {
  const app = await choose({ importStatement: unnamed, listAccounts: page([account]) }, file, { accountId: account.id })
  expect(screen.getByRole('radio', { name: /House account/ })).toBeChecked()
  await press('Import')
  expect(app.sent('accountId')).toEqual([null, account.id])
})

it('names the cause of a refusal', async () => {
  await choose({ importStatement: refusal(400, 'The amount in line 17 is missing.', { file: 'The amount in line 17 is missing.' }) })
  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen()
  expect(screen.getByText('The amount in line 17 is missing.')).toBeOnTheScreen()
})

it('refuses a file that is too large without sending it', async () => {
  const app = await choose({}, { ...file, size: MAX_STATEMENT_BYTES + 1 })
  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen()
  expect(app.callsTo('importStatement')).toEqual([])
})

it('sends the same file again after a lost connection', async () => {
  const app = await choose({ importStatement: noAnswer })
  app.answers.importStatement = result
  await press('Try again')
  expect(screen.getByLabelText('New transactions: 400')).toBeOnTheScreen()
})

it.each([
  { button: 'Try again', expectedKeyCount: 1 },
  { button: 'Choose another file', expectedKeyCount: 2 },
])('has used $expectedKeyCount idempotency keys after a lost response and "$button"', async ({ button, expectedKeyCount }) => {
  const app = await choose({ importStatement: noAnswer })
  await press(button)
  const keys = app.callsTo('importStatement').map(({ headers }) => headers['Idempotency-Key'])
  expect(keys).toEqual(Array(2).fill(expect.stringMatching(/^[\da-f-]{36}$/)))
  expect(new Set(keys).size).toBe(expectedKeyCount)
})

it('imports nothing until the sample is gone, if the owner wants it gone', async () => {
  const app = await choose({ importStatement: result, listAccounts: page([{ ...account, sample: true }]), removeSample: noAnswer })
  await press('Import')
  expect(app.callsTo('importStatement')).toEqual([])
  app.answers.removeSample = { ok: true }
  await press('Import')
  expect(app.callsTo('importStatement')).toHaveLength(1)
})

it('stays as it is when the picker is cancelled, and opens none offline', async () => {
  await choose({}, null)
  await setOnline(false)
  await press('Choose a file')
  expect(getDocumentAsync).toHaveBeenCalledTimes(1)
})
