import type * as en from '../en'

export const auth: typeof en.auth = {
  headline: 'Wissen, was Ihre Immobilien wirklich einbringen.',
  subline: 'Mieten, Kosten und Darlehen, direkt aus Ihren Bankkonten.',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Mindestens %{length} Zeichen.',
  signIn: 'Anmelden',
  or: 'oder',
  withGoogle: 'Weiter mit Google',
  newHere: 'Neu bei Mietfluss?',
  sessionEnded: 'Sie wurden abgemeldet. Bitte melden Sie sich erneut an.',
  accountDeleted: 'Ihr Konto wurde gelöscht.',
  signUp: {
    title: 'Konto erstellen',
    headline: 'Willkommen bei Mietfluss',
    intro: 'In wenigen Minuten sehen Sie, was jede Ihrer Immobilien einbringt.',
    submit: 'Konto erstellen',
    privacy: 'Kein Tracking, keine Werbung. Sie können Ihre Daten jederzeit exportieren oder löschen.',
    readPrivacy: 'Hinweise zum Datenschutz',
  },
  code: { label: 'Sechsstelliger Code', send: 'Code senden', resend: 'Neuen Code senden', resent: 'Ein neuer Code ist unterwegs.' },
  forgot: {
    title: 'Passwort vergessen?',
    headline: 'Code per E\u2011Mail erhalten',
    intro: 'Wir senden Ihnen einen Code, mit dem Sie ein neues Passwort wählen können.',
    sent: 'Wenn es zu %{email} ein Konto gibt, ist ein Code unterwegs. Bitte sehen Sie auch im Spam-Ordner nach.',
  },
  newPassword: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    intro: 'Sie bleiben hier angemeldet und werden auf allen anderen Geräten abgemeldet.',
    current: 'Bisheriges Passwort',
    label: 'Neues Passwort',
    submit: 'Passwort speichern',
    saved: 'Ihr neues Passwort ist gespeichert.',
  },
}
