import type { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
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

const listEntries = (archive: yauzl.ZipFile): Promise<yauzl.Entry[]> => new Promise((resolve, reject) => {
  const entries: yauzl.Entry[] = []
  archive.on('error', reject).on('end', () => resolve(entries)).on('entry', (entry: yauzl.Entry) => {
    entries.push(entry)
    archive.readEntry()
  }).readEntry()
})

/** The sizes that the archive states are checked before anything is unpacked, and yauzl holds each entry to its own. */
export const unzip = async (bytes: Buffer): Promise<Member[]> => {
  try {
    const archive = await promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer)(bytes, { lazyEntries: true })
    const entries = archive.entryCount > MAX_MEMBERS ? refuse('too_many_rows') : await listEntries(archive)
    if (entries.reduce((size, entry) => size + entry.uncompressedSize, 0) > MAX_STATEMENT_BYTES) {
      refuse('file_too_large')
    }
    const open = promisify<yauzl.Entry, Readable>(archive.openReadStream.bind(archive))
    const members: Member[] = []
    for (const entry of entries.filter(({ fileName }) => !CLUTTER.test(fileName))) {
      members.push({ name: entry.fileName, bytes: await buffer(await open(entry)) })
    }
    return members.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))
  } catch (error) {
    return refuse(error instanceof RefusedFileError ? error.refusal.code : 'broken_zip')
  }
}
