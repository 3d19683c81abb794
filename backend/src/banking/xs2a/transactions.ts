import { addDays, dayAt } from '@mietfluss/core/calendar'
import { accountKey, asBankError, type BankError, type BankReport, type ListedAccount, SURE_HISTORY_DAYS } from '../BankProvider'
import { listAccounts } from './accounts'
import { readReport } from './report'
import type { Session } from './Session'

/** The days to fall back on. While the owner is there, asking again costs nothing, and may save a year of history. */
const shorterPeriods = ({ ownerIp }: Session): number[] => [...(ownerIp ? [729, 364] : []), SURE_HISTORY_DAYS]

/** Not every bank says PERIOD_INVALID: some blame the parameter or the consent, or send more than can be read. */
const refusesPeriod = (error: BankError): boolean =>
  error.problem !== 'consent_ended' && (error.details.status === 400 || error.hasCode(/^(PERIOD_INVALID|CONSENT_INVALID|TOO_LARGE)$/))

const readLongest = async (session: Session, account: ListedAccount, since: string): Promise<BankReport> => {
  try {
    return await readReport(session, account, since)
  } catch (error) {
    const today = dayAt(session.client.now())
    const later = shorterPeriods(session).map((days) => addDays(today, -days)).find((day) => day > since)
    if (later && refusesPeriod(asBankError(error)) && await session.mayRead()) {
      return readLongest(session, account, later)
    }
    throw error
  }
}

export const fetchTransactions = async (session: Session, account: ListedAccount, since: string): Promise<BankReport> => {
  try {
    return await readLongest(session, account, since)
  } catch (error) {
    const idIsStale = asBankError(error).hasCode(/^RESOURCE_(UNKNOWN|EXPIRED)$/) && await session.mayRead()
    const relisted = idIsStale && (await listAccounts(session)).find((listed) => accountKey(listed) === accountKey(account))
    if (relisted && relisted.id !== account.id) {
      return readLongest(session, relisted, since)
    }
    throw error
  }
}
