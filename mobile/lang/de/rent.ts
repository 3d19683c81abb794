import type * as en from '../en'

export const rent: typeof en.rent = {
  title: 'Mieten',
}
