import { plainWords } from '../entries/words'
import type { DirectoryBank } from './DirectoryFile'

const GERMAN_IBAN = /^(?:IBAN)?DE\d\d(\d{0,8})/
const BLZ = /^(?:BLZ)?(\d{1,8})$/

/** What customers call their banks, and the Bundesbank's file does not. */
const NICKNAMES: [RegExp, string][] = [
  [/deutschekreditbank/, 'dkb'],
  [/hypovereinsbank/, 'hvb'],
  [/hamburgersparkasse/, 'haspa'],
  [/nassauischesparkasse/, 'naspa'],
  [/kreissparkasse/, 'ksk'],
  [/stadtsparkasse/, 'ssk'],
  [/sparkasse/, 'spk'],
  [/apotheker/, 'apobank'],
]

interface Spelling {
  words: string[]
  joined: string
}

const spellings = new WeakMap<DirectoryBank, Spelling>()
const collator = new Intl.Collator('de')

const spellingOf = (bank: DirectoryBank): Spelling => {
  let spelling = spellings.get(bank)
  if (!spelling) {
    const words = plainWords(`${bank.name} ${bank.city ?? ''}`)
    words.push(...NICKNAMES.filter(([name]) => name.test(words.join(''))).map(([, nickname]) => nickname))
    spelling = { words, joined: words.join('') }
    spellings.set(bank, spelling)
  }
  return spelling
}

/** Finds banks by name and town, BLZ, BIC or IBAN, whole or begun. Whole words come first, then A to Z. */
export const searchBanks = (banks: DirectoryBank[], query: string): DirectoryBank[] => {
  const typed = plainWords(query)
  const code = query.toUpperCase().replace(/[^\p{L}\d]/gu, '')
  const blz = (GERMAN_IBAN.exec(code) ?? BLZ.exec(code))?.[1]
  const bic = code.replace(/^BIC(?=.{8})/, '')

  const scoreOf = (bank: DirectoryBank): number => {
    if (blz !== undefined && [bank.blz, ...bank.formerBlz].some((own) => own?.startsWith(blz))) {
      return Number.MAX_SAFE_INTEGER
    }
    const { words, joined } = spellingOf(bank)
    if (typed.every((word) => joined.includes(word))) {
      return 2 + typed.filter((word) => words.includes(word)).length
    }
    return Number(bic.length >= 4 && Boolean(bank.bic?.padEnd(11, 'X').startsWith(bic)))
  }

  return banks.map((bank) => ({ bank, score: scoreOf(bank) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || collator.compare(a.bank.name, b.bank.name) || collator.compare(a.bank.city ?? '', b.bank.city ?? ''))
    .map(({ bank }) => bank)
}
