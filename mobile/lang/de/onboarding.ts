import type * as en from '../en'

export const onboarding: typeof en.onboarding = {
  step: 'Schritt %{number} von %{total}',
  steps: { bank: 'Bank', property: 'Immobilie', review: 'Verträge' },
  nextProperty: 'Weiter: Immobilie anlegen',
}
