import type { Wording } from './Wording'

export const onlyEuroRent: Wording = {
  en: 'Only a transaction in euros can pay rent.',
  de: 'Nur ein Umsatz in Euro lässt sich mit einer Miete verknüpfen.',
}
