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

export const splitFields = (text: string): Field[] => {
  const fields: Field[] = []
  let inBooking = false
  for (const [index, line] of text.split('\n').entries()) {
    const [mark = '', tag] = TAG.exec(line) ?? []
    if (tag && (!inBooking || ENDS_BOOKING_TEXT.test(tag))) {
      inBooking = tag === '61' || (inBooking && (tag === '86' || tag === 'NS'))
      fields.push({ tag, line: index + 1, lines: [line.slice(mark.length)] })
    } else if (!ENVELOPE.test(line)) {
      fields.at(-1)?.lines.push(line)
    }
  }
  return fields
}
