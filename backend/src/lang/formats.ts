import type { Language } from '@mietfluss/types'

const formatsFor = (locale: string) => {
  const euros = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' })
  const list = new Intl.ListFormat(locale)
  const dates = (options: Intl.DateTimeFormatOptions): ((dayOrMonth: string) => string) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })
    return (dayOrMonth) => format.format(new Date(dayOrMonth))
  }
  return {
    money: (cents: number): string => euros.format(cents / 100 || 0).replace('-', '−'),
    day: dates({ dateStyle: 'long' }),
    shortDay: dates({ day: '2-digit', month: '2-digit', year: 'numeric' }),
    month: dates({ month: 'long', year: 'numeric' }),
    monthName: dates({ month: 'long' }),
    list: (items: string[]): string => list.format(items),
  }
}

/** Amounts, days and months as each language writes them. */
export const formats = { en: formatsFor('en-GB'), de: formatsFor('de-DE') } satisfies Record<Language, unknown>
