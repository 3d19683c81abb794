import type * as en from '../en'

export const transactions: typeof en.transactions = {
  title: 'Umsätze',
}
