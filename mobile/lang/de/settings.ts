import type * as en from '../en'

export const settings: typeof en.settings = {
  title: 'Einstellungen',
}
