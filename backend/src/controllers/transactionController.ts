import type { Rule, Transaction, TransactionDetail } from '@mietfluss/types'
import type { Owner } from '../database/Owner'
import type { AccountRow } from '../models/Account'
import type { RuleRow } from '../models/choices'
import { readFiling } from '../models/storedFiling'
import { listAccounts } from '../services/accounts'
import { changeTransaction, deleteEntry, enterTransaction } from '../services/transactions/changeTransactions'
import { countSimilar, type ListedTransaction, listTransactions } from '../services/transactions/readTransactions'
import * as rules from '../services/transactions/rules'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'

const presentTransaction = (row: ListedTransaction, accounts: AccountRow[]): Transaction => {
  const { _id, userId, accountId, providerTxId = _id, bookingDate, amountCents, counterparty, counterpartyIban, remittance, choice } = row
  const { category, categorySource, propertyId, contractId, parts, splitKnown, repair, toReview, reason } = readFiling(row)
  const { currency = 'EUR', sample = false } = accounts.find((account) => account._id === accountId) ?? {}
  return {
    id: _id,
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
    parts: choice?.shares ? parts : parts.map((part) => ({ category: part.category, amountCents: part.amountCents })),
    splitKnown,
    repair,
    toReview,
    reason,
    sample,
  }
}

const detailOf = async (owner: Owner, id: string): Promise<TransactionDetail> => {
  const [row, accounts] = await Promise.all([owner.transactions.get({ _id: id }), listAccounts(owner)])
  const chosen = Boolean(row.accountId && row.choice)
  return { ...presentTransaction(row, accounts), chosen, ruleId: readFiling(row).ruleId, similarCount: await countSimilar(owner, row) }
}

export const list: Controller<'listTransactions'> = async ({ owner, query }) => {
  const [{ items, nextCursor }, accounts] = await Promise.all([listTransactions(owner, query), listAccounts(owner)])
  return { items: items.map((row) => presentTransaction(row, accounts)), nextCursor }
}

export const get: Controller<'getTransaction'> = ({ owner, params }) => detailOf(owner, params.id)

export const create: Controller<'createTransaction'> = async ({ owner, body, idempotency }) =>
  detailOf(owner, await enterTransaction(owner, body, idempotency))

export const change: Controller<'changeTransaction'> = async ({ owner, params, body }) => {
  await changeTransaction(owner, params.id, body)
  return detailOf(owner, params.id)
}

export const remove: Controller<'deleteTransaction'> = ({ owner, params }) => deleteEntry(owner, params.id).then(done)

const presentRule = (rule: RuleRow, transactionCount: number): Rule => {
  const { _id, counterparty, reference, incoming, choice, createdAt } = rule
  return { id: _id, counterparty, reference, incoming, ...choice, transactionCount, createdAt: createdAt.toISOString() }
}

export const listRules: Controller<'listRules'> = async ({ owner, query }) => {
  const { items, nextCursor } = pageFrom(await rules.listRules(owner), query)
  const transactionCounts = await rules.countTransactionsByLikeness(owner, items)
  return { items: items.map((rule) => presentRule(rule, transactionCounts.get(rule.likeness) ?? 0)), nextCursor }
}

export const removeRule: Controller<'deleteRule'> = ({ owner, params }) => rules.deleteRule(owner, params.id).then(done)
