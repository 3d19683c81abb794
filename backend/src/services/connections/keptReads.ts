import { groupBy } from '@mietfluss/core/collections'
import type { Owner } from '../../database/Owner'
import { createId } from '../../utils/createId'
import { compressBlock } from '../../utils/packedList'
import { lockBooks } from '../books/lockBooks'
import type { AccountRead } from './readBank'

/** Persists a first read that has bookings, so that it survives a crash or a failure before it is merged into the books. */
export const keepRead = (owner: Owner, connectionId: string, { bookings, ...header }: AccountRead): Promise<void> =>
  owner.context.background.run('keeping a first read', async () => {
    const readId = createId()
    const rows = bookings.map(compressBlock).map(({ content, itemCount }, blockIndex) =>
      ({ connectionId, readId, header, blockIndex, itemCount, packed: Buffer.from(content).toString('base64') }))
    await lockBooks(owner, async (books) => {
      if (await books.connections.count({ _id: connectionId })) {
        await books.keptReads.insertAll(rows)
      }
    })
  })

export const loadKeptReads = async (owner: Owner, connectionId: string): Promise<AccountRead[]> => {
  const rows = await owner.keptReads.find({ connectionId }, { sort: { readId: 1, blockIndex: 1 } })
  return [...groupBy(rows, ({ readId }) => readId).values()].map((readRows) => ({
    ...readRows[0].header,
    bookings: readRows.map(({ packed, itemCount }) => ({ content: Buffer.from(packed, 'base64'), itemCount })),
  }))
}
