import { useState } from 'react'
import type { StackParams } from '@/navigation/routes'
import type { ContractSource } from '@/utils/contractForm'
import { itemOf, type ItemQuery } from '@/utils/itemOf'
import { useContracts, useDetections } from './useBooks'

/**
 * The contract or suggestion that a form starts from. It waits for a reload under way, so that no outdated history of terms is
 * edited, and then holds still, since saving takes a suggestion off its list while the form is still on the screen.
 */
export const useContractSource = ({ id = '', detectionId }: NonNullable<StackParams['ContractForm']>): ItemQuery<ContractSource> => {
  const [contracts, detections] = [useContracts(), useDetections()]
  const [held, setHeld] = useState<ContractSource>()
  const list = detectionId ? detections : contracts
  const found = itemOf<ContractSource>(list, detectionId ?? id)
  if (held?.id === (detectionId ?? id)) {
    return { data: held, error: null }
  }
  if (found.data && !list.isFetching) {
    setHeld(found.data)
  }
  return found.data ? { data: undefined, error: null } : found
}
