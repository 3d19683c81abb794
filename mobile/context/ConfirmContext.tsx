import { createContext, type PropsWithChildren, type ReactNode, use, useCallback, useState } from 'react'
import { ConfirmDialog, type Question } from '@/components/ConfirmDialog'

type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm>(async () => false)

export const ConfirmProvider = ({ children }: PropsWithChildren): ReactNode => {
  const [asked, setAsked] = useState<{ question: Question, resolve: (confirmed: boolean) => void } | null>(null)
  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setAsked({ question, resolve })), [])

  const answer = (confirmed: boolean): void => {
    setAsked(null)
    asked?.resolve(confirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked.question} onConfirm={() => answer(true)} onCancel={() => answer(false)} />}
    </ConfirmContext>
  )
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export const useConfirm = (): Confirm => use(ConfirmContext)
