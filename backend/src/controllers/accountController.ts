import { gapsBetween, mergeRanges } from '@mietfluss/core/calendar'
import type { Account, Language } from '@mietfluss/types'
import type { AccountRow } from '../models/Account'
import * as accounts from '../services/accounts'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'
import { presentProblem } from './presentConnection'

const present = (row: AccountRow, language: Language): Account => {
  const { _id, userId, connectionId, bankName, iban, name, currency, balanceCents, propertyId, sample, unreadableCount } = row
  const covered = mergeRanges(row.coverage)
  return {
    id: _id,
    userId,
    connectionId,
    bankName,
    ibanMasked: iban ? `${iban.slice(0, 2)}•• •••• •••• ${iban.slice(-4)}` : '',
    name,
    currency,
    balanceCents,
    propertyId,
    sample,
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
    dataFrom: covered[0]?.from ?? null,
    dataUntil: covered.at(-1)?.to ?? null,
    gaps: gapsBetween(covered),
    unreadableCount,
    problem: presentProblem(row.problem, language),
  }
}

export const list: Controller<'listAccounts'> = async ({ owner, query, language }) =>
  pageFrom((await accounts.listAccounts(owner)).map((row) => present(row, language)), query)

export const change: Controller<'changeAccount'> = async ({ owner, params, body, language }) =>
  present(await accounts.assignAccount(owner, params.id, body.propertyId), language)

export const remove: Controller<'deleteAccount'> = ({ owner, params }) => accounts.deleteAccount(owner, params.id).then(done)
