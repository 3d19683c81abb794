export const onboarding = {
  step: 'Step %{number} of %{total}',
  steps: { bank: 'Connect bank', property: 'Add property', review: 'Review' },
  nextProperty: 'Next: add a property',
}
