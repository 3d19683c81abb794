const CODES = new Set(Intl.supportedValuesOf('currency'))
const SYMBOLS = new Map([['€', 'EUR'], ['EURO', 'EUR'], ['£', 'GBP'], ['$', 'USD']])

/** The ISO code for a code or a symbol. */
export const readCurrency = (written: string | undefined): string | undefined => {
  const text = written?.toUpperCase() ?? ''
  return CODES.has(text) ? text : SYMBOLS.get(text)
}
