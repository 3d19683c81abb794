import { listPartsWithProperty } from '@mietfluss/core/parts'
import type { Rule, Transaction, TransactionDetail } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import type { AccountRow } from '../models/Account'
import type { RuleRow } from '../models/choices'
import type { StoredTransaction } from '../models/TransactionBlock'
import { listAccounts } from '../services/accounts'
import { countByLikeness, getTransaction } from '../services/blocks/queries'
import { changeTransaction, deleteEntry, enterTransaction } from '../services/transactions/changeTransactions'
import { countSimilar, listTransactions } from '../services/transactions/readTransactions'
import * as rules from '../services/transactions/rules'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'

const presentTransaction = ({ userId }: Owner, { booking, filing }: StoredTransaction, accounts: AccountRow[]): Transaction => {
  const { id, accountId, providerTxId = id, bookingDate, amountCents, counterparty, counterpartyIban, remittance, choice } = booking
  const { category, categorySource, propertyId, contractId, parts, splitKnown, repair, toReview, reason } = filing
  const { currency = 'EUR', sample = false } = accounts.find((account) => account._id === accountId) ?? {}
  return {
    id,
    userId,
    accountId,
    providerTxId,
    bookingDate,
    amountCents,
    currency,
    counterparty,
    counterpartyIban,
    remittance,
    category,
    categorySource,
    propertyId,
    contractId,
    parts: choice?.shares ? listPartsWithProperty(filing) : parts.map((part) => ({ category: part.category, amountCents: part.amountCents })),
    splitKnown,
    repair,
    toReview,
    reason,
    sample,
  }
}

const loadTransactionDetail = async (owner: Owner, id: string): Promise<TransactionDetail> => {
  const [transaction, accounts] = await Promise.all([getTransaction(owner, id), listAccounts(owner)])
  const { booking, filing } = transaction
  const chosen = Boolean(booking.accountId && booking.choice)
  return { ...presentTransaction(owner, transaction, accounts), chosen, ruleId: filing.ruleId, similarCount: await countSimilar(owner, transaction) }
}

export const list: Controller<'listTransactions'> = async ({ owner, query }) => {
  const [{ items, nextCursor }, accounts] = await Promise.all([listTransactions(owner, query), listAccounts(owner)])
  return { items: items.map((transaction) => presentTransaction(owner, transaction, accounts)), nextCursor }
}

export const get: Controller<'getTransaction'> = ({ owner, params }) => loadTransactionDetail(owner, params.id)

export const create: Controller<'createTransaction'> = async ({ owner, body, idempotency }) =>
  loadTransactionDetail(owner, await enterTransaction(owner, body, idempotency))

export const change: Controller<'changeTransaction'> = async ({ owner, params, body }) => {
  await changeTransaction(owner, params.id, body)
  return loadTransactionDetail(owner, params.id)
}

export const remove: Controller<'deleteTransaction'> = ({ owner, params }) => deleteEntry(owner, params.id).then(done)

const presentRule = (rule: RuleRow, transactionCount: number): Rule => {
  const { _id, counterparty, reference, incoming, choice, createdAt } = rule
  return { id: _id, counterparty, reference, incoming, ...choice, transactionCount, createdAt: createdAt.toISOString() }
}

export const listRules: Controller<'listRules'> = async ({ owner, query }) => {
  const { items, nextCursor } = pageFrom(await rules.listRules(owner), query)
  const transactionCounts = await countByLikeness(owner, items.map(({ likeness }) => likeness))
  return { items: items.map((rule) => presentRule(rule, transactionCounts.get(rule.likeness) ?? 0)), nextCursor }
}

export const removeRule: Controller<'deleteRule'> = ({ owner, params }) => rules.deleteRule(owner, params.id).then(done)
