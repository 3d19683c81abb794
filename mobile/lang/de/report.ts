import type * as en from '../en'

export const report: typeof en.report = {
  title: 'Jahresbericht',
}
