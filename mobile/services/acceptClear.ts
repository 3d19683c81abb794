import { type Contract, type Detection, MAX_PAGE_SIZE } from '@mietfluss/types'
import { addressesIn, clearOnes } from '@/utils/detections'
import { api } from './api'

/** A new property has the books derived again, so suggestions are found again by their transactions. */
const findAgain = async (shown: Detection[]): Promise<Detection[]> => {
  const seen = new Set(shown.flatMap(({ transactionIds }) => transactionIds))
  const { items } = await api.listDetections({ query: { limit: MAX_PAGE_SIZE } })
  return items.filter(({ transactionIds }) => transactionIds.some((id) => seen.has(id)))
}

/** Accepts clear suggestions as they are, after making a property of each address that they name. */
export const acceptClear = async (shown: Detection[]): Promise<Contract[]> => {
  for (const { address } of addressesIn(shown)) {
    await api.answerAddress({ body: { street: address, use: 'property' } })
  }
  const ids = clearOnes(await findAgain(shown)).map(({ id }) => id)
  return ids.length > 0 ? (await api.acceptDetections({ body: { ids } })).items : []
}
