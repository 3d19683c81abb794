/** Returns every pair of one of `firstWords` and one of `secondWords`, in both orders. */
const combineWords = (firstWords: string[], secondWords: string[]): string[] =>
  secondWords.flatMap((second) => firstWords.flatMap((first) => [`${first} ${second}`, `${second} ${first}`]))

const GERMAN_PAYERS = ['Zahlungspflichtiger', 'Auftraggeber', 'Absender', 'Zahler', 'Sender']
const GERMAN_PAYEES = ['Zahlungsempfänger', 'Empfänger', 'Begünstigter']
const ENGLISH_PAYERS = ['Payer', 'Debtor', 'Originator']
const ENGLISH_PAYEES = ['Payee', 'Recipient', 'Beneficiary', 'Creditor']
const PAYERS = [...GERMAN_PAYERS, ...ENGLISH_PAYERS]
const PAYEES = [...GERMAN_PAYEES, ...ENGLISH_PAYEES]
/** "Empfänger/Zahlungspflichtiger" must rank above "Auftraggeber/Zahlungsempfänger", which is the owner in older Volksbank exports. */
const PARTIES = [
  ...combineWords(GERMAN_PAYEES, GERMAN_PAYERS), ...combineWords(ENGLISH_PAYEES, [...ENGLISH_PAYERS, 'Sender']),
  'Zahlungsbeteiligter', 'Partner', 'Zahlungspartner', 'Geschäftspartner', 'Transaktionspartner', 'Gegenpartei', 'Gegenseite', 'Other Party',
]
const ACCOUNTS = ['IBAN', 'IBAN/Kto.Nr.', 'Konto', 'Kontonummer', 'Account', 'Account Number']

/**
 * What banks call their columns, best name first. Case, punctuation, the spelling of umlauts, gender suffixes, articles,
 * "oder", a trailing number ("Verwendungszweck 2") and a trailing currency ("Betrag in EUR") do not matter.
 */
export const COLUMN_NAMES = {
  day: [
    'Buchungstag', 'Buchungsdatum', 'Buchung', 'Gebucht am', 'Buch.-Tag', 'Buch.-Datum', 'Datum der Buchung', 'Datum des Abschlusses',
    'Booking Date', 'Book Date', 'Booked', 'Booked on', 'Booked at', 'Date booked', 'Posting Date', 'Post Date', 'Posted Date',
    'Date posted', 'Posted Transactions Date', 'Completed Date', 'Date completed', 'Date completed (UTC)', 'Settlement Date (local)',
    'Settlement Date (UTC)', 'Settlement Date', 'Entry Date', 'Datum', 'Date', 'Transaction Date', 'Transaktionsdatum', 'Umsatzdatum',
    'Umsatztag', 'Ausführungsdatum', 'Durchführungsdatum', 'Abschlussdatum', 'Zahlungsdatum', 'Payment Date', 'Execution Date',
    'Belegdatum', 'Datum/Zeit', 'Date/Time', 'Tag',
  ],
  valueDay: [
    'Wertstellung', 'Wertstellungsdatum', 'Wertstellungstag', 'Wertstellung (Valuta)', 'Valuta', 'Valutadatum', 'Valutatag', 'Wert',
    'Value Date', 'Interest Date',
  ],
  /** Only Revolut has this, and only its fees come on top of the amount. */
  startDay: ['Started Date', 'Datum des Beginns'],
  amount: [
    'Betrag', 'Umsatz', 'Buchungsbetrag', 'Umsatzbetrag', 'Zahlungsbetrag', 'Transaktionsbetrag', 'Betrag in Kontowährung', 'Amount',
    'Transaction Amount', 'Payment Amount', 'Total Amount (incl. VAT)', 'Total Amount', 'Net Amount', 'Netto', 'Net', 'Value', 'Summe',
    'Bedrag',
  ],
  /** The amount in a table that has no other amount column. Elsewhere these name the direction and the value date. */
  fallbackAmount: ['Soll/Haben', 'Wert'],
  debit: [
    'Soll', 'Sollbetrag', 'Betrag Soll', 'Umsatz Soll', 'Belastung', 'Belastungen', 'Ausgang', 'Ausgänge', 'Ausgabe', 'Ausgaben',
    'Auszahlung', 'Abbuchung', 'Abgang', 'Zahlungsausgang', 'Geldausgang', 'Ausgehender Betrag', 'Lastschrift', 'Debit', 'Debits',
    'Debit Amount', 'Paid out', 'Money out', 'Out', 'Outflow', 'Withdrawal', 'Withdrawals',
  ],
  credit: [
    'Haben', 'Habenbetrag', 'Betrag Haben', 'Umsatz Haben', 'Gutschrift', 'Gutschriften', 'Eingang', 'Eingänge', 'Einnahme', 'Einnahmen',
    'Einzahlung', 'Zugang', 'Zahlungseingang', 'Geldeingang', 'Eingehender Betrag', 'Credit', 'Credits', 'Credit Amount', 'Paid in',
    'Money in', 'In', 'Inflow', 'Deposit', 'Deposits',
  ],
  direction: [
    'Soll/Haben', 'Haben/Soll', 'S/H', 'H/S', 'Soll/Haben-Kennzeichen', 'S/H-Kennzeichen', 'Debit/Credit', 'Credit/Debit', 'D/C', 'C/D',
    'Dr/Cr', 'Cr/Dr', 'Credit Debit Indicator', 'Debit Credit Indicator', 'CdtDbtInd', 'Richtung', 'Direction',
  ],
  fee: ['Fee', 'Gebühr'],
  currency: ['Währung', 'Kontowährung', 'Buchungswährung', 'Zahlungswährung', 'Whg', 'WKZ', 'Currency', 'Account Currency', 'Payment Currency', 'Ccy'],
  balance: [
    'Saldo nach Buchung', 'Saldo', 'Kontostand', 'Kontosaldo', 'Kontostand nach Buchung', 'Balance', 'Running Balance', 'Account Balance',
  ],
  status: ['Status', 'Buchungsstatus', 'Umsatzstatus', 'State', 'Transaction Status', 'Booking Status', 'Info'],
  pendingFlag: ['Vormerkbuchung', 'Vorgemerkt', 'Pending'],

  party: [...PARTIES, ...combineWords([...PARTIES, 'Gegenkonto', 'Counterparty'], ['Name']), 'Gegenkonto Inhaber', 'Name', 'Naam', 'Counterparty'],
  payer: [...PAYERS, ...combineWords(PAYERS, ['Name'])],
  payee: [...PAYEES, ...combineWords(PAYEES, ['Name']), 'Händler', 'Merchant'],
  ultimateParty: ['Abweichender Empfänger', 'Abweichender Auftraggeber', 'Abweichender Zahlungsempfänger'],
  partyIban: [...combineWords([...PARTIES, 'Gegenkonto', 'Counterparty'], ACCOUNTS), 'Gegen-IBAN', 'Gegenkonto', 'Tegenrekening', 'Counterparty'],
  payerIban: combineWords(PAYERS, ACCOUNTS),
  payeeIban: combineWords(PAYEES, ACCOUNTS),
  /** The owner's at some banks and the other party's at others. */
  eitherIban: [
    'IBAN', 'Kontonummer/IBAN', 'IBAN/Kontonummer', 'IBAN/Konto-Nr.', 'Konto/IBAN', 'Kontonummer', 'Konto-Nr.', 'Konto', 'Account Number',
    'IBAN/Account Number', 'Account', 'Rekening',
  ],

  purpose: [
    'Verwendungszweck', 'Verwendungszweckzeile', 'Vorgang/Verwendungszweck', 'VWZ', 'Zweck', 'Zahlungsgrund', 'Zahlungszweck',
    'Zahlungsreferenz', 'Betreff', 'Mitteilung', 'Mitteilungen', 'Payment Reference', 'Payment Details', 'Remittance Information',
    'Remittance', 'Purpose', 'Payment Purpose', 'Reason', 'Memo', 'Message', 'Reference', 'Referenz',
  ],
  purposeContinuation: ['Weitere Verwendungszwecke'],
  description: [
    'Beschreibung', 'Umsatztext', 'Buchungs-Details', 'Buchungs-Info', 'Buchungsinformation', 'Umsatzdetails', 'Text', 'Description',
    'Transaction Description', 'Transaction Details', 'Details', 'Narrative', 'Transaktionsbeschreibung', 'Umsatzbeschreibung', 'Omschrijving',
  ],
  /** The kind of booking where there is a purpose beside it, and else the whole text. */
  bookingText: ['Buchungstext', 'Transaktions-Text', 'Booking Text', 'Posting Text'],
  kind: [
    'Umsatzart', 'Vorgang', 'Buchungsart', 'Transaktionsart', 'Transaktionstyp', 'Zahlungsart', 'Art', 'Typ', 'Transaction Type',
    'Booking Type', 'Type',
  ],
  mandateId: ['Mandatsreferenz', 'Mandats ID', 'Mandatsnummer', 'Mandate Reference', 'Mandate ID'],
  creditorId: ['Gläubiger-ID', 'Gläubiger-Identifikationsnummer', 'Creditor ID'],
  endToEndId: [
    'Kundenreferenz (End-to-End)', 'End-to-End-Referenz', 'End-to-End-ID', 'End-to-End-Identifikation', 'End-to-End Reference',
    'Kundenreferenz', 'Customer Reference',
  ],

  ownIban: [
    'IBAN Auftragskonto', 'Auftragskonto', 'IBAN Kontoinhaber', 'Eigene IBAN', 'Eigenes Konto', 'Inhaberkonto', 'Konto-IBAN',
    'IBAN Auftraggeberkonto', 'Wallet-IBAN', 'Own IBAN', 'Account IBAN',
  ],
  accountName: ['Bezeichnung Auftragskonto', 'Eigener Kontoname', 'Kontoname', 'Kontobezeichnung', 'Own Account Name', 'Account Name'],
  bankName: ['Bankname Auftragskonto'],
} satisfies Record<string, string[]>

export type Role = keyof typeof COLUMN_NAMES
