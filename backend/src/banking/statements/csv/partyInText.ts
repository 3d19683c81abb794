import type { Side } from '../../entries/counterparty'
import { findIban } from '../../entries/findIban'
import type { Entry } from '../../entries/toBooking'
import { getLabelledValues, tidy } from '../../entries/words'
import { removeWrapSpaces } from '../../entries/wrappedLines'

/** The fields that a bank has concatenated into one text column. */
export interface TextFields extends Side, Pick<Entry, 'mandateId' | 'creditorId' | 'endToEndId'> {
  text: string
  /** The booking type. */
  kind?: string
}

const COMDIRECT_SIGNATURE = /Buchungstext: |Kto\/IBAN: | Ref\. /
const COMDIRECT_LABEL = /(Auftraggeber|Empfänger|Zahlungspflichtiger|Kto\/IBAN|BLZ\/BIC|Buchungstext):\s/
const PARTY_LABELS = ['Auftraggeber', 'Empfänger', 'Zahlungsempfänger', 'Zahlungspflichtiger']
const RAIFFEISEN_PURPOSE_LABELS = ['Verwendungszweck', 'Zahlungsreferenz', 'Kundendaten']
const RAIFFEISEN_LABEL = new RegExp(`(${[
  ...PARTY_LABELS.map((label) => `(?:IBAN |BIC |Urspr\\. )?${label}`),
  ...RAIFFEISEN_PURPOSE_LABELS, 'Auftraggeberreferenz', 'Empfänger-Kennung', 'Mandat',
].join('|')}):\\s`)

const TARGOBANK_PREFIX = /^[\p{L}-]*(?:lastschrift|gutschrift|überweisung|dauerauftrag|kartenzahlung) {3}/iu
const CREDITOR_ID = /^[A-Z]{2}\d\d[A-Z\d]{3}\d{8,}$/
/** A sequence number such as `VD/000000009`, an optional BIC, and the counterparty's IBAN. */
const BAWAG_FIELDS = /^(.*?)\b[A-Z]{2}\/\d{9}[\s|]+(?:[A-Z\d]{8,11} )?([A-Z]{2}\d\d[A-Z\d]{11,30})\b(.*)$/s
const SPARDA_FIELDS = /^(.{0,69}\S)SEPA-[\p{Lu}/-]+ ([A-Z]{3,4}\+ .*)$/su
const SPARDA_WIDTHS = { first: 53, rest: 54 }
const NAME_BIC_IBAN = /^(.{1,70}?) [A-Z]{6}[A-Z\d]{2}(?:[A-Z\d]{3})? ([A-Z]{2}\d\d[A-Z\d]{11,30})(?: |$)/
const COMMERZBANK_REFERENCES = / (?:End-to-End-Ref(?:\.|erenz)|Kundenreferenz):/
const FROM_OR_TO = /^(?:(?:payment|transfer|sent money|received money) (?:from|to)|(?:zahlung|überweisung|gutschrift) (?:von|an)|to) (\D{2,70})$/i

const HVB_TYPE = new RegExp(`^((?:SEPA[- ])?(?:${[
  '(?:ECHTZEIT)?GUTSCHRIFT', '(?:ECHTZEIT)?ÜBERWEISUNG', '(?:BASIS)?LASTSCHRIFT', 'DAUERAUFTRAG', 'EC-GAA/POS',
].join('|')}))(?: \\((?:AUSFÜHRUNG|DIRECT BANKING)\\)?)?(?: EMPFAENGER| IM AUFTR\\.V\\.)? `)
const HVB_PAYEE = /^(.{1,70}?) (?:\/|IBAN) ([A-Z]{2}\d\d[A-Z\d]{11,30})(?: BIC \S+)?(?: Order-Nr\. \d+)?(?: VERWENDUNGSZWECK)?(?: |$)/
const HVB_REFERENCE_LABEL = / (KUNDENREFERENZ|MANDATSREFERENZ|GLAEUBIGER-ID) /

const NAME_LENGTH = 35
const COMPANY = /^\S+\D*? (?:g?GmbH|mbH|AG|SE|KG|OHG|GbR|eG|UG|AöR|e\.V\.|a\.G\.|VVaG|Ltd\.?)(?: [&+] Co\.?(?: KG| OHG)?)?(?= |$)/i
const ASSOCIATION = /^(?:WEG|GdWE|\p{L}*gem(?:einschaft|\.)) \D+\d[\d\-/a-z]*(?= |$)/iu
/** Two words, with a title, a partner's first name or a particle where there is one. */
const PERSON = /^(?:(?:Dr\.|Prof\.) )*(?:\S+ (?:und|u\.|&|\+) )?(\S+)(?: (?:von|van|de|der|zu|für|fuer)(?= ))*(?: (?!\1 )[\p{L}'.-]+(?= |$))?/iu
const PURPOSE_WORD = / (?:\p{L}*miete|rent|hausgeld|wohngeld|nebenkosten\p{L}*|grundsteuer|abschlag|rechnung|\p{L}*darlehen\p{L}*|vertrag)(?: .*)?$/iu

/** Heuristic for a name with no delimiter after it. Callers keep the name in the text, since the result can be wrong. */
const guessName = (text: string): string => {
  const head = text.slice(0, 2 * NAME_LENGTH).replace(PURPOSE_WORD, '').slice(0, NAME_LENGTH)
  return (COMPANY.exec(head) ?? ASSOCIATION.exec(head) ?? PERSON.exec(head))?.[0] ?? ''
}

const parseComdirectText = (text: string): TextFields | null => {
  const [prefix, ...tokens] = text.split(COMDIRECT_LABEL)
  if (prefix || !COMDIRECT_SIGNATURE.test(text)) {
    return null
  }
  return {
    name: getLabelledValues(tokens, ...PARTY_LABELS)[0]?.split(' Ref. ')[0],
    iban: getLabelledValues(tokens, 'Kto/IBAN')[0],
    text: getLabelledValues(tokens, 'Buchungstext')[0] ?? text,
  }
}

/** The text before the first label is the booking type. */
const parseRaiffeisenText = (text: string): TextFields | null => {
  const [prefix = '', ...tokens] = text.split(RAIFFEISEN_LABEL)
  const [name] = getLabelledValues(tokens, ...PARTY_LABELS)
  if (prefix && !name) {
    return null
  }
  return {
    name,
    iban: getLabelledValues(tokens, ...PARTY_LABELS.map((label) => `IBAN ${label}`))[0],
    text: [prefix, ...getLabelledValues(tokens, ...RAIFFEISEN_PURPOSE_LABELS)].join(' '),
    mandateId: getLabelledValues(tokens, 'Mandat')[0],
    creditorId: getLabelledValues(tokens, 'Empfänger-Kennung')[0],
    endToEndId: getLabelledValues(tokens, 'Auftraggeberreferenz')[0],
  }
}

/** Three spaces separate the type, name, optional IBAN and purpose. A direct debit ends in end-to-end id, creditor id and mandate id. */
const parseTargobankText = (text: string): TextFields | null => {
  if (!TARGOBANK_PREFIX.test(text)) {
    return null
  }
  const fields = text.split(/ {3,}/).slice(1)
  const isDirectDebit = fields.length > 4 && CREDITOR_ID.test(fields.at(-2) ?? '') && !findIban(fields.at(-2) ?? '')
  const [endToEndId, creditorId, mandateId] = isDirectDebit ? fields.splice(-3) : []
  // The bank replaces punctuation with spaces, so a name can span two fields.
  const ibanIndex = fields.slice(0, 3).findIndex((field) => findIban(field) === field)
  return {
    name: fields.slice(0, Math.max(ibanIndex, 1)).join(' '),
    iban: fields[ibanIndex],
    text: fields.slice(Math.max(ibanIndex + 1, 1)).join(' '),
    endToEndId,
    creditorId,
    mandateId,
  }
}

const parseBawagText = (text: string): TextFields | null => {
  const [match, prefix = '', iban, suffix = ''] = BAWAG_FIELDS.exec(text) ?? []
  const details = suffix.replaceAll('|', ' ').trim()
  return match ? { name: guessName(details), iban, text: `${prefix.replaceAll('|', ' ')} ${details}` } : null
}

/** Sparda banks' older export has no separator between the name and the booking type. */
const parseSpardaText = (text: string): TextFields | null => {
  const [, name, taggedText] = (text.includes('+ ') && SPARDA_FIELDS.exec(removeWrapSpaces(text, SPARDA_WIDTHS))) || []
  return taggedText ? { name, text: taggedText } : null
}

/** The name, for outgoing transfers BIC and IBAN, the purpose with a space after every 35 characters, and the references. */
const parseCommerzbankText = (cell: string): TextFields | null => {
  const text = cell.replace(/^SEPA-ÜBERWEISUNG /, '')
  const referencesIndex = COMMERZBANK_REFERENCES.exec(text)?.index
  const getPurpose = (startIndex: number): string =>
    removeWrapSpaces(text.slice(startIndex, referencesIndex)) + text.slice(referencesIndex ?? text.length)
  const [party, name, iban] = NAME_BIC_IBAN.exec(text) ?? []
  if (party) {
    return { name, iban, text: getPurpose(party.length) }
  }
  const guessedName = referencesIndex ? guessName(text.slice(0, referencesIndex)) : ''
  return guessedName ? { name: guessedName, text: `${guessedName} ${getPurpose(guessedName.length)}` } : null
}

/** The booking type, the name, for outgoing transfers the IBAN, the purpose, and labelled references. Fees have no name. */
export const parseHypoVereinsbankText = (cell: string): TextFields => {
  const text = tidy(cell)
  const [prefix, kind] = HVB_TYPE.exec(text) ?? []
  if (!prefix) {
    return { text }
  }
  const [details = '', ...tokens] = text.slice(prefix.length).split(HVB_REFERENCE_LABEL)
  const [payee = '', name = guessName(details), iban] = HVB_PAYEE.exec(details) ?? []
  return {
    kind,
    name,
    iban: findIban(iban ?? '') ?? undefined,
    text: details.slice(payee.length),
    endToEndId: getLabelledValues(tokens, 'KUNDENREFERENZ')[0],
    mandateId: getLabelledValues(tokens, 'MANDATSREFERENZ')[0],
    creditorId: getLabelledValues(tokens, 'GLAEUBIGER-ID')[0]?.replaceAll(' ', ''),
  }
}

/** Extracts the counterparty from `text`, for files without a counterparty column. Contract detection groups by counterparty. */
export const parsePartyInText = (text: string): TextFields =>
  parseComdirectText(text) ?? parseTargobankText(text) ?? parseBawagText(text) ?? parseSpardaText(text) ?? parseCommerzbankText(text)
  ?? parseRaiffeisenText(text) ?? { name: FROM_OR_TO.exec(text)?.[1], text }
