import type { Question } from '@/components'
import { useConfirm } from '@/context/ConfirmContext'
import { blockedOffline } from './useWrite'

/** A change that cannot be taken back, made only once the owner has confirmed it. Offline, nothing is asked. */
export const useAskFirst = (question: Question, change: () => unknown): (() => Promise<unknown>) => {
  const confirm = useConfirm()
  return async () => !blockedOffline() && await confirm({ destructive: true, ...question }) && change()
}
