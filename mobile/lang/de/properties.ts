import type * as en from '../en'

export const properties: typeof en.properties = {
  title: 'Immobilie',
}
