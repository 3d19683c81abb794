import { FIRST_LETTER_CODE, fold, listed, type Word } from './words'

/**
 * A vocabulary lists the terms of each topic, in any spelling of umlauts:
 * `miete` is that word alone, `miet*` also begins a compound, `*miete` also ends one, and `car loan` is a phrase.
 * A term that lies inside a longer one does not count, so `mietzins` is not `*zins`.
 */
export type Vocabulary<Topic extends string> = Record<Topic, string>

export interface Found<Topic> {
  /** Each topic with the words that raised it, as they are spelled. */
  topics: Map<Topic, string>
  /** The words that hold no term. */
  others: Word[]
}

interface Term<Topic> {
  topic: Topic
  /** Only a to z. */
  letters: string
  openStart: boolean
  openEnd: boolean
  /** Whether it may run over a space: a phrase, or a long word that someone has written apart. */
  spans: boolean
}

/** Nodes are numbered, and the root is 0. */
interface Trie<Topic> {
  /** The child of a node at index `node * ALPHABET_SIZE + letter`; 0 for none. */
  children: Uint32Array
  termsByNode: (Term<Topic>[] | undefined)[]
}

/** Terms with the same letters, whose last letter is at `endOffset` in the word at `endIndex`. */
interface Match<Topic> {
  terms: Term<Topic>[]
  endIndex: number
  endOffset: number
}

const MIN_LETTERS_TO_SPAN = 7
const ALPHABET_SIZE = 26

const parseTerms = <Topic extends string>(vocabulary: Vocabulary<Topic>): Term<Topic>[] =>
  (Object.entries(vocabulary) as [Topic, string][]).flatMap(([topic, list]) => listed(list).map((notation) => {
    const letters = notation.replace(/[* ]/g, '')
    const spans = notation.includes(' ') || letters.length >= MIN_LETTERS_TO_SPAN
    return { topic, letters, openStart: notation.startsWith('*'), openEnd: notation.endsWith('*'), spans }
  }))

const buildTrie = <Topic>(terms: Term<Topic>[]): Trie<Topic> => {
  const maxNodeCount = terms.reduce((count, { letters }) => count + letters.length, 1)
  const children = new Uint32Array(maxNodeCount * ALPHABET_SIZE)
  const termsByNode: Trie<Topic>['termsByNode'] = [undefined]
  for (const term of terms) {
    let node = 0
    for (const letter of term.letters) {
      const index = node * ALPHABET_SIZE + letter.charCodeAt(0) - FIRST_LETTER_CODE
      node = children[index] || termsByNode.push(undefined) - 1
      children[index] = node
    }
    termsByNode[node] = [...termsByNode[node] ?? [], term]
  }
  return { children: children.slice(0, termsByNode.length * ALPHABET_SIZE), termsByNode }
}

const getChild = <Topic>({ children }: Trie<Topic>, node: number, charCode: number): number => {
  const letter = charCode - FIRST_LETTER_CODE
  return letter >= 0 && letter < ALPHABET_SIZE ? children[node * ALPHABET_SIZE + letter] ?? 0 : 0
}

const selectTerms = <Topic>(terms: Term<Topic>[], endsWord: boolean, isInOneWord: boolean): Term<Topic>[] =>
  endsWord && isInOneWord ? terms : terms.filter(({ openEnd, spans }) => (openEnd || endsWord) && (spans || isInOneWord))

/** The longest terms that begin at `startOffset` in the word at `startIndex`. */
const findLongestMatch = <Topic>(trie: Trie<Topic>, words: Word[], startIndex: number, startOffset: number): Match<Topic> | null => {
  let longest: Match<Topic> | null = null
  let node = 0
  for (let index = startIndex; index < words.length; index += 1) {
    const letters = words[index]?.folded ?? ''
    for (let offset = index === startIndex ? startOffset : 0; offset < letters.length; offset += 1) {
      node = getChild(trie, node, letters.charCodeAt(offset))
      if (node === 0) {
        return longest
      }
      const candidates = trie.termsByNode[node]
      const terms = candidates && selectTerms(candidates, offset === letters.length - 1, index === startIndex)
      if (terms?.length) {
        longest = { terms, endIndex: index, endOffset: offset }
      }
    }
  }
  return longest
}

const endsAfter = <Topic>(match: Match<Topic>, other: Match<Topic>): boolean =>
  match.endIndex === other.endIndex ? match.endOffset > other.endOffset : match.endIndex > other.endIndex

/** Makes the function that finds a vocabulary's topics, in a time that does not grow with the vocabulary. */
export const createLexicon = <Topic extends string>(vocabulary: Vocabulary<Topic>): ((words: Word[]) => Found<Topic>) => {
  const terms = parseTerms(vocabulary)
  const atWordStart = buildTrie(terms)
  const insideWord = buildTrie(terms.filter(({ openStart }) => openStart))

  return (words) => {
    const topics = new Map<Topic, string>()
    const others: Word[] = []
    let latest: Match<Topic> | undefined
    words.forEach((word, index) => {
      for (let offset = 0; offset < word.folded.length; offset += 1) {
        const match = findLongestMatch(offset === 0 ? atWordStart : insideWord, words, index, offset)
        // A match that does not end after the latest one lies inside it.
        if (match && (!latest || endsAfter(match, latest))) {
          latest = match
          const spelled = match.endIndex === index ? word.spelled : words.slice(index, match.endIndex + 1).map((part) => part.spelled).join(' ')
          for (const { topic } of match.terms) {
            topics.set(topic, topics.get(topic) ?? spelled)
          }
        }
      }
      if (!latest || latest.endIndex < index) {
        others.push(word)
      }
    })
    return { topics, others }
  }
}

/** The words that a vocabulary lists as such, and not just as the part of a compound. */
export const wholeWordsOf = (vocabulary: Vocabulary<string>): Set<string> =>
  new Set(Object.values(vocabulary).flatMap((list) => listed(list)).map((term) => fold(term.replace(/\*/g, ''))))
