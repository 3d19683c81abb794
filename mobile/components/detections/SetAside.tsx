import type { Detection, Home } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { Button, Icon, Row, RowCard } from '@/components'
import { useTakeBackHome } from '@/hooks/useAddressAnswer'
import { useDetections } from '@/hooks/useBooks'
import { useDismissal } from '@/hooks/useDismissal'
import { useList } from '@/hooks/useRead'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'

interface RestoreRowProps {
  name: string
  detail: string
  busy: boolean
  onPress: () => unknown
}

const RestoreRow = ({ name, detail, ...button }: RestoreRowProps): ReactNode => (
  <Row
    title={name}
    detail={detail}
    right={<Button compact mode="text" label={t('detections.aside.restore')} aria-label={t('detections.aside.restoreNamed', { name })} {...button} />}
  />
)

const DismissedRow = (detection: Detection): ReactNode => {
  const { restore } = useDismissal(detection)
  const detail = `${t(`common.contractType.${detection.type}`)} · ${formatMoney(detection.amountCents)}`
  return <RestoreRow name={detection.counterparty} detail={detail} busy={restore.busy} onPress={restore.run} />
}

const HomeRow = ({ id, street }: Home): ReactNode => {
  const takeBack = useTakeBackHome()
  return <RestoreRow name={street} detail={t('detections.address.home')} busy={takeBack.busy} onPress={() => takeBack.run(id)} />
}

/** What the owner has dismissed or called their own home, folded away until it is wanted back. */
export const SetAside = (): ReactNode => {
  const { data: dismissed = [] } = useDetections('dismissed')
  const { data: homes = [] } = useList('listHomes')
  const [open, setOpen] = useState(false)
  const count = dismissed.length + homes.length
  return count > 0 && (
    <RowCard>
      <Row
        title={t('detections.aside.title', { count })}
        aria-expanded={open}
        chevron={false}
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && dismissed.map((detection) => <DismissedRow key={detection.id} {...detection} />)}
      {open && homes.map((home) => <HomeRow key={home.id} {...home} />)}
    </RowCard>
  )
}
