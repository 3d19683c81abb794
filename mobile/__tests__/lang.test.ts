import * as de from '@/lang/de'
import * as en from '@/lang/en'
import { formatDay, formatMoney, formatMonth, formatRecentDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { changeDeviceState } from '@/services/deviceState'
import { owner, TODAY } from './support/fakeApi'

const placeholdersOf = (texts: object, path = ''): string[] => Object.entries(texts).flatMap(([key, text]) => (typeof text === 'string'
  ? [...new Set(text.match(/%\{(?!count\})\w+\}/g))].map((name) => `${path}${key} ${name}`)
  : placeholdersOf(text, `${path}${key}.`))).sort()

it('has the same placeholders in both languages', () => {
  expect(placeholdersOf(de)).toEqual(placeholdersOf(en))
})

it.each([
  ['en', ['+€1,234,567.89', '−€0.05', '€0.00', '3 Mar 2021', 'March 2026', 'yesterday', '4 Dec', '4 Dec 2025']],
  ['de', ['+1.234.567,89\u00A0€', '−0,05\u00A0€', '0,00\u00A0€', '03.03.2021', 'März 2026', 'gestern', '4. Dez.', '04.12.2025']],
])('writes money and dates in %s', async (language, expected) => {
  await changeDeviceState({ user: { ...owner, language } })
  expect([
    ...[123_456_789, -5, 0].map((cents) => formatMoney(cents, { signed: true })),
    formatDay('2021-03-03'),
    formatMonth('2026-03'),
    ...['2026-12-09', '2026-12-04', '2025-12-04'].map((day) => formatRecentDay(day, TODAY)),
  ]).toEqual(expected)
})

it.each(['$& $1', '%{total}', '{{total}}', '_#$#_'])('leaves an owner\'s text as it is: %s', async (number) => {
  await changeDeviceState({ user: owner })
  expect(t('onboarding.step', { number, total: 3 })).toBe(`Step ${number} of 3`)
})
