import { ContractType } from '@mietfluss/types'
import type { PropsWithChildren, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Card, Icon, IconTile, Notice, ProgressBar, Text } from '@/components'
import { formatNumber, formatPercent } from '@/lang/format'
import { t } from '@/lang/i18n'
import { contractIcons, layout, radius, space, useTheme } from '@/theme'
import type { Reading, ReadingLine } from '@/utils/reading'

const DISC = 72

interface HeadlineProps {
  text: string
  done?: boolean
}

export const Headline = ({ text, done }: HeadlineProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <View style={styles.headline}>
      {done ? <IconTile icon="check-bold" tone="positive" size={DISC} round /> : (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        </View>
      )}
      <Text role="heading" aria-level={2} aria-live="polite" variant="headlineSmall" align="center" style={styles.words}>{text}</Text>
    </View>
  )
}

const Line = ({ label, state, value }: ReadingLine): ReactNode => {
  const { colors } = useTheme()
  return (
    <View accessible role="listitem" aria-label={`${label}: ${value ?? t(`banks.sync.state.${state}`)}`} style={styles.line}>
      {state === 'running'
        ? <ActivityIndicator color={colors.primary} aria-hidden />
        : <Icon name={state === 'done' ? 'check-circle' : 'circle-outline'} color={state === 'done' ? 'positive' : 'outline'} />}
      <View style={[layout.fill, layout.spread]}>
        <Text muted={state === 'waiting'} style={layout.shrink}>{label}</Text>
        {typeof value === 'number' ? <Text variant="titleSmall" tabular>{formatNumber(value)}</Text> : <Text muted>{value}</Text>}
      </View>
    </View>
  )
}

const Found = (found: Record<ContractType, number>): ReactNode => (Object.values(found).some(Boolean) ? (
  <View style={styles.tiles}>
    {ContractType.options.map((type) => (
      <Card key={type} dense style={styles.tile}>
        <View accessible style={styles.count}>
          <View style={layout.row}>
            <Icon name={contractIcons[type]} size={18} color="primary" />
            <Text variant="titleLarge" tabular>{found[type]}</Text>
          </View>
          <Text variant="bodySmall" muted>{t(`banks.sync.${type}`, { count: found[type] })}</Text>
        </View>
      </Card>
    ))}
  </View>
) : <Notice message={t('banks.sync.howFound')} />)

/** The progress and result of a sync or an import. Its child names what is being read. */
export const ReadingView = ({ headline, share, lines, found, children }: PropsWithChildren<Reading>): ReactNode => (
  <>
    <Headline text={headline} done={Boolean(found)} />
    <Card>
      {children}
      <View style={styles.line}>
        <View style={layout.fill}><ProgressBar share={share} label={t('banks.sync.progress')} height={8} /></View>
        <Text aria-hidden variant="labelMedium" tabular>{formatPercent(100 * share)}</Text>
      </View>
      <View role="list" style={styles.lines}>{lines.map((line) => <Line key={line.label} {...line} />)}</View>
    </Card>
    {found && <Found {...found} />}
  </>
)

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  // As high as the result's two lines, so that the card does not jump when it appears.
  words: { minHeight: 64 },
  disc: { width: DISC, height: DISC, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  lines: { gap: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, minWidth: '31%', paddingHorizontal: space.xs },
  count: { alignItems: 'center', gap: space.xs },
})
