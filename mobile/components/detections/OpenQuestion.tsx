import { lastDayOf } from '@mietfluss/core/calendar'
import type { Detection } from '@mietfluss/types'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, ButtonRow, Notice } from '@/components'
import { useAddressAnswer } from '@/hooks/useAddressAnswer'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { space } from '@/theme'
import { lastMonthOf } from '@/utils/detections'

const Question = ({ text, children }: PropsWithChildren<{ text: string }>): ReactNode => (
  <Notice tone="warning" icon="help-circle-outline" message={text}>
    {children ? <View style={styles.answers}><ButtonRow>{children}</ButtonRow></View> : null}
  </Notice>
)

const HomeOrProperty = ({ address }: { address: string }): ReactNode => {
  const answer = useAddressAnswer(address)
  return (
    <Question text={t('detections.question.home_or_property', { address })}>
      {(['home', 'property'] as const).map((use) => (
        <Button
          key={use}
          compact
          mode="outlined"
          label={t(`detections.address.${use}`)}
          busy={answer.input === use}
          onPress={() => answer.run(use)}
        />
      ))}
    </Question>
  )
}

interface OpenQuestionProps {
  detection: Detection
  onAccept: (endDate?: string) => unknown
}

/** What the bookings cannot tell about a suggestion. */
export const OpenQuestion = ({ detection, onAccept }: OpenQuestionProps): ReactNode => {
  const lastMonth = lastMonthOf(detection)
  switch (detection.question) {
    case null:
      return null
    case 'is_it_letting':
      return <Question text={t('detections.question.is_it_letting')} />
    case 'home_or_property':
      return detection.address ? <HomeOrProperty address={detection.address} /> : <Question text={t('detections.question.homeUnnamed')} />
    case 'ended_or_arrears':
      return (
        <Question text={t('detections.question.ended_or_arrears', { month: formatMonth(lastMonth) })}>
          <Button compact mode="outlined" label={t('detections.question.hasEnded')} onPress={() => onAccept(lastDayOf(lastMonth))} />
          <Button compact mode="outlined" label={t('detections.question.stillRuns')} onPress={onAccept} />
        </Question>
      )
  }
}

const styles = StyleSheet.create({ answers: { marginTop: space.xs } })
