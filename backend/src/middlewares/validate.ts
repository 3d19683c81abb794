import { type Language, wordedIn } from '@mietfluss/types'
import type { z } from 'zod'
import { inEachLanguage } from '../lang/Wording'
import { invalidFields } from '../utils/ApiError'

/** The input as its schema reads it, or a 400 with the first message of each field. */
export const validate = <Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> => {
  const { success, data, error } = schema.safeParse(input)
  if (success) {
    return data
  }
  const issuesIn = (language: Language) => schema.safeParse(input, wordedIn(language)).error?.issues ?? []
  const issues = { de: issuesIn('de'), en: issuesIn('en') }
  const fields = error.issues.map(({ path }, index) => [path.join('.') || 'body', inEachLanguage((language) => issues[language][index]?.message ?? '')])
  throw invalidFields(Object.fromEntries(fields.reverse()))
}
