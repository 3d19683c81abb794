import { promisify } from 'node:util'
import { constants, gunzip, gzip } from 'node:zlib'
import type { Owner } from '../../database/Owner'
import { lockBooks } from '../books/lockBooks'
import type { AccountRead } from './readBank'

/** Saves a long first read as it came, so that it outlasts a crash or a failure before the books have it. */
export const keepRead = (owner: Owner, connectionId: string, read: AccountRead): Promise<void> =>
  owner.context.background.run('keeping a first read', async () => {
    const packed = await promisify(gzip)(JSON.stringify(read), { level: constants.Z_BEST_SPEED })
    await lockBooks(owner, async (books) => {
      if (await books.connections.count({ _id: connectionId })) {
        await books.keptReads.insert({ connectionId, packed: packed.toString('base64') })
      }
    })
  })

export const loadKeptReads = async (owner: Owner, connectionId: string): Promise<AccountRead[]> => {
  const rows = await owner.keptReads.find({ connectionId }, { sort: { _id: 1 } })
  return Promise.all(rows.map(async ({ packed }) => JSON.parse(String(await promisify(gunzip)(Buffer.from(packed, 'base64')))) as AccountRead))
}
