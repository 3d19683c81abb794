import type { Home } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, Row } from '@/components'
import { useDeletion } from '@/hooks/useDeletion'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { space } from '@/theme'

interface HomeRowProps {
  home: Home
}

export const HomeRow = ({ home: { id, street } }: HomeRowProps): ReactNode => {
  const deletion = useDeletion(
    () => api.deleteHome({ params: { id } }),
    { title: t('rules.homes.removeTitle'), message: t('rules.homes.removeMessage', { street }), confirmLabel: t('rules.homes.confirm') },
    { success: t('rules.homes.removed') },
  )
  return (
    <Row
      icon="home-heart"
      title={street}
      detail={t('rules.homes.detail')}
      right={<IconButton icon="trash-can-outline" label={t('rules.homes.remove', { street })} disabled={deletion.busy} onPress={deletion.ask} />}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({ row: { paddingRight: space.xs } })
