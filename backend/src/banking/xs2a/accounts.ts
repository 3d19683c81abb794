import { accountKey, asBankError, BankError, type ListedAccount } from '../BankProvider'
import { readIban, readName } from '../entries/counterparty'
import { textAt, valueAt } from '../entries/tree'
import { balanceIn } from './balance'
import { read } from './call'
import type { Session } from './Session'

export const accountPath = ({ id }: ListedAccount): string => `/v1/accounts/${encodeURIComponent(id)}`

/** Without an IBAN an account is known by its name, so two of one name are numbered, lest their bookings mix. */
const toldApart = (account: ListedAccount, index: number, all: ListedAccount[]): ListedAccount => {
  const namesakes = all.slice(0, index).filter((earlier) => accountKey(earlier) === accountKey(account)).length
  return account.iban ? account : { ...account, name: (account.name ?? account.currency) + (namesakes > 0 ? ` ${namesakes + 1}` : '') }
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
  }).map(toldApart)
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
