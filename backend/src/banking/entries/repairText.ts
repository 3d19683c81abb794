import { type References, splitTags } from './sepaTags'
import { tidy, truncateText } from './words'
import { joinLines, removeWrapSpaces } from './wrappedLines'

export interface RepairedText {
  remittance: string
  references: References
  /** The kind of booking, where the bank appended it to the text. */
  kind?: string
}

/** Ten times what the longest format holds. */
export const MAX_TEXT_LENGTH = 4000

const LINE_BREAK = /\r\n|[\r\n]|<br ?\/?>/i
const COMMERZBANK_LABEL = 'End-to-End-Ref'
const COMMERZBANK_KIND = /\s(SEPA-(?:BASIS|FIRMEN)LASTSCHRIFT(?: \p{Ll}+)?|\p{L}+lastschrift SEPA-\p{Lu}+-LASTSCHRIFT(?: \d)?|Dauerauftrag)\s*$/u
const COMDIRECT_REFERENCE = /(?:^| )Ref\. [A-Z\d]{12,}\/\d+\s*$/
/** Postbank's older exports label the references with plain words. */
const POSTBANK_REFERENCES = /^Referenz (.{1,40}?) (?:Verwendungszweck|Mandat (\S+) Einreicher-ID (\S+)) /

/** Commerzbank puts the counterparty on the first line, cut at 35 characters. */
const isNameLine = (line: string, name: string | null): boolean => line.trim() === name?.slice(0, 35).trim()

/** Tests first, because `replace` with a template is slow even without a match. */
const tagPostbankReferences = (text: string): string =>
  POSTBANK_REFERENCES.test(text) ? text.replace(POSTBANK_REFERENCES, 'EREF+$1 MREF+$2 CRED+$3 SVWZ+') : text

/** Gives back the text that the payer wrote, and apart from it what the banks added on the way. */
export const repairText = (written: string[], counterparty: string | null): RepairedText => {
  const whole = truncateText(written.join('\n'), MAX_TEXT_LENGTH)
  const labelled = whole.includes(COMMERZBANK_LABEL)
  const kind = labelled ? COMMERZBANK_KIND.exec(whole) : null
  const body = whole.slice(0, kind?.index)
  const lines = LINE_BREAK.test(body) ? body.split(LINE_BREAK) : [body]
  const nameLine = lines.length > 1 && isNameLine(lines[0] ?? '', counterparty) ? lines.shift() : undefined
  const joined = tagPostbankReferences(joinLines(lines))
  const { text, references } = splitTags(nameLine && !labelled ? `${nameLine} ${joined}` : joined)
  const reference = COMDIRECT_REFERENCE.exec(text)
  return { remittance: reference ? removeWrapSpaces(text.slice(0, reference.index)) : tidy(text), references, kind: kind?.[1] }
}
