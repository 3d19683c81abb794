import type { Suggestion } from '@mietfluss/core'
import { monthOf } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import { type ContractChange, ContractType } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { ContractRow } from '../../models/Contract'
import { notFound } from '../../utils/ApiError'
import { matchAccounts } from '../blocks/filters'
import { findTransactions } from '../blocks/queries'
import { changeBooks, deriveIfStale, type OpenBooks } from '../books/changeBooks'
import { createOnce, type Idempotency } from '../idempotency'
import { namedProperty, requireCapacity } from '../references'
import { removeContractLinks, replaceContractLinks } from './contractLinks'
import { addContract } from './contracts'

/** Running contracts first, then by type, then the largest. */
const inboxOrder = (a: Suggestion, b: Suggestion): number =>
  Number(a.endDate !== null) - Number(b.endDate !== null)
  || ContractType.options.indexOf(a.type) - ContractType.options.indexOf(b.type)
  || b.amountCents - a.amountCents
  || a.id.localeCompare(b.id)

export const listSuggestions = async (owner: Owner): Promise<Suggestion[]> => {
  await deriveIfStale(owner)
  return (await owner.suggestions.find()).map(({ value }) => value).sort(inboxOrder)
}

export const listDismissed = async (owner: Owner): Promise<Suggestion[]> =>
  (await owner.dismissals.find({}, { sort: { _id: -1 } })).map(({ suggestion }) => ({ ...suggestion, propertyId: null }))

export const getSuggestion = async (owner: Owner, id: string): Promise<Suggestion> => (await owner.suggestions.get({ key: id })).value

/** Returns a function that tells whether all of its `bookingIds` come from a sample bank. */
export const createSampleCheck = async (books: OpenBooks): Promise<(bookingIds: string[]) => boolean> => {
  const sampleAccountIds = await books.accounts.distinct('_id', { sample: true })
  const sampleBookingIds = new Set((await findTransactions(books, matchAccounts(sampleAccountIds))).map(({ booking }) => booking.id))
  return (bookingIds) => bookingIds.length > 0 && bookingIds.every((id) => sampleBookingIds.has(id))
}

/** Returns one contract for each of the distinct `ids`, in their order. */
const saveAsContracts = async (books: OpenBooks, ids: string[], change: ContractChange): Promise<ContractRow[]> => {
  const rows = await books.suggestions.find({ key: { $in: ids } })
  if (rows.length < ids.length) {
    throw notFound()
  }
  await requireCapacity(books.contracts, { addedCount: ids.length })
  const areSample = await createSampleCheck(books)
  const contracts: ContractRow[] = []
  const contractIdsBySuggestionId = new Map<string, string>()
  for (const { value: suggestion } of rows.sort((a, b) => ids.indexOf(a.key) - ids.indexOf(b.key))) {
    const { id, transactionIds, months, startDate } = suggestion
    const origin = { acceptedBookingIds: transactionIds, sample: areSample(transactionIds) }
    const contract = await addContract(books, { ...suggestion, partsMonth: months.at(-1) ?? monthOf(startDate) }, change, origin)
    contracts.push(contract)
    contractIdsBySuggestionId.set(id, contract._id)
  }
  await replaceContractLinks(books, contractIdsBySuggestionId)
  return contracts
}

export const acceptSuggestion = async (owner: Owner, id: string, change: ContractChange, idempotency?: Idempotency): Promise<ContractRow> => {
  const contractId = await createOnce(owner, idempotency, async (books) => (await saveAsContracts(books, [id], change))[0] as ContractRow)
  return owner.contracts.get({ _id: contractId })
}

export const acceptSuggestions = (owner: Owner, ids: string[]): Promise<ContractRow[]> =>
  changeBooks(owner, (books) => saveAsContracts(books, distinct(ids), {}))

export const assignSuggestion = async (owner: Owner, id: string, propertyId: string | null): Promise<Suggestion> => {
  const before = await changeBooks(owner, async (books) => {
    const suggestion = await getSuggestion(books, id)
    await namedProperty(books, propertyId)
    await books.suggestionChoices.remove({ bookingId: { $in: suggestion.transactionIds } })
    await books.suggestionChoices.insertAll(suggestion.transactionIds.slice(-1).map((bookingId) => ({ bookingId, propertyId })))
    return suggestion
  })
  return (await owner.suggestions.findOne({ 'value.transactionIds': before.transactionIds.at(-1) }))?.value ?? { ...before, propertyId }
}

export const dismissSuggestion = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    const suggestion = await getSuggestion(books, id)
    const others = await books.suggestions.find({ key: { $ne: id } })
    await books.dismissals.insert({ suggestion, sparedBookingIds: others.flatMap(({ value }) => value.transactionIds.slice(-1)) })
    await removeContractLinks(books, id)
  })

export const restoreSuggestion = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    const { _id, suggestion } = await books.dismissals.get({ 'suggestion.id': id })
    await books.dismissals.remove({ _id })
    // A later dismissal of the same counterparty must not hold it back.
    await books.dismissals.updateMany({}, { $push: { sparedBookingIds: { $each: suggestion.transactionIds } } })
  })
