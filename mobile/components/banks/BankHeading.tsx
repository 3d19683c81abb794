import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Remark, Text } from '@/components'
import { useCramped, useRoomForIcon } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { brand, radius, size, space } from '@/theme'
import { bankColor } from '@/utils/banks'
import { initialsOf } from '@/utils/initials'

interface BankTileProps {
  name: string
}

const BankTile = ({ name }: BankTileProps): ReactNode => (
  <View aria-hidden style={[styles.tile, { backgroundColor: bankColor(name) }]}>
    <Text variant="titleSmall" allowFontScaling={false} style={styles.initials}>{initialsOf(name)}</Text>
  </View>
)

interface BankHeadingProps extends BankTileProps, PropsWithChildren {
  detail?: string
  sample?: boolean
  /** In place of the bank's initials. */
  tile?: ReactNode
  /** Stands beside the name, or below it where that is too narrow. */
  status?: ReactNode
  right?: ReactNode
}

/** Its children are further lines below the name. */
export const BankHeading = ({ name, detail, sample, tile, status, right, children }: BankHeadingProps): ReactNode => {
  const cramped = useCramped(360)
  const roomForTile = useRoomForIcon()
  return (
    <View style={styles.heading}>
      {roomForTile && (tile ?? <BankTile name={name} />)}
      <View style={styles.words}>
        <Text variant="titleSmall">{name}</Text>
        {detail ? <Text variant="bodySmall" muted>{detail}</Text> : null}
        {sample && <Remark icon="flask-outline" text={t('banks.sample')} />}
        {children}
        {cramped && status ? <View style={styles.status}>{status}</View> : null}
      </View>
      {!cramped && status}
      {right}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', marginTop: space.xs },
  tile: { width: size.compact, height: size.compact, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
  initials: { color: brand.white },
})
