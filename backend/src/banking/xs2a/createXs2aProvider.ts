import { addDays, dayAt } from '@mietfluss/core/calendar'
import { CONSENT_DAYS } from '@mietfluss/types'
import { type BankAccess, BankError, type BankProvider, type ListedBank } from '../BankProvider'
import type { DirectoryBank } from '../directory/DirectoryFile'
import type { Xs2aProfile } from '../directory/Profile'
import { searchBanks } from '../directory/searchBanks'
import { fetchAccounts } from './accounts'
import { type ClientOptions, createClient } from './createClient'
import { finishConsent } from './finishConsent'
import { revokeConsent } from './revokeConsent'
import type { Consent, Session } from './Session'
import { startConsent } from './startConsent'
import { fetchTransactions } from './transactions'

export interface Xs2aOptions extends ClientOptions {
  banks: () => DirectoryBank[]
}

const toListedBank = ({ profile, formerBlz, ...bank }: DirectoryBank): ListedBank => ({
  ...bank,
  unavailable: 'unavailable' in profile ? profile.unavailable : null,
  customerNumber: 'unavailable' in profile ? null : profile.customerNumber ?? null,
})

/** Reads accounts over the Berlin Group's NextGenPSD2 interface (XS2A 1.3). */
export const createXs2aProvider = ({ banks, ...options }: Xs2aOptions): BankProvider => {
  const client = createClient(options)
  const bankOf = (bankId: string): DirectoryBank | undefined => banks().find(({ id }) => id === bankId)

  const profileOf = (bankId: string): Xs2aProfile => {
    const bank = bankOf(bankId)
    if (!bank || 'unavailable' in bank.profile) {
      throw new BankError('operator_fault', `The directory has no interface for the bank ${bankId}`)
    }
    return { ...bank.profile, baseUrl: bank.profile.baseUrl.replace('{blz}', bank.blz ?? '').replace(/\/$/, '') }
  }

  const resume = (access: BankAccess): Session => {
    const consent = JSON.parse(access.ref) as Consent
    const save = (): Promise<void> => {
      access.ref = JSON.stringify(consent)
      return access.keep(access.ref)
    }
    return { client, profile: profileOf(consent.bankId), consent, ownerIp: access.ownerIp, save, mayRead: access.mayRead }
  }

  return {
    listBanks: (query) => searchBanks(banks(), query).map(toListedBank),
    findBank: (bankId) => {
      const bank = bankOf(bankId)
      return bank ? toListedBank(bank) : null
    },
    startConsent: async (bankId, redirectUrl, { ip, customerNumber }) => {
      const consent: Consent = { bankId, redirectUrl, customerNumber, askedUntil: addDays(dayAt(client.now()), CONSENT_DAYS) }
      return startConsent({ client, profile: profileOf(bankId), consent, ownerIp: ip, save: async () => {}, mayRead: async () => true })
    },
    finishConsent: async (code, access) => finishConsent(resume(access), code),
    fetchAccounts: async (access) => fetchAccounts(resume(access)),
    fetchTransactions: async (account, since, access) => fetchTransactions(resume(access), account, since),
    revoke: async (access) => revokeConsent(resume(access)),
  }
}
