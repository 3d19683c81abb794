import { type ReactNode, useState } from 'react'
import { t } from '@/lang/i18n'
import { Button } from './Button'

const STEP = 24

interface UnfoldingProps<Item> {
  items: Item[]
  initialCount?: number
  buttonLabel?: string
  children: (shown: Item[]) => ReactNode
}

/** The start of a list whose end is rarely wanted, with a button for more. */
export const Unfolding = <Item extends object>({
  items, initialCount = STEP, buttonLabel = t('common.showMore'), children,
}: UnfoldingProps<Item>): ReactNode => {
  const [count, setCount] = useState(initialCount)
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && <Button mode="text" label={buttonLabel} onPress={() => setCount(count + STEP)} />}
    </>
  )
}
