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
  Mandatsref: { holds: 'mandateId' },
  'Mandatsref.': { holds: 'mandateId' },
  Mandatsreferenz: { holds: 'mandateId', common: true },
  'Gläubiger-ID': { holds: 'creditorId' },
  'Glaeubiger-ID': { holds: 'creditorId' },
  Kundenreferenz: { common: true },
  mandatereference: { holds: 'mandateId' },
  creditorid: { holds: 'creditorId' },
  remittanceinformation: { holds: 'text' },
}

const TAGS = { ...CODES, ...LABELS }
const anyOf = (tags: Record<string, Tag>): string => Object.keys(tags).join('|').replaceAll('.', '\\.')
const ANY_TAG = new RegExp(`((?:${anyOf(CODES)})[+:]|(?:${anyOf(LABELS)}):)`)
const REFERENCE = /^(?:nicht angegeben|not provided|\S*)/i

/** Takes the known tags and their values out of a text. A reference is one word, unless the purpose has a tag of its own further on. */
export const splitTags = (tagged: string): { text: string, references: References } => {
  const [lead = '', ...pieces] = tagged.split(ANY_TAG)
  const found = pieces.flatMap((mark, index) => (index % 2 ? [] : [{ ...TAGS[mark.slice(0, -1)], value: pieces[index + 1]?.trim() ?? '' }]))
  const references: References = {}
  if (found.length === 1 && found[0]?.common) {
    return { text: tagged, references }
  }
  const purposeAt = found.findIndex(({ holds }) => holds === 'text')
  const kept = found.map(({ holds, value }, index) => {
    if (holds === 'text') {
      return value
    }
    const end = index < purposeAt || holds === 'ultimateParty' ? value.length : value.length - value.replace(REFERENCE, '').length
    if (holds) {
      references[holds] ||= value.slice(0, end).replace(/,$/, '')
    }
    return value.slice(end)
  })
  return { text: [lead, ...kept].join(' '), references }
}
