import { type Word, splitWords } from './words'

/** Which part of a house a text names. */
export interface Unit {
  number?: string
  floor?: string
  side?: string
  room?: string
  parking?: string
}

const UNIT_FIELDS = ['number', 'floor', 'side', 'room', 'parking'] as const

const NUMBERED = String.raw`(?: nr| no)? 0*([1-9]\d{0,2})\b(?! (?:og|stock|etage)\b(?<! \d+ \d+ \w+))`
const NUMBER = new RegExp(String.raw`\b(?:we|ve|se|whg|wohng|wohnung|wohneinheit|einheit|etw|app?|apt|app?arte?ment|studio|top|tur|unit|flat)${NUMBERED}`)
/** Austria writes house, staircase and door as "7/2/14". */
const DOOR = /(?:stra(?:ße|sse)|str\.?|gasse|g\.|weg|platz|allee|ring|zeile|gürtel|kai) ?\d{1,3}[a-h]?(?:-\d+)?(?:\/\d\d?)?\/0*([1-9]\d?)\b/i
const ROOM = new RegExp(String.raw`\b(?:zimmer|zi|room)${NUMBERED}`)
const PARKING = new RegExp(
  String.raw`(?:garage|stellplatz|stellpl|stpl|(?:park|garagen|tg )platz|carport|duplex(?:parker)?|parking(?: spot| space)?|\b(?:tg|sp|apl))${NUMBERED}`,
)
const UPPER_FLOOR = /\b([1-9]) (?:og|obergeschoss|stock|etage)\b/
const FLOORS = Object.entries({
  ground: /\b(?:eg|erdgeschoss|erdgeschosswohnung|parterre|hochparterre|ground floor)\b/,
  attic: /\b(?:dg|dachgeschoss|dachgeschosswohnung|dachwohnung|mansarde)\b/,
  basement: /\b(?:ug|untergeschoss|souterrain)\b/,
  shop: /\b(?:laden|ladenlokal|ladenmiete|geschaftslokal)\b/,
  upper: /\b(?:og|obergeschoss)\b/,
}).map(([floor, pattern]) => ({ floor, pattern }))
const SIDE = /\b(?:(l)(?:inks|i)|(r)echts|(m)itte)\b|\b(?:eg|og|dg) (r)e?\b/

export const unitIn = (spelled: string, words: Word[] = splitWords(spelled)): Unit | null => {
  const text = words.map((word) => word.folded).join(' ')
  const unit = {
    number: (NUMBER.exec(text) ?? DOOR.exec(spelled))?.[1],
    floor: UPPER_FLOOR.exec(text)?.[1] ?? FLOORS.find(({ pattern }) => pattern.test(text))?.floor,
    side: SIDE.exec(text)?.slice(1).join(''),
    room: ROOM.exec(text)?.[1],
    parking: PARKING.exec(text)?.[1],
  }
  return UNIT_FIELDS.some((field) => unit[field]) ? unit : null
}

/** "OG" may be any of the numbered floors. */
const floorsDiffer = (a: string, b: string): boolean => a !== b && !/^(upper\d|\dupper)$/.test(a + b)

export const unitsDiffer = (a: Unit | null, b: Unit | null): boolean =>
  a !== null && b !== null && UNIT_FIELDS.some((field) => {
    const one = a[field]
    const other = b[field]
    return one && other && (field === 'floor' ? floorsDiffer(one, other) : one !== other)
  })

/** The same text for units with the same fields. */
export const serialiseUnit = (unit: Unit): string => UNIT_FIELDS.map((field) => unit[field]).join()

/** A key that two mentions of one unit usually share. */
export const unitKey = (unit: Unit | null): string | null => unit && `unit ${unit.number ?? unit.floor ?? unit.room ?? unit.parking}`

export const sameUnit = (a: Unit | null, b: Unit | null): boolean =>
  a !== null && b !== null && UNIT_FIELDS.some((field) => field !== 'side' && a[field] && b[field]) && !unitsDiffer(a, b)
