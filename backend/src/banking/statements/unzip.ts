import { MAX_STATEMENT_BYTES } from '@mietfluss/types'
import yauzl from 'yauzl'
import { refuse, RefusedFileError } from './Refusal'

export interface Member {
  name: string
  /** Inflates the member, so that only one at a time is in memory. */
  readBytes: () => Promise<Buffer>
}

/** One file a day for more than fifty years. */
const MAX_MEMBERS = 20_000
/** Folders, and what operating systems leave in them. */
const CLUTTER = /\/$|(?:^|\/)(?:\.[^/]|__MACOSX\/)/
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true })

const listEntries = async (archive: yauzl.ZipFile): Promise<yauzl.Entry[]> => {
  const entries: yauzl.Entry[] = []
  for await (const entry of archive.eachEntry()) {
    entries.push(entry)
  }
  return entries
}

const inflateEntry = async (archive: yauzl.ZipFile, entry: yauzl.Entry): Promise<Buffer> => {
  const stream = await archive.openReadStreamPromise(entry)
  return Buffer.concat(await stream.toArray())
}

/** The sizes that the archive states are checked before anything is unpacked, and yauzl holds each entry to its own. */
export const unzip = async (bytes: Buffer): Promise<Member[]> => {
  try {
    const archive = await yauzl.fromBufferPromise(bytes)
    const entries = archive.entryCount > MAX_MEMBERS ? refuse('too_many_rows') : await listEntries(archive)
    if (entries.reduce((size, entry) => size + entry.uncompressedSize, 0) > MAX_STATEMENT_BYTES) {
      refuse('file_too_large')
    }
    return entries.filter(({ fileName }) => !CLUTTER.test(fileName))
      .map((entry) => ({ name: entry.fileName, readBytes: () => inflateEntry(archive, entry).catch(() => refuse('broken_zip')) }))
      .sort((a, b) => NAME_COLLATOR.compare(a.name, b.name))
  } catch (error) {
    return refuse(error instanceof RefusedFileError ? error.refusal.code : 'broken_zip')
  }
}
