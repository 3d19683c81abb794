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
  openStart: boolean
  openEnd: boolean
  /** Whether it may run over a space: a phrase, or a long word that someone has written apart. */
  spans: boolean
}

interface Letter<Topic> {
  next: Map<number, Letter<Topic>>
  terms: Term<Topic>[]
}

interface Match<Topic> {
  topic: Topic
  start: number
  end: number
}

const MIN_LETTERS_TO_SPAN = 7

const treeOf = <Topic extends string>(vocabulary: Vocabulary<Topic>, wanted: (term: Term<Topic>) => boolean): Letter<Topic> => {
  const root: Letter<Topic> = { next: new Map(), terms: [] }
  for (const [topic, list] of Object.entries(vocabulary) as [Topic, string][]) {
    for (const written of listed(list)) {
      const letters = written.replace(/[* ]/g, '')
      const spans = written.includes(' ') || letters.length >= MIN_LETTERS_TO_SPAN
      const term = { topic, openStart: written.startsWith('*'), openEnd: written.endsWith('*'), spans }
      if (wanted(term)) {
        let node = root
        for (const letter of letters) {
          const next = node.next.get(letter.charCodeAt(0)) ?? { next: new Map(), terms: [] }
          node.next.set(letter.charCodeAt(0), next)
          node = next
        }
        node.terms.push(term)
      }
    }
  }
  return root
}

const liesInside = <Topic>(inner: Match<Topic>, outer: Match<Topic>): boolean =>
  outer.start <= inner.start && inner.end <= outer.end && outer.end - outer.start > inner.end - inner.start

/** Makes the function that finds a vocabulary's topics, in a time that does not grow with the vocabulary. */
export const lexiconOf = <Topic extends string>(vocabulary: Vocabulary<Topic>): ((words: Word[]) => Found<Topic>) => {
  const atWordStart = treeOf(vocabulary, () => true)
  const insideWord = treeOf(vocabulary, (term) => term.openStart)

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
      let node = (start > 0 && wordAt[start - 1] === wordAt[start] ? insideWord : atWordStart).next.get(letters.charCodeAt(start))
      for (let end = start; node; end += 1, node = node.next.get(letters.charCodeAt(end))) {
        for (const { topic, openEnd, spans } of node.terms) {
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
