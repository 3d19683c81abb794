import { pipeline } from 'node:stream/promises'
import type { Response } from 'express'
import type { Download } from '../controllers/Controller'

/** Resolves also if the client closes the connection, before or during the transfer. Rejects if `content` fails. */
export const sendDownload = async (response: Response, { fileName, content }: Download, mediaType: string): Promise<void> => {
  if (response.closed) {
    content.destroy()
    return
  }
  await pipeline(content, response.attachment(fileName).type(mediaType)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error
    }
  })
}
