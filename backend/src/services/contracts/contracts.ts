import type { PrintedParts } from '@mietfluss/core'
import { monthOf } from '@mietfluss/core/calendar'
import { changedContract, type ContractDraft } from '@mietfluss/core/contractChange'
import { brokenContractRules, type ContractChange, type ContractInput, DEFAULT_GRACE_DAYS } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { ContractRow } from '../../models/Contract'
import { invalid } from '../../utils/ApiError'
import { changeBooks, type OpenBooks } from '../books/changeBooks'
import { createOnce, type Idempotency } from '../idempotency'
import { namedProperty, requireCapacity } from '../references'
import { removeContractLinks } from './contractLinks'

export const listContracts = async (owner: Owner, propertyId?: string): Promise<ContractRow[]> => {
  await namedProperty(owner, propertyId)
  return owner.contracts.find(propertyId ? { propertyId } : {}, { sort: { _id: 1 }, projection: { acceptedBookingIds: 0 } })
}

/** The latest parts that the bank printed, by loan. */
export const loadPrintedParts = async (owner: Owner): Promise<Map<string, PrintedParts>> =>
  new Map((await owner.head.findOne())?.summary?.printedParts.map((parts) => [parts.contractId, parts]))

const checked = async (books: OpenBooks, contract: ContractDraft, change: ContractChange, printed?: PrintedParts): Promise<ContractDraft> => {
  const changed = changedContract(contract, change, books.context.clock.today(), printed)
  const property = await namedProperty(books, changed.propertyId)
  const broken = brokenContractRules(changed)
  if (changed.unit && !property?.units.includes(changed.unit)) {
    broken.push({ rule: 'unknownUnit', path: ['unit'] })
  }
  if (broken.length > 0) {
    throw invalid(Object.fromEntries(broken.map(({ rule, path }) => [change.terms ? path.join('.') : path.at(-1), rule])))
  }
  return changed
}

type Origin = Pick<ContractRow, 'acceptedBookingIds' | 'sample'>

/** The caller checks the row limit with `requireCapacity`. */
export const addContract = async (books: OpenBooks, draft: ContractDraft, change: ContractChange, origin: Origin): Promise<ContractRow> => {
  const contract = await checked(books, draft, change)
  return books.contracts.insert({ ...contract, ...origin, enteredOn: books.context.clock.today(), declinedProposalIds: [] })
}

export const createContract = async (owner: Owner, input: ContractInput, idempotency?: Idempotency): Promise<ContractRow> => {
  const contractId = await createOnce(owner, idempotency, async (books) => {
    await requireCapacity(books.contracts)
    const { type, counterparty, dueDay, startDate } = input
    const blank: ContractDraft = {
      type,
      counterparty,
      dueDay,
      startDate,
      propertyId: null,
      unit: null,
      counterpartyIban: null,
      terms: [{ from: monthOf(startDate) }],
      interestRatePct: null,
      split: null,
      partsMonth: monthOf(books.context.clock.today()),
      intervalMonths: 1,
      graceDays: DEFAULT_GRACE_DAYS,
      endDate: null,
    }
    return addContract(books, blank, input, { acceptedBookingIds: [], sample: false })
  })
  return owner.contracts.get({ _id: contractId })
}

export const updateContract = async (books: OpenBooks, stored: ContractRow, change: ContractChange): Promise<ContractRow> => {
  const contract = await checked(books, stored, change, (await loadPrintedParts(books)).get(stored._id))
  // The form sends `propertyId: null` with every save, so only an assigned property clears `deletedPropertyId`.
  const wasReassigned = contract.propertyId !== null || stored.propertyId !== null
  await books.contracts.updateMany({ _id: stored._id }, { $set: contract, ...wasReassigned && { $unset: { deletedPropertyId: true } } })
  return { ...stored, ...contract }
}

export const changeContract = (owner: Owner, id: string, change: ContractChange): Promise<ContractRow> =>
  changeBooks(owner, async (books) => updateContract(books, await books.contracts.get({ _id: id }), change))

export const dropContract = async (books: OpenBooks, id: string): Promise<void> => {
  await books.contracts.remove({ _id: id })
  await books.rentChoices.remove({ contractId: id })
  await removeContractLinks(books, id)
}

export const deleteContract = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => dropContract(books, (await books.contracts.get({ _id: id }))._id))
