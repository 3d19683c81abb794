import type { Bank, BankProblem } from '@mietfluss/types'
import type { Wording } from './Wording'

/** Each says what the owner can do. */
export const problems: Record<BankProblem, Wording> = {
  consent_ended: {
    en: 'Your consent has ended. Renew it to get new transactions.',
    de: 'Ihre Freigabe ist beendet. Erneuern Sie sie, um neue Umsätze zu erhalten.',
  },
  rate_limited: {
    en: 'Your bank allows no more syncs for now. You need do nothing: we will try again later.',
    de: 'Ihre Bank erlaubt vorerst keine weiteren Abrufe. Sie müssen nichts tun, wir versuchen es später erneut.',
  },
  blocked: {
    en: 'Your bank has blocked access. Ask it to allow account information services, then try again.',
    de: 'Ihre Bank hat den Zugang gesperrt. Bitten Sie sie, Kontoinformationsdienste freizuschalten, und versuchen Sie es dann erneut.',
  },
  operator_fault: {
    en: 'The fault is on our side, so renewing will not help. Try again later, or import a statement meanwhile.',
    de: 'Der Fehler liegt bei uns, Erneuern hilft daher nicht. Versuchen Sie es später, oder importieren Sie bis dahin einen Kontoauszug.',
  },
  unreachable: {
    en: 'Your bank did not respond. Your saved data is unchanged; try again later.',
    de: 'Ihre Bank hat nicht geantwortet. Ihre gespeicherten Daten sind unverändert. Versuchen Sie es später erneut.',
  },
  account_unavailable: {
    en: 'Your bank does not share this account. If it is still open, renew the consent and select it at the bank.',
    de: 'Ihre Bank gibt dieses Konto nicht frei. Falls es noch besteht, erneuern Sie die Freigabe und wählen Sie es bei der Bank aus.',
  },
  unreadable: {
    en: 'Your bank sent data that could not be read. Try again later, or import a statement meanwhile.',
    de: 'Die Daten Ihrer Bank waren nicht lesbar. Versuchen Sie es später, oder importieren Sie bis dahin einen Kontoauszug.',
  },
  too_many_bookings: {
    en: 'These accounts have more transactions than your books can hold. Renew the consent and select fewer accounts.',
    de: 'Diese Konten haben mehr Umsätze, als sich speichern lassen. Erneuern Sie die Freigabe und wählen Sie weniger Konten aus.',
  },
}

export const unavailable: Record<NonNullable<Bank['unavailable']>, Wording> = {
  needs_pin: {
    en: 'This bank would need your PIN, which Mietfluss never asks for. Import a statement instead.',
    de: 'Diese Bank würde Ihre PIN verlangen, nach der Mietfluss nie fragt. Importieren Sie stattdessen einen Kontoauszug.',
  },
  not_supported: {
    en: 'This bank cannot be connected yet. Import a statement instead.',
    de: 'Diese Bank lässt sich noch nicht verbinden. Importieren Sie stattdessen einen Kontoauszug.',
  },
}

export const bankSilent: Wording = {
  en: 'The bank did not respond. Please try again in a moment.',
  de: 'Die Bank hat nicht geantwortet. Bitte versuchen Sie es gleich noch einmal.',
}

export const bankRefused: Wording = {
  en: 'The bank refused the request. Try again later, or import a statement.',
  de: 'Die Bank hat die Anfrage abgelehnt. Versuchen Sie es später, oder importieren Sie einen Kontoauszug.',
}

export const unknownCustomer: Wording = {
  en: 'The bank does not know this number.',
  de: 'Die Bank kennt diese Nummer nicht.',
}

export const foreignRedirect: Wording = {
  en: 'A consent can only return to the Mietfluss app.',
  de: 'Eine Freigabe kann nur zur Mietfluss-App zurückführen.',
}

export const consentSpent: Wording = {
  en: 'This link has expired or was already used. If your bank is not yet listed under Accounts in Mietfluss, connect it again.',
  de: 'Dieser Link ist abgelaufen oder wurde schon benutzt. Falls Ihre Bank in Mietfluss noch nicht unter „Konten“ steht, verbinden Sie sie erneut.',
}
