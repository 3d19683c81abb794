import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import type { Refusal, RefusalCode } from '../banking/statements/Refusal'
import type { Wording } from './Wording'

const MEGABYTES = MAX_STATEMENT_BYTES / 1024 / 1024

const CAUSES: Record<RefusalCode, (refusal: Refusal) => Wording> = {
  file_required: () => ({
    en: 'Please choose one statement file.',
    de: 'Bitte wählen Sie eine Datei mit Kontoumsätzen.',
  }),
  file_too_large: () => ({
    en: `The file is larger than ${MEGABYTES} MB, packed or unpacked. Export a shorter period at a time.`,
    de: `Die Datei ist gepackt oder entpackt größer als ${MEGABYTES} MB. Exportieren Sie jeweils einen kürzeren Zeitraum.`,
  }),
  too_many_rows: () => ({
    en: 'The file has too many entries for one import. Export a shorter period at a time.',
    de: 'Die Datei hat zu viele Einträge für einen Import. Exportieren Sie jeweils einen kürzeren Zeitraum.',
  }),
  file_empty: () => ({
    en: 'The file is empty. Download it from your bank again.',
    de: 'Die Datei ist leer. Laden Sie sie erneut bei Ihrer Bank herunter.',
  }),
  file_is_pdf: () => ({
    en: 'PDF statements cannot be imported. In your online banking, export the transactions as CSV, camt or MT940.',
    de: 'PDF-Auszüge lassen sich nicht importieren. Exportieren Sie die Umsätze im Online-Banking als CSV, camt oder MT940.',
  }),
  file_is_spreadsheet: () => ({
    en: 'This is a spreadsheet or other office file. Save it as CSV, and import that.',
    de: 'Das ist eine Tabellen- oder andere Office-Datei. Speichern Sie sie als CSV und importieren Sie diese Datei.',
  }),
  unknown_format: () => ({
    en: 'This is not a statement that Mietfluss can read. It takes camt, MT940, and CSV with a header row that names date and amount.',
    de: 'Diese Datei kann Mietfluss nicht lesen. Möglich sind camt, MT940 und CSV mit einer Kopfzeile, die Datum und Betrag nennt.',
  }),
  broken_zip: () => ({
    en: 'The ZIP archive is damaged or has a password. Download it again, or unpack it first.',
    de: 'Das ZIP-Archiv ist beschädigt oder hat ein Passwort. Laden Sie es erneut herunter oder entpacken Sie es zuerst.',
  }),
  broken_xml: ({ line }) => ({
    en: `The XML is damaged, cut off or no camt in line ${line}. Download the file from your bank again.`,
    de: `Das XML ist in Zeile ${line} beschädigt, abgeschnitten oder kein camt. Laden Sie die Datei erneut bei Ihrer Bank herunter.`,
  }),
  broken_quotes: ({ line }) => ({
    en: `A quotation mark in line ${line} is not closed.`,
    de: `In Zeile ${line} wird ein Anführungszeichen nicht geschlossen.`,
  }),
  broken_row: ({ line }) => ({
    en: `Line ${line} does not have the fields that it should. A separator may have slipped into a text or an amount.`,
    de: `Zeile ${line} hat nicht die erwarteten Felder. Vielleicht steht ein Trennzeichen in einem Text oder Betrag.`,
  }),
  cut_off: ({ line }) => ({
    en: `The statement is incomplete at line ${line}. Download it from your bank again.`,
    de: `Der Auszug ist bei Zeile ${line} unvollständig. Laden Sie ihn erneut bei Ihrer Bank herunter.`,
  }),
  balance_mismatch: ({ line }) => ({
    en: `The transactions do not add up to the closing balance in line ${line}. Download the file from your bank again.`,
    de: `Die Umsätze ergeben nicht den Schlusssaldo in Zeile ${line}. Laden Sie die Datei erneut bei Ihrer Bank herunter.`,
  }),
  no_day_column: ({ line }) => ({
    en: `The header in line ${line} has no column for the date. Name that column “Booking date”.`,
    de: `Die Kopfzeile in Zeile ${line} hat keine Spalte für das Datum. Nennen Sie diese Spalte „Buchungstag“.`,
  }),
  no_amount_column: ({ line }) => ({
    en: `The header in line ${line} has no column for the amount. Name that column “Amount”.`,
    de: `Die Kopfzeile in Zeile ${line} hat keine Spalte für den Betrag. Nennen Sie diese Spalte „Betrag“.`,
  }),
  repeated_column: ({ line, value }) => ({
    en: `The header in line ${line} has two different columns called “${value}”. Rename or delete one of them.`,
    de: `Die Kopfzeile in Zeile ${line} hat zwei verschiedene Spalten „${value}“. Benennen Sie eine um oder löschen Sie sie.`,
  }),
  no_bookings: () => ({
    en: 'The file holds no booked transactions. Check the period that you exported.',
    de: 'Die Datei enthält keine gebuchten Umsätze. Prüfen Sie den exportierten Zeitraum.',
  }),
  unreadable_day: ({ line, value }) => ({
    en: value ? `The date “${value}” in line ${line} cannot be read.` : `The date in line ${line} is missing.`,
    de: value ? `Das Datum „${value}“ in Zeile ${line} ist nicht lesbar.` : `In Zeile ${line} fehlt das Datum.`,
  }),
  ambiguous_day: ({ line, value }) => ({
    en: `The date “${value}” in line ${line} could have the day or the month first. Save the dates like 31.12.2026 or 2026-12-31.`,
    de: `Beim Datum „${value}“ in Zeile ${line} kann der Tag oder der Monat vorn stehen. Speichern Sie die Daten wie 31.12.2026.`,
  }),
  unreadable_amount: ({ line, value }) => ({
    en: value ? `The amount “${value}” in line ${line} cannot be read.` : `The amount in line ${line} is missing.`,
    de: value ? `Der Betrag „${value}“ in Zeile ${line} ist nicht lesbar.` : `In Zeile ${line} fehlt der Betrag.`,
  }),
  ambiguous_amount: ({ line, value }) => ({
    en: `The amount “${value}” in line ${line} could have thousands or decimals. Save the amounts with two decimal places.`,
    de: `Der Betrag „${value}“ in Zeile ${line} kann Tausender oder Nachkommastellen meinen. Speichern Sie Beträge mit zwei Nachkommastellen.`,
  }),
  unreadable_direction: ({ line }) => ({
    en: `Line ${line} does not say whether its amount is a debit or a credit.`,
    de: `In Zeile ${line} fehlt die Angabe, ob der Betrag im Soll oder im Haben steht.`,
  }),
  unreadable_currency: ({ line, value }) => ({
    en: `“${value}” in line ${line} is not the account’s currency.`,
    de: `„${value}“ in Zeile ${line} ist nicht die Währung des Kontos.`,
  }),
  iban_required: () => ({
    en: 'The file does not name its account. Please enter the account’s IBAN.',
    de: 'Die Datei nennt ihr Konto nicht. Bitte geben Sie die IBAN des Kontos ein.',
  }),
  several_accounts: () => ({
    en: 'The file holds several accounts that cannot be told apart by IBAN. Export one account at a time.',
    de: 'Die Datei enthält mehrere Konten, die sich keiner IBAN zuordnen lassen. Exportieren Sie jedes Konto einzeln.',
  }),
}

export const refusalText = (refusal: Refusal): Wording => {
  const { en, de } = CAUSES[refusal.code](refusal)
  const place = refusal.member ? `${refusal.member}: ` : ''
  return { en: place + en, de: place + de }
}
