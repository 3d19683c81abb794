/** What ISO 20022 purpose codes, and banks' own words for a kind of booking, say. */
export const CODE_WORDS = {
  rentCode: 'rent',
  incomeCode: 'sala, pens, bonu, payr, divd, lohn, gehalt, rente, bezüge',
  loanCode: 'loan, loar, holr, hlrp, ldas, darlehen*, darl, kreditrate*',
  taxCode: 'ptxp, estx',
  cardCode: 'ccrd, mcrd, posd, cwdl, idcp, dcrd, cdcd, cdcb, karten*, *automat, gaa, bargeld*, bankomat*, mastercard, visa',
  chargeCode: 'chrg, nchg, abschluss, kontoabschluss, entgeltabschluss, entgelt, entgelte, gebühr*',
  returnCode: 'updd, rrtn, nrti, retoure*, rücklast*, rückbelast*, rückgabe*, rückbuch*, storno*',
}

/** What stands before a number that stays the same from one bill to the next. */
export const REFERENCE_LABELS = [
  'kassenzeichen', 'buchungszeichen', 'aktenzeichen', 'kz', 'bz', 'az', 'fad', 'steuer', 'st', 'vertragskonto', 'vk', 'vertrag', 'vertrags',
  'kunden', 'kd', 'darlehen', 'darlehenskonto', 'darl', 'kredit', 'vs', 'versicherungsschein', 'police', 'polizze', 'objekt', 'obj', 'liegenschaft',
]

/** What owners call an account that they keep for letting. */
export const LETTING_ACCOUNT_NAME = /miet|haus(?!halt)|objekt|immo|wohnung|\brent|letting|propert/
