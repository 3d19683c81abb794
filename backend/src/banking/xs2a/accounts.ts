import { asBankError, BankError, type ListedAccount } from '../BankProvider'
import { readAmount, signedBy } from '../entries/amount'
import { readIban, readName } from '../entries/counterparty'
import { isInCurrency } from '../entries/readJsonEntries'
import { listAt, textAt, valueAt } from '../entries/tree'
import { read } from './call'
import type { Session } from './Session'

/** In order of preference. An available balance is never taken, since it can include the overdraft. */
const BALANCE_TYPES = ['interimBooked', 'closingBooked', 'expected']

export const accountPath = ({ id }: ListedAccount): string => `/v1/accounts/${encodeURIComponent(id)}`

/** The best of the `balances` in an answer; the latest where a type comes for several days. */
export const balanceIn = (body: unknown, currency: string): number | null => {
  const usable = listAt(body, 'balances').flatMap((balance) => {
    const rank = BALANCE_TYPES.indexOf(textAt(balance, 'balanceType') ?? '')
    const cents = readAmount(valueAt(balance, 'balanceAmount', 'amount'))
    const own = isInCurrency(textAt(balance, 'balanceAmount', 'currency'), currency) && valueAt(balance, 'creditLimitIncluded') !== true
    const day = textAt(balance, 'referenceDate') ?? ''
    return rank >= 0 && cents !== null && own ? [{ rank, day, cents: signedBy(cents, textAt(balance, 'creditDebitIndicator')) }] : []
  })
  return usable.sort((a, b) => a.rank - b.rank || b.day.localeCompare(a.day))[0]?.cents ?? null
}

export const listAccounts = async (session: Session): Promise<ListedAccount[]> => {
  const listed = valueAt((await read(session, '/v1/accounts')).json, 'accounts')
  if (!Array.isArray(listed)) {
    throw new BankError('unreadable', 'The bank sent no list of accounts')
  }
  return listed.flatMap((account: unknown) => {
    const id = textAt(account, 'resourceId')
    const currency = textAt(account, 'currency')?.trim().toUpperCase() ?? 'EUR'
    if (!id || textAt(account, 'status') === 'deleted') {
      return []
    }
    return [{
      id,
      currency,
      iban: readIban(textAt(account, 'iban')),
      name: readName(textAt(account, 'displayName') ?? textAt(account, 'name') ?? textAt(account, 'product')),
      ownerName: readName(textAt(account, 'ownerName')),
      balanceCents: balanceIn(account, currency),
    }]
  })
}

/** A balance is not worth a second try, and its failure stops nothing. */
export const fetchAccounts = async (session: Session): Promise<ListedAccount[]> => {
  const accounts = await listAccounts(session)
  for (const account of accounts) {
    const reply = await read({ ...session, mayRead: async () => false }, `${accountPath(account)}/balances`).catch(asBankError)
    if (!(reply instanceof BankError)) {
      account.balanceCents = balanceIn(reply.json, account.currency) ?? account.balanceCents
    }
  }
  return accounts
}
