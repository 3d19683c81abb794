import { decodeBuffer } from 'encoding-sniffer'
import { decompressBytes } from '../../utils/compression'

export interface CompressedBody {
  gzipBytes: Uint8Array
  contentType: string
}

/** Covers an XML declaration. Sniffing further would reach text that a payer wrote. */
const SNIFFED_BYTES = 64

/** Decodes by the byte order mark, the Content-Type's charset or the XML declaration, and else as UTF-8. */
export const decodeBody = ({ gzipBytes, contentType }: CompressedBody): string => decodeBuffer(decompressBytes(gzipBytes), {
  transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
  defaultEncoding: 'utf-8',
  maxBytes: SNIFFED_BYTES,
})

/** Undefined if the body is not JSON. */
export const parseJsonBody = (body: CompressedBody): unknown => {
  try {
    return body.contentType.includes('xml') ? undefined : JSON.parse(decodeBody(body))
  } catch {
    return undefined
  }
}
