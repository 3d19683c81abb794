import type { Wording } from './Wording'

export const notFound: Wording = {
  en: 'This does not exist, or has been deleted.',
  de: 'Das gibt es nicht, oder es wurde gelöscht.',
}

export const signInAgain: Wording = {
  en: 'Please sign in again.',
  de: 'Bitte melden Sie sich erneut an.',
}

export const accountDeleted: Wording = {
  en: 'Your account has been deleted.',
  de: 'Ihr Konto wurde gelöscht.',
}

export const checkInput: Wording = {
  en: 'Please check your entries.',
  de: 'Bitte prüfen Sie Ihre Eingaben.',
}

export const unreadableRequest: Wording = {
  en: 'The request could not be read. Send a JSON object in UTF-8.',
  de: 'Die Anfrage ist nicht lesbar. Erwartet wird ein JSON-Objekt in UTF-8.',
}

export const requestTooLarge: Wording = {
  en: 'The request is too large.',
  de: 'Die Anfrage ist zu groß.',
}

export const idempotencyKeyReused: Wording = {
  en: 'This has already been saved with other details.',
  de: 'Das wurde bereits mit anderen Angaben gespeichert.',
}

export const serverFault: Wording = {
  en: 'Something went wrong on our side. Please try again.',
  de: 'Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es noch einmal.',
}

export const tooManyBookings = (limit: number): Wording => ({
  en: `Your books can hold at most ${limit.toLocaleString('en')} transactions.`,
  de: `Es lassen sich höchstens ${limit.toLocaleString('de')} Umsätze speichern.`,
})

export const tooManyRows = (limit: number): Wording => ({
  en: `You can have at most ${limit.toLocaleString('en')} of these.`,
  de: `Davon lassen sich höchstens ${limit.toLocaleString('de')} anlegen.`,
})

export const onlyOwnEntries: Wording = {
  en: 'Only a payment that you entered by hand can be deleted.',
  de: 'Nur von Hand erfasste Zahlungen lassen sich löschen.',
}

export const accountStillConnected: Wording = {
  en: 'This account is still connected. Remove its bank connection first.',
  de: 'Dieses Konto ist noch verbunden. Entfernen Sie zuerst die Bankverbindung.',
}
