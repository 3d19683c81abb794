import type * as en from '../en'

export const contracts: typeof en.contracts = {
  title: 'Vertrag',
}
