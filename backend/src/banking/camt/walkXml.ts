import { SaxesParser } from 'saxes'

/** Children and attributes by name, repeated children as a list, and `#text` for the text of an element that has attributes. */
type XmlElement = Record<string, unknown>

export class BrokenXmlError extends Error {
  constructor(readonly line: number) {
    super(`The XML is not well-formed in line ${line}`)
  }
}

const MAX_DEPTH = 64

const addChild = (parent: XmlElement, name: string, child: unknown): void => {
  const sibling = Object.hasOwn(parent, name) ? parent[name] : undefined
  if (Array.isArray(sibling)) {
    sibling.push(child)
  } else {
    parent[name] = sibling === undefined ? child : [sibling, child]
  }
}

/**
 * Hands each element that `takers` names to its taker and then forgets it, so that a long document never stands in
 * memory as one tree. Namespace prefixes are dropped. A document type, and with it any entity of its own, is refused.
 */
export const walkXml = (xml: string, takers: Record<string, (element: unknown, line: number) => void>): void => {
  const parser = new SaxesParser()
  const open: { children: XmlElement | null, line: number }[] = []
  let text = ''
  const refuse = (): never => {
    throw new BrokenXmlError(parser.line)
  }
  const addText = (piece: string): void => {
    text += piece
  }
  parser.on('error', refuse)
  parser.on('doctype', refuse)
  parser.on('text', addText)
  parser.on('cdata', addText)
  parser.on('opentag', () => {
    text = ''
    if (open.push({ children: null, line: parser.line }) > MAX_DEPTH) {
      refuse()
    }
  })
  parser.on('closetag', (tag) => {
    const { children, line = parser.line } = open.pop() ?? {}
    const name = tag.name.slice(tag.name.indexOf(':') + 1)
    const element = children ?? (Object.keys(tag.attributes).length > 0 ? { ...tag.attributes, '#text': text } : text)
    const take = Object.hasOwn(takers, name) ? takers[name] : undefined
    const parent = open.at(-1)
    if (take) {
      take(element, line)
    } else if (parent) {
      addChild(parent.children ??= {}, name, element)
    }
  })
  parser.write(xml.trimStart()).close()
}
