import type * as en from '../en'

export const privacy: typeof en.privacy = {
  title: 'Datenschutz',
  controller: 'Wer verantwortlich ist',
  noOperator: 'Der Betreiber dieses Servers hat keine Kontaktdaten hinterlegt. Läuft Mietfluss auf Ihrem eigenen Rechner, sind Sie das selbst, und Ihre Daten bleiben dort.',
  handling: 'Wie wir mit Ihren Daten umgehen',
  topics: {
    stored: {
      title: 'Was wir speichern',
      text: 'Ihre E-Mail-Adresse und Einstellungen, Ihre Immobilien und Verträge sowie Kontostände und Umsätze der Konten, die Sie verbinden oder importieren, samt Namen und IBAN der Zahler und Empfänger.',
    },
    purpose: {
      title: 'Wozu',
      text: 'Nur um Ihren Cashflow zu zeigen, Ihre Mieten zu prüfen und die gewählten Mitteilungen zu senden (Art. 6 Abs. 1 lit. b DSGVO). Umsätze werden nach festen Regeln auf unserem Server sortiert. Sie können jedes Ergebnis korrigieren.',
    },
    bank: {
      title: 'Zugriff auf Ihre Bank',
      text: 'Nur lesend, nach PSD2, für jeweils höchstens %{days} Tage. Ihr Bankpasswort und Ihre PIN sehen wir nie. Entfernen Sie eine Verbindung unter Konten, ist die Freigabe widerrufen.',
    },
    others: {
      title: 'Wer sonst beteiligt ist',
      text: 'Es gibt kein Tracking, keine Analyse und keine Werbung. E-Mails laufen über den Mailserver des Betreibers. Apple oder Google erfahren nur dann von Ihrer Nutzung, wenn Sie sich darüber anmelden.',
    },
    security: {
      title: 'Wie wir sie schützen',
      text: 'Daten werden verschlüsselt übertragen, Bankfreigaben verschlüsselt gespeichert und Ihr Passwort nur als Hash. Dieses Gerät behält eine Kopie für die Offline-Ansicht, bis Sie sich abmelden.',
    },
    retention: {
      title: 'Wie lange wir sie speichern',
      text: 'Bis Sie Ihr Konto löschen. Das wirkt sofort. Ist eine Bank dann nicht erreichbar, behalten wir für höchstens 30 Tage nur das, was der Widerruf der Freigabe braucht.',
    },
    rights: {
      title: 'Ihre Rechte',
      text: 'Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Übertragbarkeit und Widerspruch (Art. 15–21 DSGVO) und können sich bei einer Aufsichtsbehörde beschweren. Export und Löschung finden Sie in den Einstellungen.',
    },
  },
}
