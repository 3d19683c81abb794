import type { Side } from '../../entries/counterparty'
import { closeSeams } from '../../entries/wrappedLines'

interface TextWithParty extends Side {
  text: string
}

const COMDIRECT_LABEL = /(Auftraggeber|Empfänger|Kto\/IBAN|BLZ\/BIC|Buchungstext):\s/
const NAME_BIC_IBAN = /^(.{1,70}?) [A-Z]{6}[A-Z\d]{2}(?:[A-Z\d]{3})? ([A-Z]{2}\d\d[A-Z\d]{11,30})(?: |$)/
const COMMERZBANK_REFERENCES = / (?:End-to-End-Ref\.|Kundenreferenz):/
const FROM_OR_TO = /^(?:(?:payment|transfer|sent money|received money) (?:from|to)|(?:zahlung|überweisung|gutschrift) (?:von|an)|to) (\D{2,70})$/i

const NAME_LENGTH = 35
const FIRM = /^\D*? (?:g?GmbH|mbH|AG|SE|KG|OHG|GbR|eG|UG|AöR|e\.V\.|a\.G\.|VVaG|Ltd\.?)(?: [&+] Co\.?(?: KG| OHG)?)?(?= |$)/i
const ASSOCIATION = /^(?:WEG|GdWE|\p{L}*gem(?:einschaft|\.)) \D+\d[\d\-/a-z]*(?= |$)/iu
/** Two words, with a title, a partner's first name or a particle where there is one. */
const PERSON = /^(?:(?:Dr\.|Prof\.) )*(?:\S+ (?:und|u\.|&|\+) )?(\S+)(?: (?:von|van|de|der|zu|für|fuer)(?= ))*(?: (?!\1 )[\p{L}'.-]+(?= |$))?/iu
const PURPOSE_WORD = / (?:\p{L}*miete|rent|hausgeld|wohngeld|nebenkosten\p{L}*|grundsteuer|abschlag|rechnung|\p{L}*darlehen\p{L}*|vertrag)(?: .*)?$/iu

const fromLabels = (text: string): TextWithParty | null => {
  const [lead, ...pieces] = text.split(COMDIRECT_LABEL)
  const after = (label: string): string | undefined => (pieces.includes(label) ? pieces[pieces.indexOf(label) + 1] : undefined)
  const name = (after('Auftraggeber') ?? after('Empfänger'))?.split(' Ref. ')[0]
  return lead || pieces.length === 0 ? null : { name, iban: after('Kto/IBAN'), text: after('Buchungstext') ?? text }
}

/** Nothing marks where the name ends. It is told by its form, and stays in the text in case that is wrong. */
const guessName = (text: string): string => {
  const head = text.slice(0, 2 * NAME_LENGTH).replace(PURPOSE_WORD, '').slice(0, NAME_LENGTH)
  return (FIRM.exec(head) ?? ASSOCIATION.exec(head) ?? PERSON.exec(head))?.[0] ?? ''
}

/** Commerzbank: the name, for own transfers BIC and IBAN, the purpose with a space after every 35 characters, and the references. */
const fromLeadingName = (text: string): TextWithParty | null => {
  const referencesAt = COMMERZBANK_REFERENCES.exec(text)?.index
  const purposeFrom = (start: number): string => closeSeams(text.slice(start, referencesAt)) + text.slice(referencesAt ?? text.length)
  const [party, name, iban] = NAME_BIC_IBAN.exec(text) ?? []
  if (party) {
    return { name, iban, text: purposeFrom(party.length) }
  }
  const guessed = referencesAt ? guessName(text.slice(0, referencesAt)) : ''
  return guessed ? { name: guessed, text: `${guessed} ${purposeFrom(guessed.length)}` } : null
}

/** For files without a column for the other party, since contracts are found by who pays. */
export const partyInText = (text: string): TextWithParty => fromLabels(text) ?? fromLeadingName(text) ?? { name: FROM_OR_TO.exec(text)?.[1], text }
