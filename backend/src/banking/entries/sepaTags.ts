import { findIban } from './findIban'

export type References = Partial<Record<'endToEndId' | 'mandateId' | 'creditorId' | 'purposeCode' | 'ultimateParty' | 'iban', string>>

interface Tag {
  /** Where its value goes. Without one, the value is dropped. */
  holds?: keyof References | 'text'
  /** People type this too, so it counts as the bank's only beside another tag. */
  common?: true
}

/** Written `EREF+` by the standard and `EREF: ` by cooperative banks. */
const CODES: Record<string, Tag> = {
  SVWZ: { holds: 'text' },
  EREF: { holds: 'endToEndId' },
  MREF: { holds: 'mandateId' },
  CRED: { holds: 'creditorId' },
  PURP: { holds: 'purposeCode' },
  ABWA: { holds: 'ultimateParty' },
  ABWE: { holds: 'ultimateParty' },
  IBAN: { holds: 'iban', common: true },
  BIC: { common: true },
  ...Object.fromEntries(['KREF', 'BREF', 'RREF', 'DEBT', 'COAM', 'OAMT', 'MDAT', 'SQTP', 'ORCR', 'ORMR', 'DDAT'].map((code) => [code, {}])),
}

/** Followed by a colon. */
const LABELS: Record<string, Tag> = {
  'End-to-End-Ref.': { holds: 'endToEndId' },
  'End-to-End-Referenz': { holds: 'endToEndId' },
  Mandatsref: { holds: 'mandateId' },
  'Mandatsref.': { holds: 'mandateId' },
  Mandatsreferenz: { holds: 'mandateId', common: true },
  'Gläubiger-ID': { holds: 'creditorId' },
  'Glaeubiger-ID': { holds: 'creditorId' },
  'ID des Auftraggebers': { holds: 'creditorId' },
  Kundenreferenz: { common: true },
  mandatereference: { holds: 'mandateId' },
  creditorid: { holds: 'creditorId' },
  remittanceinformation: { holds: 'text' },
}

const TAGS = { ...CODES, ...LABELS }
const anyOf = (tags: Record<string, Tag>): string => Object.keys(tags).join('|').replaceAll('.', '\\.')
const ANY_TAG = new RegExp(`((?:${anyOf(CODES)})[+:]|(?:${anyOf(LABELS)}):)`)
/** SEPA's 35 characters, and a space from a line wrap. */
const MAX_REFERENCE_LENGTH = 36
const REFERENCE = /^(?:nicht angegeben|not provided|\S*)/i

/** The length of the reference at the start of `value`. An IBAN can contain spaces, and the next line can follow it without one. */
const getReferenceLength = (value: string, holds: Tag['holds']): number => {
  const iban = holds === 'iban' && findIban(value)
  const ibanMatch = iban && value.replaceAll(' ', '').startsWith(iban) ? new RegExp(`^(?: *\\S){${iban.length}}`).exec(value) : null
  return (ibanMatch ?? REFERENCE.exec(value))?.[0].length ?? 0
}

/** Takes the known tags and their values out of a text. A reference is one word, unless the purpose is known to be elsewhere. */
export const splitTags = (tagged: string): { text: string, references: References } => {
  const references: References = {}
  if (!ANY_TAG.test(tagged)) {
    return { text: tagged, references }
  }
  const [lead = '', ...pieces] = tagged.split(ANY_TAG)
  const found = pieces.filter((_, index) => index % 2 === 0).map((mark, index) => {
    const tag = TAGS[mark.slice(0, -1)]
    return { holds: tag?.holds, common: tag?.common, value: pieces[2 * index + 1]?.trim() ?? '' }
  })
  if (found.length === 1 && found[0]?.common) {
    return { text: tagged, references }
  }
  const purposeIndex = found.findIndex(({ holds }) => holds === 'text')
  const kept = found.map(({ holds, common, value }, index) => {
    if (holds === 'text') {
      return value
    }
    const isBetweenTags = lead.trim() !== '' && !common && index < found.length - 1 && value.length <= MAX_REFERENCE_LENGTH
    const end = index < purposeIndex || isBetweenTags || holds === 'ultimateParty' ? value.length : getReferenceLength(value, holds)
    if (holds) {
      references[holds] ||= value.slice(0, end).replace(/,$/, '')
    }
    return value.slice(end)
  })
  return { text: [lead, ...kept].join(' '), references }
}
