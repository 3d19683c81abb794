import type * as en from '../en'

export const auth: typeof en.auth = {
  title: 'Anmelden',
}
