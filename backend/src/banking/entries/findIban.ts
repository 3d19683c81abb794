import { countrySpecs } from 'ibantools'

/** The first IBAN in a text, also in groups of four or with a currency glued to it: its country says how long it is. */
export const findIban = (text: string): string | null => {
  for (const [candidate, country = ''] of text.toUpperCase().matchAll(/\b([A-Z]{2})\d\d(?:\s?[A-Z\d]){11,30}/g)) {
    const { chars, bban_regexp: bban } = countrySpecs[country] ?? {}
    const iban = candidate.replace(/\s/g, '').slice(0, chars)
    if (bban && new RegExp(bban).test(iban.slice(4))) {
      return iban
    }
  }
  return null
}
