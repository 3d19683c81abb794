import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { ApiError } from '@/services/ApiError'
import { useAttemptHistory } from './useAttemptHistory'

interface Requests<Input, Resource> {
  create: (input: Input, idempotencyKey: string) => Promise<Resource>
  /** Applies `input` to the resource that one of `earlierInputs` has created. */
  update: (id: string, input: Input, earlierInputs: Input[]) => Promise<Resource>
}

/**
 * Returns the save function of a form that creates one resource. All its attempts share one idempotency key, so saving again
 * after a lost response creates no duplicate. If the input was edited in between, the server rejects the key with the id
 * of the stored resource, and that attempt and all later ones call `update`.
 */
export const useIdempotentCreate = <Input, Resource>({ create, update }: Requests<Input, Resource>): ((input: Input) => Promise<Resource>) => {
  const [idempotencyKey] = useState(() => randomUUID())
  const recordAttempt = useAttemptHistory<Input>()
  const resourceId = useRef<string | null>(null)

  return async (input) => {
    const earlierInputs = recordAttempt(input)
    if (resourceId.current === null) {
      try {
        return await create(input, idempotencyKey)
      } catch (error) {
        if (!(error instanceof ApiError) || error.resourceId === null) {
          throw error
        }
        resourceId.current = error.resourceId
      }
    }
    return update(resourceId.current, input, earlierInputs)
  }
}
