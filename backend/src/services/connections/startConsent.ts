import { APP_REDIRECT_URL, type ConsentRenewal } from '@mietfluss/types'
import { ConsentFailure, type ListedBank } from '../../banking/BankProvider'
import type { Context } from '../../Context'
import type { Owner } from '../../database/Owner'
import { tooManyAttempts } from '../../lang/auth'
import * as texts from '../../lang/banks'
import type { ConnectionRow } from '../../models/Connection'
import { ApiError, invalidFields, notFound } from '../../utils/ApiError'
import { lockBooks } from '../books/lockBooks'
import { awaitingReturn, consentErrorOf, PENDING_MINUTES } from './pendingConsents'

export const CONSENT_RETURN_PATH = '/consent/return'

const requireOwnApp = ({ settings }: Context, redirectUrl: string): void => {
  const isWebApp = URL.canParse(redirectUrl) && /^https?:/i.test(redirectUrl) && settings.webOrigins.includes(new URL(redirectUrl).origin)
  if (redirectUrl !== APP_REDIRECT_URL && !isWebApp) {
    throw invalidFields({ redirectUrl: texts.foreignRedirect })
  }
}

/** Each start is a call under the operator's certificate, which a bank may throttle for all owners. */
const limitOpenConsents = async ({ context, pendingConsents }: Owner): Promise<void> => {
  const allowed = context.settings.limits.openConsents || Infinity
  if (await pendingConsents.count({ expiresAt: { $gte: context.clock.now() } }) >= allowed) {
    throw new ApiError(429, 'too_many_attempts', tooManyAttempts(PENDING_MINUTES * 60))
  }
}

/** People type such numbers in groups, as their bank prints them. */
const readCustomerNumber = ({ customerNumber: wanted }: ListedBank, typed = ''): string | undefined => {
  if (!wanted) {
    return undefined
  }
  const fitting = [typed, typed.replace(/[\s./-]/g, '').toUpperCase()]
    .find((number) => /^[ -~]+$/.test(number) && new RegExp(wanted.pattern).test(number))
  if (!fitting) {
    throw invalidFields({ customerNumber: wanted.hint })
  }
  return fitting
}

/** Returns undefined after a change of the encryption key, so that the owner is asked for the number again. */
const decryptCustomerNumber = async ({ cipher }: Context, connection?: ConnectionRow): Promise<string | undefined> =>
  (connection?.sealedCustomerNumber ? cipher.open<string>(connection.sealedCustomerNumber).catch(() => undefined) : undefined)

const refusalOfStart = (context: Context, bankId: string, error: unknown): ApiError => {
  if (error instanceof ConsentFailure && error.reason === 'unknown_customer') {
    return invalidFields({ customerNumber: texts.unknownCustomer })
  }
  if (error instanceof ConsentFailure && error.reason === 'needs_pin') {
    return new ApiError(400, 'bank_unavailable', texts.unavailable.needs_pin)
  }
  const code = consentErrorOf(context, bankId, error)
  return new ApiError(502, code, code === 'timeout' ? texts.bankSilent : texts.bankRefused)
}

/** Gives the bank's page to send the owner to. An earlier consent stays as it is until the new one is finished. */
export const startConsent = async (owner: Owner, bankId: string, input: ConsentRenewal, ip: string, renewed?: ConnectionRow): Promise<string> => {
  const { context } = owner
  requireOwnApp(context, input.redirectUrl)
  const bank = context.bankProvider.findBank(bankId)
  if (!bank && !renewed) {
    throw notFound()
  }
  if (!bank || bank.unavailable) {
    throw new ApiError(400, 'bank_unavailable', texts.unavailable[bank?.unavailable ?? 'not_supported'])
  }
  const customerNumber = readCustomerNumber(bank, input.customerNumber ?? await decryptCustomerNumber(context, renewed))
  await limitOpenConsents(owner)

  const visit = await context.bankProvider.startConsent(bankId, context.settings.publicUrl + CONSENT_RETURN_PATH, { ip, customerNumber })
    .catch((error: unknown) => Promise.reject(refusalOfStart(context, bankId, error)))
  const pending = {
    ...await awaitingReturn(context, visit),
    bankId,
    bankName: bank.name,
    sample: bank.sample,
    sealedCustomerNumber: customerNumber ? await context.cipher.seal(customerNumber) : null,
    connectionId: renewed?._id ?? null,
    redirectUrl: input.redirectUrl,
    granted: null,
  }
  await lockBooks(owner, (books) => books.pendingConsents.insert(pending))
  return visit.url
}

export const startRenewal = async (owner: Owner, id: string, input: ConsentRenewal, ip: string): Promise<string> => {
  const connection = await owner.connections.get({ _id: id })
  return startConsent(owner, connection.bankId, input, ip, connection)
}
