/**
 * What banks call their columns, best name first. Case, punctuation, the spelling of umlauts, a trailing number
 * ("Verwendungszweck 2") and a trailing currency ("Betrag in EUR") do not matter.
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
  ],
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
  currency: ['Währung', 'Kontowährung', 'Zahlungswährung', 'Whg', 'WKZ', 'Currency', 'Account Currency', 'Payment Currency', 'Ccy'],
  balance: [
    'Saldo nach Buchung', 'Saldo', 'Kontostand', 'Kontosaldo', 'Kontostand nach Buchung', 'Balance', 'Running Balance', 'Account Balance',
  ],
  status: ['Status', 'Buchungsstatus', 'Umsatzstatus', 'State', 'Transaction Status', 'Info'],

  party: [
    'Begünstigter/Zahlungspflichtiger', 'Name Zahlungsbeteiligter', 'Zahlungsbeteiligter', 'Auftraggeber/Empfänger',
    'Empfänger/Auftraggeber', 'Auftraggeber/Begünstigter', 'Begünstigter/Auftraggeber', 'Empfänger/Zahlungspflichtiger',
    'Zahlungspflichtiger/Empfänger', 'Sender/Empfänger', 'Empfänger/Sender', 'Absender/Empfänger', 'Empfänger/Absender',
    'Begünstigter/Absender', 'Empfänger/Auftraggeber Name', 'Zahlungsempfänger/Auftraggeber', 'Auftraggeber/Zahlungsempfänger',
    'Partnername', 'Partner', 'Zahlungspartner', 'Geschäftspartner', 'Transaktionspartner', 'Gegenpartei', 'Gegenseite',
    'Name Gegenkonto', 'Gegenkonto Name', 'Gegenkonto Inhaber', 'Counterparty Name', 'Payee/Payer', 'Payer/Payee',
    'Beneficiary/Originator', 'Sender/Recipient', 'Sender or Recipient', 'Name', 'Counterparty', 'Other Party',
  ],
  payer: [
    'Zahlungspflichtige*r', 'Auftraggeber', 'Auftraggeber*in', 'Auftraggebername', 'Name Auftraggeber', 'Absender', 'Zahler', 'Sender',
    'Sender Name', 'Payer', 'Payer Name', 'Debtor', 'Debtor Name', 'Originator',
  ],
  payee: [
    'Zahlungsempfänger*in', 'Zahlungsempfänger', 'Empfänger', 'Empfänger*in', 'Empfängername', 'Name Empfänger', 'Begünstigter', 'Payee',
    'Payee Name', 'Recipient', 'Recipient Name', 'Beneficiary', 'Beneficiary Name', 'Creditor', 'Creditor Name', 'Händler', 'Merchant',
  ],
  ultimateParty: ['Abweichender Empfänger', 'Abweichender Auftraggeber'],
  partyIban: [
    'IBAN Zahlungsbeteiligter', 'Partner IBAN', 'IBAN Partner', 'IBAN Zahlungspartner', 'IBAN Gegenkonto', 'Gegenkonto IBAN',
    'Gegen-IBAN', 'IBAN Gegenseite', 'IBAN Gegenpartei', 'Gegenkonto', 'Empfänger/Auftraggeber IBAN', 'IBAN Auftraggeber/Empfänger',
    'Counterparty IBAN', 'Counterparty Account', 'Counterparty Account Number', 'Counterparty',
  ],
  payerIban: ['Auftraggeberkonto', 'Auftraggeber IBAN', 'IBAN Auftraggeber', 'Sender IBAN', 'Payer IBAN', 'Debtor IBAN'],
  payeeIban: [
    'Empfängerkonto', 'Empfänger IBAN', 'IBAN Empfänger', 'Zahlungsempfänger IBAN', 'Payee IBAN', 'Payee Account Number',
    'Recipient IBAN', 'Beneficiary IBAN', 'Creditor IBAN',
  ],
  /** The owner's at some banks and the other party's at others. */
  eitherIban: [
    'IBAN', 'Kontonummer/IBAN', 'IBAN/Kontonummer', 'IBAN/Konto-Nr.', 'Konto/IBAN', 'Kontonummer', 'Konto-Nr.', 'Konto', 'Account Number',
    'Account',
  ],

  purpose: [
    'Verwendungszweck', 'Verwendungszweckzeile', 'Vorgang/Verwendungszweck', 'VWZ', 'Zweck', 'Zahlungsgrund', 'Zahlungszweck',
    'Zahlungsreferenz', 'Betreff', 'Mitteilung', 'Mitteilungen', 'Payment Reference', 'Payment Details', 'Remittance Information',
    'Remittance', 'Purpose', 'Payment Purpose', 'Memo', 'Message', 'Reference', 'Referenz',
  ],
  description: [
    'Beschreibung', 'Umsatztext', 'Buchungs-Details', 'Buchungs-Info', 'Buchungsinformation', 'Umsatzdetails', 'Text', 'Description',
    'Transaction Description', 'Transaction Details', 'Details', 'Narrative',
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
    'Kundenreferenz (End-to-End)', 'End-to-End-Referenz', 'End-to-End-ID', 'End-to-End Reference', 'Kundenreferenz', 'Customer Reference',
  ],

  ownIban: [
    'IBAN Auftragskonto', 'Auftragskonto', 'IBAN Kontoinhaber', 'Eigene IBAN', 'Eigenes Konto', 'Inhaberkonto', 'Konto-IBAN',
    'Wallet-IBAN', 'Own IBAN', 'Account IBAN',
  ],
  accountName: ['Bezeichnung Auftragskonto', 'Eigener Kontoname', 'Kontoname', 'Kontobezeichnung', 'Own Account Name', 'Account Name'],
  bankName: ['Bankname Auftragskonto'],
} satisfies Record<string, string[]>

export type Role = keyof typeof COLUMN_NAMES
