import iconv from 'iconv-lite'

export interface Body {
  bytes: Uint8Array
  contentType: string
}

export const textOf = ({ bytes, contentType }: Body): string => {
  const declared = /^<\?xml[^>]+encoding="([\w-]+)/.exec(iconv.decode(bytes.subarray(0, 100), 'latin1'))?.[1]
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1] ?? declared
  return iconv.decode(bytes, charset && iconv.encodingExists(charset) ? charset : 'utf8')
}

/** Undefined if the body is not JSON. */
export const jsonOf = (body: Body): unknown => {
  try {
    return body.contentType.includes('xml') ? undefined : JSON.parse(textOf(body))
  } catch {
    return undefined
  }
}
