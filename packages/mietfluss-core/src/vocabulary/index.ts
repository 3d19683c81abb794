import { FILLER_WORDS } from './addresses'
import { COST_WORDS } from './costs'
import { LETTING_WORDS } from './letting'
import { LOAN_WORDS } from './loans'
import { PRIVATE_WORDS } from './privateLife'

/** All that is looked for in a booking's text. */
export const TEXT_WORDS = { ...LETTING_WORDS, ...LOAN_WORDS, ...COST_WORDS, ...PRIVATE_WORDS, ...FILLER_WORDS }
export type TextTopic = keyof typeof TEXT_WORDS

/** Words that decide much, and so are recognised with one letter wrong, missing, added or swapped. */
export const OFTEN_MISSPELT = `
  miete, kaution, mietkaution, nebenkosten, betriebskosten, abrechnung, nachzahlung, hausgeld, grundsteuer, darlehen, wohnung, stellplatz`
