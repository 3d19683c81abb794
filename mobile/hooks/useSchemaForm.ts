import { zodResolver } from '@hookform/resolvers/zod'
import { wordedIn } from '@mietfluss/types'
import { type DefaultValues, type FieldValues, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { language } from '@/lang/i18n'

/** A form that is checked by the schema which the server checks too, in the owner's language. */
export const useSchemaForm = <Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  options?: NoInfer<UseFormProps<Values, unknown, Checked>>,
): UseFormReturn<Values, unknown, Checked> =>
  useForm<Values, unknown, Checked>({ resolver: zodResolver(schema, wordedIn(language())), defaultValues, ...options })
