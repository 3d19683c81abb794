import { useRef } from 'react'

/**
 * Returns a function that records the input of a save attempt, and returns the inputs of the earlier attempts.
 * The server may have stored any of those, if only its response was lost.
 */
export const useAttemptHistory = <Input>(): ((input: Input) => Input[]) => {
  const inputs = useRef<Input[]>([])
  return (input) => {
    const earlierInputs = inputs.current
    inputs.current = [...earlierInputs, input]
    return earlierInputs
  }
}
