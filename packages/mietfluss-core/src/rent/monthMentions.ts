import { monthFromNumber, monthNumber } from '../calendar'
import { distinct } from '../collections'

/** A month as a booking's text spells it. */
export interface Mention {
  spelling: string
  /** 0 is January. */
  index: number
  year: number | null
  /** It closes a span, as in "Januar bis März". */
  endsSpan: boolean
}

const MONTH_NAMES = [
  'jan(?:uary?)?|j(?:ä|ae|a)nner|jän', 'feb(?:ruary?|er|r)?', 'm(?:ä|ae|a)rz?|mrz|march', 'apr(?:il)?', 'ma[iy]', 'jun[ie]?', 'jul[iy]?',
  'aug(?:ust)?', 'sep(?:tember|t)?', 'o[kc]t(?:ober)?', 'nov(?:ember)?', 'de[zc](?:ember)?',
]
const WHOLE_NAMES = MONTH_NAMES.map((name) => new RegExp(`^(?:${name})$`))
const NUMBER = '0?[1-9]|1[0-2]'
/** Not inside a longer figure, except after the dash of "01/26-02/26". */
const NUMBER_START = String.raw`(?:(?<!\d[.,/-]?)|(?<=/(?:20)?\d\d-))`
const NUMBER_END = String.raw`(?![.,/-]?\d)`
const MENTION = new RegExp([
  // März 2026, Märzmiete
  String.raw`(?:(?<!\p{L})|(?<=miete))(?<name>${MONTH_NAMES.join('|')})(?:miete)?(?!\p{L})(?:[ ./-]{0,2}(?<yearOfName>20\d\d)${NUMBER_END})?`,
  // 01.03.2026 - 31.03.2026
  String.raw`${NUMBER_START}0?1\.(?<spanned>${NUMBER})\.(?:20)?(?:\d\d)? ?(?:-|bis) ?(?:28|29|30|31)\.`,
  // 2026-03
  String.raw`${NUMBER_START}(?<leadingYear>20\d\d)[/-](?<afterYear>0[1-9]|1[0-2])${NUMBER_END}`,
  // 03/26, 3.2026, 02+03/2026
  String.raw`${NUMBER_START}(?:(?<first>0[1-9]|1[0-2]) ?(?<joint>[+&-]|und|bis) ?)?`
  + String.raw`(?<number>${NUMBER})[./-](?<year>(?:20)?\d\d)(?![.,/]?\d| ?(?:€|eur))`,
  // 1. Quartal 2026, Q1/26, 2. Halbjahr
  String.raw`\b(?:(?<ordinal>[1-4])\. ?(?<spanName>quartal|qu?|vj|vierteljahr|halbjahr|hj)|(?:q|quartal )(?<quarter>[1-4]))\b`
  + String.raw`(?:[ ./-]{1,2}(?<yearOfSpan>(?:20)?[2-9]\d)${NUMBER_END})?`,
  // Miete 03
  String.raw`(?<=miete )(?<bare>0[1-9]|1[0-2])(?= |$)`,
].join('|'), 'gu')

/** "ab März" dates a change, and "3. März" a day: neither says which month is paid. */
const DATING = /(?:\b(?:ab|seit|vom|since|des)|\b(?:am|vom|des) \d{1,2}\.) ?$/
const SPAN_JOINT = /^\.? ?(?:-|–|bis|to) ?$/
const MAX_MONTHS_AHEAD = 2
const MAX_SPAN_MONTHS = 12

const fullYear = (digits: string | undefined): number | null => (digits ? Number(digits.padStart(4, '20')) : null)

/** The months in a text, in German or English, by name or number. */
export const mentionsIn = (remittance: string): Mention[] => {
  const text = remittance.toLowerCase()
  const mentions: Mention[] = []
  let previousEnd = 0
  // `matchAll` would copy the pattern on every call, and compile it again after a garbage collection.
  for (let match = MENTION.exec(text); match; match = MENTION.exec(text)) {
    const { 0: spelling, index: start, groups = {} } = match
    const before = text.slice(previousEnd, start)
    previousEnd = start + spelling.length
    const { name, first, joint, spanned, spanName, quarter, ordinal = quarter } = groups
    if (!spanned && DATING.test(before)) {
      continue
    }
    if (ordinal) {
      const monthCount = spanName?.startsWith('h') ? 6 : 3
      const firstIndex = (Number(ordinal) - 1) * monthCount
      const year = fullYear(groups.yearOfSpan)
      mentions.push({ spelling, index: firstIndex, year, endsSpan: false }, { spelling, index: firstIndex + monthCount - 1, year, endsSpan: true })
      continue
    }
    if (first) {
      mentions.push({ spelling: `${first} ${spelling}`, index: Number(first) - 1, year: null, endsSpan: false })
    }
    mentions.push({
      spelling,
      index: name ? WHOLE_NAMES.findIndex((whole) => whole.test(name)) : Number(spanned ?? groups.afterYear ?? groups.number ?? groups.bare) - 1,
      year: fullYear(groups.yearOfName ?? groups.leadingYear ?? groups.year),
      endsSpan: SPAN_JOINT.test(joint ?? before),
    })
  }
  return mentions
}

/** The latest month with this `index` in the year that is not after `latest`. */
const latestWithIndex = (index: number, latest: number): number => latest - ((latest - index) % 12)

/** Places mentions in the calendar. Without a year, the first lies near or before the booking, and each other near the one before it. */
export const monthsMeant = (mentions: Mention[], bookingDate: string): string[] => {
  const months: number[] = []
  for (const { index, year, endsSpan } of mentions) {
    const previous = months.at(-1)
    const latest = (previous ?? monthNumber(bookingDate)) + (previous && endsSpan ? MAX_SPAN_MONTHS - 1 : MAX_MONTHS_AHEAD)
    const month = year === null ? latestWithIndex(index, Math.max(latest, monthNumber(bookingDate) + 1)) : year * 12 + index
    if (endsSpan && previous !== undefined && month - previous < MAX_SPAN_MONTHS) {
      for (let between = previous + 1; between < month; between += 1) {
        months.push(between)
      }
    }
    months.push(month)
  }
  return distinct(months).map(monthFromNumber)
}
