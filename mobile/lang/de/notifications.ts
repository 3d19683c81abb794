import type * as en from '../en'

export const notifications: typeof en.notifications = {
  title: 'Mitteilungen',
}
