import type * as en from '../en'

export const rules: typeof en.rules = {
  title: 'Regeln',
}
