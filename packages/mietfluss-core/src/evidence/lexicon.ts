import { fold, listed, type Word } from './words'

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

interface Match<Topic> {
  topic: Topic
  start: number
  end: number
}

const MIN_LETTERS_TO_SPAN = 7
const ALPHABET_SIZE = 26
const FIRST_LETTER_CODE = 'a'.charCodeAt(0)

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

const liesInside = <Topic>(inner: Match<Topic>, outer: Match<Topic>): boolean =>
  outer.start <= inner.start && inner.end <= outer.end && outer.end - outer.start > inner.end - inner.start

/** Makes the function that finds a vocabulary's topics, in a time that does not grow with the vocabulary. */
export const lexiconOf = <Topic extends string>(vocabulary: Vocabulary<Topic>): ((words: Word[]) => Found<Topic>) => {
  const terms = parseTerms(vocabulary)
  const atWordStart = buildTrie(terms)
  const insideWord = buildTrie(terms.filter(({ openStart }) => openStart))

  return (words) => {
    const wordAt: number[] = []
    let letters = ''
    for (const [index, { folded }] of words.entries()) {
      letters += folded
      while (wordAt.length < letters.length) {
        wordAt.push(index)
      }
    }

    const matches: Match<Topic>[] = []
    for (let start = 0; start < letters.length; start += 1) {
      const trie = start > 0 && wordAt[start - 1] === wordAt[start] ? insideWord : atWordStart
      let node = 0
      for (let end = start; end < letters.length; end += 1) {
        node = getChild(trie, node, letters.charCodeAt(end))
        if (node === 0) {
          break
        }
        for (const { topic, openEnd, spans } of trie.termsByNode[node] ?? []) {
          if ((openEnd || wordAt[end] !== wordAt[end + 1]) && (spans || wordAt[start] === wordAt[end])) {
            matches.push({ topic, start, end })
          }
        }
      }
    }

    const topics = new Map<Topic, string>()
    const used = new Set<Word>()
    for (const { topic, start, end } of matches.filter((match) => !matches.some((other) => liesInside(match, other)))) {
      const held = words.slice(wordAt[start], (wordAt[end] ?? 0) + 1)
      held.forEach((word) => used.add(word))
      if (!topics.has(topic)) {
        topics.set(topic, held.map((word) => word.spelled).join(' '))
      }
    }
    return { topics, others: words.filter((word) => !used.has(word)) }
  }
}

/** The words that a vocabulary lists as such, and not just as the part of a compound. */
export const wholeWordsOf = (vocabulary: Vocabulary<string>): Set<string> =>
  new Set(Object.values(vocabulary).flatMap((list) => listed(list)).map((term) => fold(term.replace(/\*/g, ''))))
