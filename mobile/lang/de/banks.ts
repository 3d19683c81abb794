import type * as en from '../en'

export const banks: typeof en.banks = {
  title: 'Bank verbinden',
}
