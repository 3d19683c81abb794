import type { Language } from '@mietfluss/types'
import type { Request } from 'express'

export const languageOf = (request: Request): Language => (request.acceptsLanguages('en', 'de') === 'de' ? 'de' : 'en')
