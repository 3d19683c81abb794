import type { AlertType } from '@mietfluss/types'
import type { AlertFacts, MissingRentFacts } from '../models/Alert'
import { problems } from './banks'
import { formats } from './formats'
import { inEachLanguage, type Wording } from './Wording'

const { en, de } = formats

/** Shown on lock screens and as mail subjects, so they hold no name or amount. */
export const alertTitles: Record<AlertType, Wording> = {
  missing_rent: { en: 'Rent is missing', de: 'Miete fehlt' },
  connection_renewal: { en: 'Renew bank access', de: 'Bankzugang erneuern' },
  sync_error: { en: 'Sync failed', de: 'Abruf fehlgeschlagen' },
}

const missingRent = ({ tenant, property, month, dueDate, expectedCents, openCents }: MissingRentFacts): Wording => {
  const who = property ? `${tenant}, ${property}` : tenant
  return openCents < expectedCents
    ? {
        en: `${who}: the rent for ${en.month(month)} is ${en.money(openCents)} short of ${en.money(expectedCents)}. It was due on ${en.day(dueDate)}.`,
        de: `${who}: Von ${de.money(expectedCents)} Miete für ${de.month(month)} fehlen ${de.money(openCents)}. Sie war am ${de.day(dueDate)} fällig.`,
      }
    : {
        en: `${who}: the rent of ${en.money(expectedCents)} for ${en.month(month)} was due on ${en.day(dueDate)}.`,
        de: `${who}: Die Miete von ${de.money(expectedCents)} für ${de.month(month)} war am ${de.day(dueDate)} fällig.`,
      }
}

export const alertMessage = (facts: AlertFacts, today: string): Wording => {
  switch (facts.type) {
    case 'missing_rent':
      return missingRent(facts)
    case 'connection_renewal':
      return {
        en: `Your consent for ${facts.bankName} ${facts.endsOn < today ? 'ran until' : 'ends on'} ${en.day(facts.endsOn)}.`,
        de: `Ihre Freigabe für ${facts.bankName} ${facts.endsOn < today ? 'galt bis zum' : 'endet am'} ${de.day(facts.endsOn)}.`,
      }
    case 'sync_error':
      return inEachLanguage((language) => `${facts.bankName}: ${problems[facts.problem][language]}`)
  }
}

export const nextSteps: Record<AlertType, Wording> = {
  missing_rent: {
    en: 'Open Rent in Mietfluss to link a payment, mark the rent as paid, or share a reminder.',
    de: 'Unter „Mieten“ in Mietfluss können Sie eine Zahlung verknüpfen, die Miete als bezahlt markieren oder eine Erinnerung teilen.',
  },
  connection_renewal: {
    en: 'Renew it under Accounts in Mietfluss. Without it, missing rent goes unnoticed.',
    de: 'Erneuern Sie sie unter „Konten“ in Mietfluss. Ohne sie bleibt fehlende Miete unbemerkt.',
  },
  sync_error: {
    en: 'Open Accounts in Mietfluss to see what you can do.',
    de: 'Unter „Konten“ in Mietfluss sehen Sie, was Sie tun können.',
  },
}

export const mailFooter: Wording = {
  en: 'You can turn these alerts off under Notifications. Mietfluss never asks for your PIN or a TAN.',
  de: 'Diese Hinweise können Sie unter „Mitteilungen“ abschalten. Mietfluss fragt nie nach Ihrer PIN oder einer TAN.',
}
