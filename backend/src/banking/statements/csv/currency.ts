const CODES = new Set(Intl.supportedValuesOf('currency'))
/** `¤` is the euro sign of ISO-8859-15, which cannot be distinguished from Latin-1. */
const SYMBOLS = new Map([['€', 'EUR'], ['¤', 'EUR'], ['EURO', 'EUR'], ['£', 'GBP'], ['$', 'USD']])

/** The ISO code for a code or a symbol. */
export const readCurrency = (written: string | undefined): string | undefined => {
  const text = written?.toUpperCase() ?? ''
  return CODES.has(text) ? text : SYMBOLS.get(text)
}
