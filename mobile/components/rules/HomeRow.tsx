import type { Home } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, Row } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { space } from '@/theme'

interface HomeRowProps {
  home: Home
}

export const HomeRow = ({ home: { id, street } }: HomeRowProps): ReactNode => {
  const deletion = useWrite(() => api.deleteHome({ params: { id } }), { success: t('rules.homes.removed') })
  const askToDelete = useAskFirst(
    { title: t('rules.homes.removeTitle'), message: t('rules.homes.removeMessage', { street }), confirmLabel: t('rules.homes.confirm') },
    deletion.run,
  )
  return (
    <Row
      icon="home-account"
      title={street}
      detail={t('rules.homes.detail')}
      right={<IconButton icon="trash-can-outline" label={t('rules.homes.remove', { street })} disabled={deletion.busy} onPress={askToDelete} />}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({ row: { paddingRight: space.xs } })
