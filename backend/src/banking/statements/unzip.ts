import { buffer } from 'node:stream/consumers'
import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import yauzl from 'yauzl'
import { refuse, RefusedFileError } from './Refusal'

export interface Member {
  name: string
  bytes: Buffer
}

/** One file a day for more than fifty years. */
const MAX_MEMBERS = 20_000
/** Folders, and what operating systems leave in them. */
const CLUTTER = /\/$|(?:^|\/)(?:\.[^/]|__MACOSX\/)/

const listEntries = async (archive: yauzl.ZipFile): Promise<yauzl.Entry[]> => {
  const entries: yauzl.Entry[] = []
  for await (const entry of archive.eachEntry()) {
    entries.push(entry)
  }
  return entries
}

/** The sizes that the archive states are checked before anything is unpacked, and yauzl holds each entry to its own. */
export const unzip = async (bytes: Buffer): Promise<Member[]> => {
  try {
    const archive = await yauzl.fromBufferPromise(bytes)
    const entries = archive.entryCount > MAX_MEMBERS ? refuse('too_many_rows') : await listEntries(archive)
    if (entries.reduce((size, entry) => size + entry.uncompressedSize, 0) > MAX_STATEMENT_BYTES) {
      refuse('file_too_large')
    }
    const members: Member[] = []
    for (const entry of entries.filter(({ fileName }) => !CLUTTER.test(fileName))) {
      members.push({ name: entry.fileName, bytes: await buffer(await archive.openReadStreamPromise(entry)) })
    }
    return members.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))
  } catch (error) {
    return refuse(error instanceof RefusedFileError ? error.refusal.code : 'broken_zip')
  }
}
