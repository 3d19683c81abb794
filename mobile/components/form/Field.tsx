import { Children, type PropsWithChildren, type ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useCramped } from '@/hooks/useCramped'
import { type IconName, layout, radius, size, space, useTheme } from '@/theme'
import { Icon } from '../Icon'
import { Text } from '../Text'

/** What ties a field to its form. */
export interface FieldProps<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>
  name: Path<Values>
}

export interface Remarks {
  hint?: string
  /** Shown in place of the hint. */
  error?: string
}

/** A control with its error or hint below. */
export const Field = ({ hint, error, children }: PropsWithChildren<Remarks>): ReactNode => (
  <View>
    {children}
    {error ? <Text role="alert" aria-live="polite" variant="bodySmall" color="error" style={styles.remark}>{error}</Text> : null}
    {hint && !error ? <Text variant="bodySmall" muted style={styles.remark}>{hint}</Text> : null}
  </View>
)

interface FieldLabelProps {
  label: string
  invalid: boolean
}

/** The label in the outline of a `FieldFace`. It lies beside the picker, whose ripple would clip it. */
export const FieldLabel = ({ label, invalid }: FieldLabelProps): ReactNode => (
  <View aria-hidden style={styles.notch}>
    <Text
      variant="bodySmall"
      color={invalid ? 'error' : 'onSurfaceVariant'}
      numberOfLines={1}
      style={[styles.label, { backgroundColor: useTheme().colors.surface }]}
    >
      {label}
    </Text>
  </View>
)

interface FieldFaceProps {
  text?: string
  placeholder: string
  icon?: IconName
  invalid: boolean
}

/** Looks like a text field, for a value that is picked. */
export const FieldFace = ({ text, placeholder, icon, invalid }: FieldFaceProps): ReactNode => {
  const { colors } = useTheme()
  const outline = invalid ? { borderColor: colors.error, borderWidth: 2 } : { borderColor: colors.outline, borderWidth: 1 }
  return (
    <View aria-hidden style={[styles.face, outline]}>
      <View style={layout.fill}><Text variant="bodyLarge" muted={text === undefined} numberOfLines={2}>{text ?? placeholder}</Text></View>
      <View style={styles.icon}>{icon && <Icon name={icon} size={22} />}</View>
    </View>
  )
}

/** Two fields on one line, or below each other where that is too narrow. */
export const FieldRow = ({ children }: PropsWithChildren): ReactNode => {
  const cramped = useCramped()
  return (
    <View style={[layout.stack, !cramped && styles.row]}>
      {Children.map(children, (field) => field && <View style={!cramped && layout.fill}>{field}</View>)}
    </View>
  )
}

/** Paper's text field keeps this much room for its label, and a picked field must line up with it. */
export const pickedFieldStyle = { marginTop: 6, borderRadius: radius.control }

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space.lg, paddingTop: space.xs },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingLeft: 15,
    paddingRight: space.md,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  notch: { position: 'absolute', top: -14, height: 40, left: 10, right: 10, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  label: { paddingHorizontal: 5 },
  icon: { width: 22 },
  row: { flexDirection: 'row' },
})
