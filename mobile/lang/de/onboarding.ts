import type * as en from '../en'

export const onboarding: typeof en.onboarding = {
  step: 'Schritt %{number} von %{total}',
  steps: { bank: 'Bank', property: 'Immobilie', review: 'Verträge' },
  skip: 'Später',
  nextProperty: 'Weiter: Immobilie anlegen',
  nextReview: 'Weiter: Verträge prüfen',
  finish: 'Zu meinem Portfolio',
  bank: {
    headline: 'Verbinden Sie Ihre Bank',
    intro: 'Wir finden Mieten, Darlehen und Hausgeld in Ihren Umsätzen. Sie laden nichts hoch.',
    meaning: 'Was Ihre Freigabe bedeutet',
    readOnly: { title: 'Nur Lesezugriff', text: 'Wir lesen Kontostände und Umsätze. Geld bewegen können wir nie.' },
    limited: { title: '%{days} Tage gültig', text: 'Wir erinnern Sie %{notice} Tage vor Ablauf. Sie können jederzeit widerrufen.' },
    noLogin: { title: 'Wir sehen Ihre Zugangsdaten nie', text: 'Sie melden sich direkt bei Ihrer Bank an, über den regulierten PSD2-Zugang.' },
    choose: 'Meine Bank wählen',
    another: 'Weitere Bank verbinden',
    added: { one: 'Ihr Bankkonto wurde hinzugefügt.', other: '%{count} Bankkonten wurden hinzugefügt.' },
  },
  property: {
    headline: 'Was vermieten Sie?',
    intro: 'Ein Name genügt. Die Adresse hilft uns, Ihre Umsätze zuzuordnen.',
    yours: 'Ihre Immobilien',
    add: 'Immobilie anlegen',
    another: 'Weitere Immobilie anlegen',
    meaning: 'Das sehen Sie je Immobilie',
    cashFlow: { title: 'Den eigenen Cashflow', text: 'Miete, Hausgeld, Kosten, Zinsen und Tilgung, Monat für Monat.' },
    rent: { title: 'Die Mieten auf einen Blick', text: 'Bezahlt, erwartet oder überfällig, für jede Einheit.' },
    report: { title: 'Einen Jahresbericht', text: 'Die Zahlen für Ihre Steuererklärung, als PDF oder Tabelle.' },
  },
}
