export interface Field {
  /** Without its letter: `60` for `:60F:`. */
  tag: string
  line: number
  lines: string[]
}

const TAG = /^(?:.*\{4:|\p{Cc})?:(\d\d|NS)[A-Z]?:/u
/** A booking's text is wrapped anywhere, so a time such as `:20:37` can start a line. Only these end the text. */
const ENDS_BOOKING_TEXT = /^(?:6[0-5]|86|90|NS)$/
const ENVELOPE = /^(?:-\p{Cc}?\s*$|-\}|\{\d:|$)/u

/** Yields one field at a time, so that the lines of a long file are never all in memory. */
export const splitFields = function* (lines: Iterable<string>): Generator<Field> {
  let field: Field | undefined
  let inBooking = false
  let lineNumber = 0
  for (const line of lines) {
    lineNumber++
    const [mark = '', tag] = TAG.exec(line) ?? []
    if (tag && (!inBooking || ENDS_BOOKING_TEXT.test(tag))) {
      if (field) {
        yield field
      }
      inBooking = tag === '61' || (inBooking && (tag === '86' || tag === 'NS'))
      field = { tag, line: lineNumber, lines: [line.slice(mark.length)] }
    } else if (!ENVELOPE.test(line)) {
      field?.lines.push(line)
    }
  }
  if (field) {
    yield field
  }
}
