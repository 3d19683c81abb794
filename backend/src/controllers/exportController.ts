import { Readable } from 'node:stream'
import type { Language } from '@mietfluss/types'
import mongoose from 'mongoose'
import { VERSION } from '../config/version'
import { type collectionsOf, type Owner, ownerOf } from '../database/Owner'
import type { Scoped } from '../database/scoped'
import type { Owned } from '../models/owned'
import type { TransactionRow } from '../models/Transaction'
import { deriveIfStale } from '../services/books/changeBooks'
import { getUser } from '../services/user/users'
import { presentConnection } from './connectionController'
import type { Controller } from './Controller'
import { contractPresenter, presentSuggestion } from './presentContract'
import { presentUser } from './presentUser'

const CHUNK_LENGTH = 64_000

const asStored = ({ _id, ...fields }: Owned): object => ({ id: _id, ...fields })

/** All that the bank said of a booking, which is more than the API shows. */
const transactionOf = ({ filing: { likeness, ...filing }, filingDigest, searchText, ...booking }: TransactionRow): object =>
  ({ ...asStored(booking), ...filing })

/** A JSON array with a row on each line, in chunks. */
const listOf = async function* <Row extends Owned>(rows: Scoped<Row>, present: (row: Row) => object = asStored): AsyncGenerator<string> {
  let chunk = '['
  let separator = ''
  for await (const row of rows.stream()) {
    chunk += `${separator}\n${JSON.stringify(present(row))}`
    separator = ','
    if (chunk.length > CHUNK_LENGTH) {
      yield chunk
      chunk = ''
    }
  }
  yield `${chunk}]`
}

/** Left out: secrets, work in progress, and what only makes reading faster. The type of `listsOf` demands all others. */
type Exported = Exclude<
  keyof ReturnType<typeof collectionsOf>,
  'signIns' | 'mailCodes' | 'pendingConsents' | 'keptReads' | 'idempotencyRecords' | 'head' | 'monthTotals' | 'searchBlocks'
>

const listsOf = async (owner: Owner, language: Language): Promise<Record<Exported, AsyncGenerator<string>>> => ({
  connections: listOf(owner.connections, (row) => presentConnection(row, owner.context, language)),
  accounts: listOf(owner.accounts),
  imports: listOf(owner.imports),
  properties: listOf(owner.properties),
  homes: listOf(owner.homes),
  contracts: listOf(owner.contracts, await contractPresenter(owner)),
  suggestions: listOf(owner.suggestions, ({ value }) => presentSuggestion(owner, value)),
  suggestionChoices: listOf(owner.suggestionChoices),
  dismissals: listOf(owner.dismissals, ({ suggestion }) => presentSuggestion(owner, suggestion, 'dismissed')),
  proposals: listOf(owner.proposals, ({ value }) => value),
  rentPeriods: listOf(owner.rentPeriods, ({ value }) => value),
  rentChoices: listOf(owner.rentChoices),
  rules: listOf(owner.rules),
  alerts: listOf(owner.alerts, ({ facts, key, mailDueAt, mailAttempts, ...alert }) => ({ ...asStored(alert), ...facts })),
  transactions: listOf(owner.transactions, transactionOf),
})

/** Reads one snapshot, so that a sync under way cannot tear the file. */
const contentOf = async function* ({ context, userId }: Owner, language: Language, head: object): AsyncGenerator<string> {
  const session = await mongoose.startSession({ snapshot: true })
  try {
    const lists = await listsOf(ownerOf(context, userId, session), language)
    yield JSON.stringify(head).slice(0, -1)
    for (const [name, list] of Object.entries(lists)) {
      yield `,\n"${name}":`
      yield* list
    }
    yield '}\n'
  } finally {
    await session.endSession()
  }
}

export const exportData: Controller<'exportData'> = async ({ context: { clock }, owner, language }) => {
  await deriveIfStale(owner)
  const head = { mietfluss: VERSION, exportedAt: clock.now(), user: presentUser(await getUser(owner)) }
  return { fileName: `mietfluss-${clock.today()}.json`, content: Readable.from(contentOf(owner, language, head)) }
}
