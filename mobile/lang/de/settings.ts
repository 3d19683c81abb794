import type * as en from '../en'

export const settings: typeof en.settings = {
  profile: { title: 'Ihr Profil', memberSince: 'Dabei seit %{month}', name: 'Name (optional)' },
  alerts: { title: 'Mitteilungsarten', detail: 'Fehlende Miete, Freigaben und Abruffehler' },
  books: 'Ihre Buchhaltung',
  report: { title: 'Jahresbericht', detail: 'Die Zahlen für Ihre Steuererklärung' },
  rules: { title: 'Regeln', detail: 'Ihre Korrekturen für ähnliche Umsätze' },
  app: 'App und Sicherheit',
  language: 'Sprache',
  passwordDetail: 'Meldet Sie auf anderen Geräten ab',
  lock: {
    title: 'App-Sperre',
    detail: 'Gesicht, Fingerabdruck oder Gerätecode',
    locked: 'Mietfluss ist gesperrt',
    unlock: 'Entsperren',
    prompt: 'Mietfluss entsperren',
    disabled: 'Die App-Sperre ist aus: Ihr Gerät hat keinen Code mehr.',
  },
  data: 'Ihre Daten',
  export: { title: 'Meine Daten exportieren', detail: 'Alles Gespeicherte als JSON-Datei' },
  privacyDetail: 'Ihre Daten und Rechte nach der DSGVO',
  delete: {
    title: 'Konto und Daten löschen',
    detail: 'Widerruft auch jede Bankfreigabe',
    question: 'Ihr Mietfluss-Konto und alle Daten löschen?',
    warning: 'Ihre Immobilien, Umsätze und Verträge werden gelöscht, und jede Bankfreigabe wird widerrufen. Das lässt sich nicht rückgängig machen. Exportieren Sie Ihre Daten vorher, wenn Sie sie behalten möchten.',
    confirm: 'Alles löschen',
    doneTitle: 'Ihr Konto wurde gelöscht',
    done: 'Ihre Daten sind von unserem Server und von diesem Gerät entfernt. War eine Bank nicht erreichbar, versuchen wir den Widerruf noch bis zu 30 Tage lang.',
    appleHint: 'Falls Sie sich mit Apple angemeldet haben, entfernen Sie Mietfluss auch in Ihrem Apple Account unter „Mit Apple anmelden“.',
  },
  signOut: 'Abmelden',
}
