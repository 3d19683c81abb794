import { decodeBuffer } from 'encoding-sniffer'

export interface Body {
  bytes: Uint8Array
  contentType: string
}

export interface CompressedBody extends Omit<Body, 'bytes'> {
  gzipBytes: Uint8Array
}

/** Covers an XML declaration. Sniffing further would reach text that a payer wrote. */
const SNIFFED_BYTES = 64

/** Decodes by the byte order mark, the Content-Type's charset or the XML declaration, and else as UTF-8. */
export const decodeBody = ({ bytes, contentType }: Body): string => decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
  transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
  defaultEncoding: 'utf-8',
  maxBytes: SNIFFED_BYTES,
})

/** Undefined if the body is not JSON. */
export const jsonOf = (body: Body): unknown => {
  try {
    return body.contentType.includes('xml') ? undefined : JSON.parse(decodeBody(body))
  } catch {
    return undefined
  }
}
