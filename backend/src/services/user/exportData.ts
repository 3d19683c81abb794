import { Readable } from 'node:stream'
import type { Suggestion } from '@mietfluss/core'
import mongoose from 'mongoose'
import { VERSION } from '../../config/version'
import { type collectionsOf, type Owner, ownerOf } from '../../database/Owner'
import type { Scoped } from '../../database/scoped'
import type { ConnectionRow } from '../../models/Connection'
import type { ContractRow } from '../../models/Contract'
import type { Owned } from '../../models/owned'
import type { UserRow } from '../../models/User'
import { matchAll } from '../blocks/filters'
import { streamBlockBatches } from '../blocks/queries'
import { deriveIfStale } from '../books/changeBooks'
import { getUser } from './users'

const CHUNK_LENGTH = 64_000

type Chunks = AsyncGenerator<string | Uint8Array>

/** Converts the rows that are exported in the same form as the API returns them. */
export interface ExportPresenters {
  presentUser: (row: UserRow) => object
  presentConnection: (row: ConnectionRow) => object
  presentSuggestion: (owner: Owner, suggestion: Suggestion, status?: 'dismissed') => object
  createContractPresenter: (owner: Owner) => Promise<(row: ContractRow) => object>
}

const presentStoredRow = ({ _id, ...fields }: Owned): object => ({ id: _id, ...fields })

/** A JSON array with a row on each line, in chunks. */
const streamRows = async function* <Row extends Owned>(rows: Scoped<Row>, present: (row: Row) => object = presentStoredRow): Chunks {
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

/** Like `streamRows`, but a worker thread decodes and formats the transactions. */
const streamTransactionChunks = async function* (owner: Owner): Chunks {
  let separator = ''
  yield '['
  for await (const { blocks } of streamBlockBatches(owner, matchAll([]))) {
    yield separator
    yield await owner.context.workers.run('formatExportedTransactions', { userId: owner.userId, blocks })
    separator = ','
  }
  yield ']'
}

/** Left out: secrets, work in progress, and what only makes reading faster. The type of `openLists` demands all others. */
type Exported = 'transactions' | Exclude<
  keyof ReturnType<typeof collectionsOf>,
  'signIns' | 'mailCodes' | 'pendingConsents' | 'keptReads' | 'idempotencyRecords' | 'head' | 'monthTotals' | 'transactionBlocks'
>

const openLists = async (owner: Owner, presenters: ExportPresenters): Promise<Record<Exported, Chunks>> => ({
  connections: streamRows(owner.connections, presenters.presentConnection),
  accounts: streamRows(owner.accounts),
  imports: streamRows(owner.imports),
  properties: streamRows(owner.properties),
  homes: streamRows(owner.homes),
  contracts: streamRows(owner.contracts, await presenters.createContractPresenter(owner)),
  suggestions: streamRows(owner.suggestions, ({ value }) => presenters.presentSuggestion(owner, value)),
  suggestionChoices: streamRows(owner.suggestionChoices),
  dismissals: streamRows(owner.dismissals, ({ suggestion }) => presenters.presentSuggestion(owner, suggestion, 'dismissed')),
  proposals: streamRows(owner.proposals, ({ value }) => value),
  rentPeriods: streamRows(owner.rentPeriods, ({ value }) => value),
  rentChoices: streamRows(owner.rentChoices),
  rules: streamRows(owner.rules),
  alerts: streamRows(owner.alerts, ({ facts, key, mailDueAt, mailAttempts, ...alert }) => ({ ...presentStoredRow(alert), ...facts })),
  transactions: streamTransactionChunks(owner),
})

/** Reads one snapshot, so that a sync under way cannot tear the file. */
const streamExport = async function* ({ context, userId }: Owner, presenters: ExportPresenters, head: object): Chunks {
  const session = await mongoose.startSession({ snapshot: true })
  try {
    const lists = await openLists(ownerOf(context, userId, session), presenters)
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

/** Returns all of the owner's data as one JSON document. */
export const createExportStream = async (owner: Owner, presenters: ExportPresenters): Promise<Readable> => {
  await deriveIfStale(owner)
  const head = { mietfluss: VERSION, exportedAt: owner.context.clock.now(), user: presenters.presentUser(await getUser(owner)) }
  return Readable.from(streamExport(owner, presenters, head))
}
