import type { Detection } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { Icon, IconButton, Row, RowCard } from '@/components'
import { useDetections } from '@/hooks/useBooks'
import { useDismissal } from '@/hooks/useDismissal'
import { t } from '@/lang/i18n'
import { typeAndAmountOf } from '@/utils/detections'

const DismissedRow = (detection: Detection): ReactNode => {
  const { restore } = useDismissal(detection)
  const name = detection.counterparty
  return (
    <Row
      title={name}
      detail={typeAndAmountOf(detection)}
      busy={restore.busy}
      right={!restore.busy && <IconButton icon="undo" color="primary" label={t('detections.dismissed.restore', { name })} onPress={restore.run} />}
    />
  )
}

/** Folded away until a suggestion is wanted back. */
export const DismissedList = (): ReactNode => {
  const { data: dismissed = [] } = useDetections('dismissed')
  const [open, setOpen] = useState(false)
  return dismissed.length > 0 && (
    <RowCard>
      <Row
        title={t('detections.dismissed.title', { count: dismissed.length })}
        aria-expanded={open}
        chevron={false}
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && dismissed.map((detection) => <DismissedRow key={detection.id} {...detection} />)}
    </RowCard>
  )
}
