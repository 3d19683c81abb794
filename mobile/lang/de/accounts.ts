import type * as en from '../en'

export const accounts: typeof en.accounts = {
  title: 'Konten',
}
