import type { CodePurpose } from '../models/auth'
import type { Wording } from './Wording'

export const emailTaken: Wording = {
  en: 'There is already an account for this address. Sign in, or reset your password.',
  de: 'Für diese Adresse gibt es bereits ein Konto. Melden Sie sich an oder setzen Sie Ihr Passwort zurück.',
}

export const wrongCredentials: Wording = {
  en: 'The e-mail address or the password is wrong.',
  de: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
}

export const wrongPassword: Wording = {
  en: 'This is not your current password.',
  de: 'Das ist nicht Ihr aktuelles Passwort.',
}

export const wrongCode: Wording = {
  en: 'This code is wrong or no longer valid. Check it, or ask for a new one.',
  de: 'Dieser Code ist falsch oder nicht mehr gültig. Prüfen Sie ihn oder fordern Sie einen neuen an.',
}

export const identityRefused: Wording = {
  en: 'This sign-in could not be verified. Please try again.',
  de: 'Diese Anmeldung ließ sich nicht bestätigen. Bitte versuchen Sie es noch einmal.',
}

export const identityWithoutEmail: Wording = {
  en: 'This sign-in shared no e-mail address. Please sign up with your address and a password.',
  de: 'Bei dieser Anmeldung wurde keine E-Mail-Adresse übermittelt. Bitte registrieren Sie sich mit Adresse und Passwort.',
}

export const providerNotOffered: Wording = {
  en: 'This server does not offer this way of signing in.',
  de: 'Dieser Server bietet diese Art der Anmeldung nicht an.',
}

export const providerUnreachable: Wording = {
  en: 'The sign-in service cannot be reached. Please try again later.',
  de: 'Der Anmeldedienst ist nicht erreichbar. Bitte versuchen Sie es später noch einmal.',
}

export const mailNotSent: Wording = {
  en: 'The e-mail could not be sent. Please try again later, or tell the operator of this server.',
  de: 'Die E-Mail ließ sich nicht senden. Bitte versuchen Sie es später noch einmal oder wenden Sie sich an den Betreiber dieses Servers.',
}

export const tooManyAttempts = (seconds: number): Wording => {
  const minutes = Math.ceil(seconds / 60)
  const wait = (locale: string): string => {
    const relative = new Intl.RelativeTimeFormat(locale)
    return minutes > 90 ? relative.format(Math.ceil(minutes / 60), 'hour') : relative.format(minutes, 'minute')
  }
  return {
    en: `Too many attempts. Please try again ${wait('en')}.`,
    de: `Zu viele Versuche. Bitte versuchen Sie es ${wait('de')} noch einmal.`,
  }
}

export const codeSubjects: Record<CodePurpose, Wording> = {
  confirmEmail: { en: 'Mietfluss: Confirm your e-mail address', de: 'Mietfluss: Bestätigen Sie Ihre E-Mail-Adresse' },
  resetPassword: { en: 'Mietfluss: Reset your password', de: 'Mietfluss: Setzen Sie Ihr Passwort zurück' },
}

const codeUses: Record<CodePurpose, Wording> = {
  confirmEmail: { en: 'confirm your e-mail address', de: 'Ihre E-Mail-Adresse zu bestätigen' },
  resetPassword: { en: 'choose a new password', de: 'ein neues Passwort zu wählen' },
}

export const codeText = (purpose: CodePurpose, code: string, minutes: number): Wording => ({
  en: `Enter this code in Mietfluss to ${codeUses[purpose].en}:\n\n${code}\n\n`
    + `It is valid for ${minutes} minutes. Do not pass it on. If you did not ask for it, you can ignore this e-mail.`,
  de: `Geben Sie diesen Code in Mietfluss ein, um ${codeUses[purpose].de}:\n\n${code}\n\n`
    + `Er gilt ${minutes} Minuten. Geben Sie ihn nicht weiter. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.`,
})
