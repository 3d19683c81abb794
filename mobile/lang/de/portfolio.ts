import type * as en from '../en'

export const portfolio: typeof en.portfolio = {
  title: 'Portfolio',
}
