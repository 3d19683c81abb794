import type { BookingFacts } from '@mietfluss/core'
import { parseTypedAmount } from '@mietfluss/core/money'
import escapeStringRegexp from 'escape-string-regexp'

const foldNonAscii = (characters: string): string => characters.normalize('NFKD').replace(/\p{M}/gu, '').replaceAll('ß', 'ss')

/** "Müller", "Mueller" and "MULLER" come out the same. */
const foldText = (text: string): string => text.toLowerCase().replace(/[\x80-\uFFFF]+/g, foldNonAscii).replace(/(?<=[aou])e/g, '')

const amountText = (cents: number): string => ` ${(Math.abs(cents) / 100).toFixed(2)} `

const formatLine = ({ counterparty, remittance, amountCents }: BookingFacts): string =>
  `${counterparty ?? ''} ${remittance}`.replaceAll('\n', ' ') + amountText(amountCents)

/** Returns one line per booking. */
export const buildSearchText = (bookings: BookingFacts[]): string => foldText(bookings.map(formatLine).join('\n'))

/** One pattern for each word of a search. A word that reads as an amount also finds that amount. */
export const buildSearchPatterns = (search: string): RegExp[] =>
  search.split(/\s+/).filter((word) => !/^(€|eur|)$/i.test(word)).map((word) => {
    const cents = parseTypedAmount(word)
    return new RegExp([foldText(word), ...cents === null ? [] : [amountText(cents)]].map(escapeStringRegexp).join('|'))
  })
