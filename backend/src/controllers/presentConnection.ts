import { dayAt } from '@mietfluss/core/calendar'
import type { BankProblem, Connection, Language } from '@mietfluss/types'
import type { Context } from '../Context'
import { problems } from '../lang/banks'
import type { ConnectionRow } from '../models/Connection'
import { isSyncing } from '../services/connections/lease'
import { daysLeft, statusOf } from '../services/connections/lifecycle'

export const presentProblem = (code: BankProblem | null, language: Language): Connection['problem'] =>
  code && { code, message: problems[code][language] }

export const presentConnection = (row: ConnectionRow, { clock }: Context, language: Language): Connection => {
  const { _id, userId, bankId, bankName, providerRef, sample, consentExpiresAt, findings } = row
  const status = statusOf(row, clock.today())
  const syncing = isSyncing(row)
  return {
    id: _id,
    userId,
    bankId,
    bankName,
    providerRef,
    sample,
    status,
    consentExpiresAt: consentExpiresAt.toISOString(),
    consentEndsOn: dayAt(consentExpiresAt),
    daysLeft: daysLeft(row, clock.today()),
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
    syncing,
    step: syncing ? row.step : 'done',
    findings,
    problem: presentProblem(status === 'expired' ? 'consent_ended' : row.problem, language),
  }
}
