import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import { constants, createGzip, gunzip } from 'node:zlib'
import type { ReadBooking } from '../../banking/ReadBooking'
import type { Owner } from '../../database/Owner'
import { lockBooks } from '../books/lockBooks'
import type { AccountRead } from './readBank'

const BOOKINGS_A_LINE = 100

/** In short lines of JSON, so that a long history never stands in memory as one text. */
const linesOf = function* ({ bookings, ...rest }: AccountRead): Generator<string> {
  yield JSON.stringify(rest)
  for (let start = 0; start < bookings.length; start += BOOKINGS_A_LINE) {
    yield `\n${JSON.stringify(bookings.slice(start, start + BOOKINGS_A_LINE))}`
  }
}

const unpack = async (packed: string): Promise<AccountRead> => {
  const [rest = '', ...lines] = String(await promisify(gunzip)(Buffer.from(packed, 'base64'))).split('\n')
  return { ...JSON.parse(rest) as AccountRead, bookings: lines.flatMap((line) => JSON.parse(line) as ReadBooking[]) }
}

/** Saves a long first read as it came, so that it outlasts a crash or a failure before the books have it. */
export const keepRead = (owner: Owner, connectionId: string, read: AccountRead): Promise<void> =>
  owner.context.background.run('keeping a first read', async () => {
    const packed = await buffer(Readable.from(linesOf(read)).pipe(createGzip({ level: constants.Z_BEST_SPEED })))
    await lockBooks(owner, async (books) => {
      if (await books.connections.count({ _id: connectionId })) {
        await books.keptReads.insert({ connectionId, packed: packed.toString('base64') })
      }
    })
  })

export const loadKeptReads = async (owner: Owner, connectionId: string): Promise<AccountRead[]> =>
  Promise.all((await owner.keptReads.find({ connectionId }, { sort: { _id: 1 } })).map(({ packed }) => unpack(packed)))
