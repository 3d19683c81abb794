import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import { ONBOARDING_STEPS, type OnboardingStep } from '@/services/deviceState'
import { layout, radius, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface StepBarProps {
  step: OnboardingStep
  /** The steps that get a tick. */
  done?: OnboardingStep[]
}

/** Onboarding's progress, for a `Layout`'s `bar`. */
export const StepBar = ({ step, done = [] }: StepBarProps): ReactNode => {
  const { colors } = useTheme()
  const number = ONBOARDING_STEPS.indexOf(step) + 1
  const total = ONBOARDING_STEPS.length
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { number, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      style={layout.row}
    >
      {ONBOARDING_STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.line, { backgroundColor: colors.onAppBar }, index >= number && styles.ahead]} />
          <View style={styles.name}>
            {done.includes(name) && <Icon name="check" size={14} color="onAppBar" />}
            <Text
              variant={name === step ? 'labelMedium' : 'bodySmall'}
              color={name === step ? 'onAppBar' : 'onAppBarMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={layout.shrink}
            >
              {t(`onboarding.steps.${name}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: space.sm },
  line: { height: 4, borderRadius: radius.pill },
  ahead: { opacity: 0.3 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
})
