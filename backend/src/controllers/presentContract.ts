import type { ContractFacts, PrintedParts, Suggestion } from '@mietfluss/core'
import { currentAmounts, hasEnded } from '@mietfluss/core/contractChange'
import { totalOf } from '@mietfluss/core/terms'
import type { Contract, Detection } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import type { ContractRow } from '../models/Contract'
import { loadPrintedParts } from '../services/contracts/contracts'

const NO_AMOUNTS = { baseRentCents: null, utilitiesCents: null, installmentCents: null, interestCents: null, principalCents: null }

const present = ({ userId, context }: Owner, facts: ContractFacts, status: Contract['status'], printed?: PrintedParts): Contract => {
  const { id, type, propertyId, unit, counterparty, counterpartyIban } = facts
  const { terms, interestRatePct, split, intervalMonths, dueDay, graceDays, startDate, endDate } = facts
  const amounts = currentAmounts(facts, context.clock.today(), printed)
  return {
    ...{ id, userId, type, status, propertyId, unit, counterparty, counterpartyIban },
    ...{ ...NO_AMOUNTS, ...amounts, amountCents: totalOf(type, amounts) },
    ...{ terms, interestRatePct, split, intervalMonths, dueDay, graceDays, startDate, endDate },
  }
}

/** Call it after the change, since printed parts are derived. */
export const contractPresenter = async (owner: Owner): Promise<(row: ContractRow) => Contract> => {
  const printed = await loadPrintedParts(owner)
  const today = owner.context.clock.today()
  return (row) => ({ ...present(owner, { ...row, id: row._id }, hasEnded(row, today) ? 'ended' : 'active', printed.get(row._id)), sample: row.sample })
}

export const presentContract = async (owner: Owner, row: ContractRow): Promise<Contract> => (await contractPresenter(owner))(row)

export const presentSuggestion = (owner: Owner, suggestion: Suggestion, status: 'suggested' | 'dismissed' = 'suggested'): Detection => {
  const { amountCents, transactionIds, months, address, question } = suggestion
  return { ...present(owner, suggestion, status), amountCents, transactionIds, months, address, question }
}
