import { type Contract, type Detection, MAX_PAGE_SIZE } from '@mietfluss/types'
import { addressesIn, clearOnes } from '@/utils/detections'
import { api } from './api'

/**
 * Accepts clear suggestions, after making a property of each address that they name. A new property has the books derived again,
 * so one that no longer is what the owner saw stays in the inbox.
 */
export const acceptClear = async (shown: Detection[]): Promise<Contract[]> => {
  for (const { address } of addressesIn(shown)) {
    await api.answerAddress({ body: { street: address, use: 'property' } })
  }
  const shownCents = new Map(shown.map(({ id, amountCents }) => [id, amountCents]))
  const { items } = await api.listDetections({ query: { limit: MAX_PAGE_SIZE } })
  const ids = clearOnes(items).flatMap(({ id, amountCents }) => (shownCents.get(id) === amountCents ? id : []))
  return ids.length > 0 ? (await api.acceptDetections({ body: { ids } })).items : []
}
