import type { DirectoryBank } from '@mietfluss/backend/banking/directory/DirectoryFile'
import { dayAt, monthOf } from '@mietfluss/core/calendar'
import type { BankSetup } from '../BankSetup'
import type { SandboxState } from '../state'
import { inventIban, playStory, type SampleAccount, transfer } from './payments'
import { HOUSE_BANK, PORTFOLIO } from './portfolio'
import { singleFlat } from './singleFlat'

const FOERDEWIK = { id: 'foerdewik', name: 'Fördewik Direktbank', city: 'Kiel', blz: '93030020', bic: 'FWIKDEH2' }
const HEIDMOOR = { id: 'heidmoor', name: 'Heidmoor Kreditbank', city: 'Lüneburg', blz: '94011800', bic: 'HMKBDE31' }
const WEIDENAU = { id: 'weidenau', name: 'Weidenauer Spar- und Leihbank', city: 'Siegen', blz: '98062550', bic: 'WSLBDED1' }

export const BANK_THAT_WANTS_THE_PIN: DirectoryBank = {
  id: 'talbrueck',
  name: 'Talbrücker Genossenschaftsbank',
  city: 'Wuppertal',
  blz: '97091640',
  bic: 'TBGBDES1',
  formerBlz: [],
  sample: true,
  profile: { unavailable: 'needs_pin' },
}

const FLATS = {
  kiel: { street: 'Uferstraße 8', tenant: 'Selin Achterberg', baseRent: 940, utilities: 210, maintenanceFee: 290, instalment: 610 },
  lueneburg: { street: 'Kontorgasse 5', tenant: 'Malte Oltmann', baseRent: 560, utilities: 130, maintenanceFee: 185, instalment: 340 },
  siegen: { street: 'Ahornweg 12', tenant: 'Nora Brandhoff', baseRent: 630, utilities: 150, maintenanceFee: 205, instalment: 395 },
}

const DOLLAR_ACCOUNT: SampleAccount = {
  name: 'Dollarkonto',
  iban: inventIban('Dollarkonto', FOERDEWIK.blz),
  currency: 'USD',
  openingCents: 120_000,
  story: ({ number }) => [number % 3 === 0 && transfer(14, 4180, 'Northgate Securities', 'Quarterly dividend')],
}

/** Invented banks of one invented landlord, each with another way to consent. */
export const sampleBanks = (now: () => Date, state: SandboxState): BankSetup[] => {
  const holding = (...accounts: SampleAccount[]): BankSetup['accounts'] => () => {
    const today = dayAt(now())
    const firstShown = state.storyMonth && state.storyMonth < today ? state.storyMonth : monthOf(today)
    state.storyMonth = firstShown
    return accounts.map((account) => playStory(account, firstShown, today))
  }

  return [
    { ...HOUSE_BANK, id: 'elsterfeld', city: 'Leipzig', bic: 'ELFBDE81', consentPage: true, accounts: holding(...PORTFOLIO) },
    {
      ...FOERDEWIK,
      approach: 'token-first',
      pageSize: 50,
      accounts: holding(singleFlat(FOERDEWIK, FLATS.kiel), DOLLAR_ACCOUNT),
    },
    {
      ...HEIDMOOR,
      consentPage: true,
      explicitStart: true,
      confirmation: true,
      customerNumber: {
        pattern: '^\\d{10}$',
        hint: { en: 'Ten digits. This sample bank takes any.', de: 'Zehn Ziffern. Diese Beispielbank nimmt beliebige an.' },
      },
      accounts: holding(singleFlat(HEIDMOOR, FLATS.lueneburg)),
    },
    {
      ...WEIDENAU,
      consentPage: true,
      approach: 'oauth',
      reports: 'camt',
      history: 'first-read-only',
      accounts: holding(singleFlat(WEIDENAU, FLATS.siegen)),
    },
  ]
}
