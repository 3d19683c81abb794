import { Language } from '@mietfluss/types'
import { getLocales } from 'expo-localization'
import { I18n } from 'i18n-js'
import { deviceState } from '@/services/deviceState'
import * as de from './de'
import * as en from './en'

type KeysOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string, other: string } ? Key : `${Key}.${KeysOf<Texts[Key]>}`
}[keyof Texts & string]

type TextKey = KeysOf<typeof en>

const i18n = new I18n({ de: { ...de }, en: { ...en } })
// In one pass, so that a name or a booking's text is never itself searched for placeholders.
i18n.interpolate = (_, text, values) => text.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder))

const phoneLanguage = getLocales().map(({ languageCode }) => Language.safeParse(languageCode).data).find(Boolean) ?? 'en'

/** The owner's language, or the phone's before anyone signs in. Screens are drawn anew when it changes. */
export const language = (): Language => deviceState().user?.language ?? phoneLanguage

/** A text with its `%{placeholders}` filled in. `count` chooses between `one` and `other`. */
export const t = (key: TextKey, values?: Record<string, string | number>): string => i18n.t(key, { ...values, locale: language() })
