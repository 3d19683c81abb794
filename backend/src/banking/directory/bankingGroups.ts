import type { Profile, Xs2aProfile } from './Profile'

interface BankingGroup {
  /** A bank of the Bundesbank's file belongs to the first group of which one of these fits. */
  known: { bic?: RegExp, name?: RegExp, blz?: RegExp }
  /** One without `baseUrl` can be connected once the operator adds the address from the bank's developer portal. */
  profile: Partial<Profile>
}

const deutscheBank = (brand: string, customerNumber: Xs2aProfile['customerNumber']): Xs2aProfile =>
  ({ baseUrl: `https://xs2a.db.com/ais/DE/${brand}`, dateHeader: true, customerNumber })

const BRANCH_AND_ACCOUNT = {
  pattern: '^\\d{10}$',
  hint: {
    en: 'Your branch number (3 digits), followed by your customer number (7 digits).',
    de: 'Ihre Filialnummer (3 Ziffern), gefolgt von Ihrer Kundennummer (7 Ziffern).',
  },
}

const loginName = (type: string, en: string, de: string): Xs2aProfile['customerNumber'] =>
  ({ type, pattern: '^[!-~]{1,64}$', hint: { en: `${en}, not your password.`, de: `${de}, nicht Ihr Passwort.` } })

/** From banks' documentation and recorded sandboxes. None has been tried against a live bank. */
export const BANKING_GROUPS: Record<string, BankingGroup> = {
  postbank: {
    known: { bic: /^PBNKDE/, name: /^Postbank\b/i },
    profile: deutscheBank('Postbank', loginName('DE_ONLB_POBA', 'Your Postbank ID', 'Ihre Postbank ID')),
  },
  norisbank: { known: { bic: /^NORSDE/ }, profile: deutscheBank('Noris', { ...BRANCH_AND_ACCOUNT, type: 'DE_ONLB_NORIS' }) },
  'deutsche-bank': { known: { bic: /^DEUTDE/ }, profile: deutscheBank('DB', { ...BRANCH_AND_ACCOUNT, type: 'DE_ONLB_DB' }) },
  comdirect: { known: { bic: /^COBADEHD/, name: /comdirect/i }, profile: {} },
  commerzbank: { known: { bic: /^(COBA|DRES)DE/ }, profile: {} },
  n26: {
    known: { bic: /^NTSBDE/ },
    profile: {
      baseUrl: 'https://xs2a.tech26.de/v1/berlin-group',
      preStep: { grant: 'client_credentials', tokenUrl: 'https://xs2a.tech26.de/oauth2/token?role=DEDICATED_AISP' },
      stateHeader: 'TPP-State',
    },
  },
  ing: { known: { bic: /^INGDDE/ }, profile: { unavailable: 'not_supported' } },
  dkb: { known: { bic: /^BYLADEM1001$/ }, profile: { tokenHeader: 'PSD2-AUTHORIZATION' } },
  hypovereinsbank: {
    known: { bic: /^HYVEDE/ },
    profile: { customerNumber: loginName('HVB_ONLINEBANKING', 'Your Direct Banking number', 'Ihre Direct-Banking-Nummer') },
  },
  consorsbank: { known: { bic: /^CSDBDE/ }, profile: {} },
  targobank: { known: { bic: /^CMCIDEDD/ }, profile: {} },
  santander: { known: { bic: /^SCFBDE/ }, profile: { registeredRedirectUri: true } },
  atruvia: {
    known: { bic: /^GENODE/, name: /Volksbank|Raiffeisen|\bVR[- ]Bank|Sparda|\bPSD Bank/i, blz: /^\d{3}9/ },
    profile: { unavailable: 'needs_pin' },
  },
  sparkassen: {
    known: { name: /(?<!Bau)sparkasse|\bSpk\b/i },
    profile: { baseUrl: 'https://xs2a.f-i-apim.de:8443/fixs2aop-env/xs2a-api/{blz}', reports: 'camt', oauthWithoutRedirectUri: true },
  },
}
