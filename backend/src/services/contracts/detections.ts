import type { Suggestion } from '@mietfluss/core'
import { monthOf } from '@mietfluss/core/calendar'
import { type ContractChange, ContractType } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { ContractRow } from '../../models/Contract'
import { changeBooks, deriveIfStale, type OpenBooks } from '../books/changeBooks'
import { createOnce, type Idempotency } from '../idempotency'
import { namedProperty } from '../references'
import { addContract, relink } from './contracts'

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

/** Whether all of these bookings come from a sample bank. */
export const areSample = async (books: OpenBooks, bookingIds: string[]): Promise<boolean> => {
  const sampleAccountIds = await books.accounts.distinct('_id', { sample: true })
  return bookingIds.length > 0 && sampleAccountIds.length > 0
    && await books.transactions.count({ _id: { $in: bookingIds }, accountId: { $in: sampleAccountIds } }) === new Set(bookingIds).size
}

const accept = async (books: OpenBooks, id: string, change: ContractChange): Promise<ContractRow> => {
  const suggestion = await getSuggestion(books, id)
  const { transactionIds, months, startDate } = suggestion
  const origin = { acceptedBookingIds: transactionIds, sample: await areSample(books, transactionIds) }
  const contract = await addContract(books, { ...suggestion, partsMonth: months.at(-1) ?? monthOf(startDate) }, change, origin)
  await relink(books, id, contract._id)
  return contract
}

export const acceptSuggestion = async (owner: Owner, id: string, change: ContractChange, idempotency?: Idempotency): Promise<ContractRow> => {
  const contractId = await createOnce(owner, idempotency, (books) => accept(books, id, change))
  return owner.contracts.get({ _id: contractId })
}

export const acceptSuggestions = (owner: Owner, ids: string[]): Promise<ContractRow[]> =>
  changeBooks(owner, async (books) => {
    const contracts: ContractRow[] = []
    for (const id of new Set(ids)) {
      contracts.push(await accept(books, id, {}))
    }
    return contracts
  })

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
    await relink(books, id)
  })

export const restoreSuggestion = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    const { _id, suggestion } = await books.dismissals.get({ 'suggestion.id': id })
    await books.dismissals.remove({ _id })
    // A later dismissal of the same counterparty must not hold it back.
    await books.dismissals.updateMany({}, { $push: { sparedBookingIds: { $each: suggestion.transactionIds.slice(-1) } } })
  })
