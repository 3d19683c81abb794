import type * as en from '../en'

export const privacy: typeof en.privacy = {
  title: 'Datenschutz',
}
