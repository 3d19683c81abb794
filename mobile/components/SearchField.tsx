import debounce from 'lodash.debounce'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { t } from '@/lang/i18n'
import { fontFamily, radius, size, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

const PAUSE_MS = 250

interface SearchFieldProps {
  placeholder: string
  /** Told the trimmed text once typing pauses. It must keep its identity between renders, as a state's setter does. */
  onSearch: (text: string) => void
}

export const SearchField = ({ placeholder, onSearch }: SearchFieldProps): ReactNode => {
  const { colors } = useTheme()
  const [text, setText] = useState('')
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch])
  useEffect(() => search.cancel, [search])

  const type = (typed: string): void => {
    setText(typed)
    search(typed.replace(/\s+/g, ' ').trim())
  }

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={type}
        onSubmitEditing={() => search.flush()}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, text === '' && styles.withoutClear, { color: colors.onSurface, backgroundColor: colors.surface }]}
      />
      <View style={styles.icon}><Icon name="magnify" size={22} /></View>
      {text !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => type('')} style={styles.clear} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { minHeight: size.search, borderRadius: radius.control, paddingHorizontal: size.touch, fontFamily: fontFamily.regular, fontSize: 16 },
  withoutClear: { paddingRight: space.sm },
  icon: { position: 'absolute', left: space.md + 2, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
