import type * as en from '../en'

export const statements: typeof en.statements = {
  title: 'Kontoauszug importieren',
}
