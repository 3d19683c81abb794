import { z } from 'zod'

export const Language = z.enum(['de', 'en'])
export type Language = z.infer<typeof Language>

const en = {
  required: 'Please fill this in.',
  invalid: 'This value is not valid.',
  tooShort: 'Use at least {n} characters.',
  tooLong: 'Use at most {n} characters.',
  tooFew: 'Give at least {n}.',
  tooMany: 'Give at most {n}.',
  tooSmall: 'Enter at least {n}.',
  tooBig: 'Enter at most {n}.',
  oneLine: 'Use a single line of text.',
  email: 'Enter an e-mail address such as name@example.com.',
  code: 'Enter the six digits from the e-mail.',
  date: 'Enter a valid date.',
  month: 'Enter a month such as 2026-12.',
  iban: 'This is not a valid IBAN.',
  amount: 'Enter an amount from €0.00 to €10,000,000.00.',
  signedAmount: 'Enter an amount from €0.01 to €10,000,000.00.',
  dueDay: 'Enter a day from 1 to 28.',
  endBeforeStart: 'The end date must be on or after the start date.',
  loanParts: 'Interest + principal must equal the instalment.',
  annuityNeedsRate: 'An annuity needs the interest rate and both parts.',
  termOrder: 'Each change of amount needs a later month than the one before.',
  unitTwice: 'Each unit needs a label of its own.',
  unknownUnit: 'Choose one of the property’s units.',
  sharesSum: 'The parts must add up to the amount.',
  bankFact: 'This comes from your bank and cannot be changed.',
}

const de: typeof en = {
  required: 'Bitte ausfüllen.',
  invalid: 'Dieser Wert ist ungültig.',
  tooShort: 'Bitte mindestens {n} Zeichen verwenden.',
  tooLong: 'Bitte höchstens {n} Zeichen verwenden.',
  tooFew: 'Bitte mindestens {n} angeben.',
  tooMany: 'Bitte höchstens {n} angeben.',
  tooSmall: 'Bitte mindestens {n} eingeben.',
  tooBig: 'Bitte höchstens {n} eingeben.',
  oneLine: 'Bitte nur eine Zeile Text eingeben.',
  email: 'Bitte eine E-Mail-Adresse wie name@example.com eingeben.',
  code: 'Bitte die sechs Ziffern aus der E-Mail eingeben.',
  date: 'Bitte ein gültiges Datum eingeben.',
  month: 'Bitte einen Monat wie 2026-12 eingeben.',
  iban: 'Das ist keine gültige IBAN.',
  amount: 'Bitte einen Betrag von 0,00 € bis 10.000.000,00 € eingeben.',
  signedAmount: 'Bitte einen Betrag von 0,01 € bis 10.000.000,00 € eingeben.',
  dueDay: 'Bitte einen Tag von 1 bis 28 eingeben.',
  endBeforeStart: 'Das Ende darf nicht vor dem Beginn liegen.',
  loanParts: 'Zinsen + Tilgung müssen die Rate ergeben.',
  annuityNeedsRate: 'Für eine Annuität braucht es Zinssatz, Zins- und Tilgungsanteil.',
  termOrder: 'Jede Betragsänderung braucht einen späteren Monat als die vorige.',
  unitTwice: 'Jede Einheit braucht eine eigene Bezeichnung.',
  unknownUnit: 'Bitte eine Einheit dieser Immobilie wählen.',
  sharesSum: 'Die Teile müssen zusammen den Betrag ergeben.',
  bankFact: 'Das stammt von Ihrer Bank und lässt sich nicht ändern.',
}

export type InputRule = keyof typeof en

/** Names the rule that a refinement checks, so that its message can be given in the reader's language. */
export const broken = (rule: InputRule) => ({ params: { rule } })

const SIZE_RULES: Record<string, [InputRule, InputRule]> = { string: ['tooShort', 'tooLong'], array: ['tooFew', 'tooMany'] }

const ruleOf = (issue: z.core.$ZodRawIssue): [InputRule, (number | bigint)?] => {
  switch (issue.code) {
    case 'custom':
      return [issue.params?.rule ?? 'invalid']
    case 'too_small':
      return issue.input === '' ? ['required'] : [SIZE_RULES[issue.origin]?.[0] ?? 'tooSmall', issue.minimum]
    case 'too_big':
      return [SIZE_RULES[issue.origin]?.[1] ?? 'tooBig', issue.maximum]
    default:
      if ((issue.input ?? '') === '') {
        return ['required']
      }
      return [issue.format === 'email' || issue.format === 'date' ? issue.format : 'invalid']
  }
}

export const ruleMessage = (rule: InputRule, language: Language): string => ({ de, en })[language][rule]

/** Parse options that word every issue for the owner. Forms and routes both use them. */
export const wordedIn = (language: Language): { error: z.core.$ZodErrorMap } => ({
  error: (issue) => {
    const [rule, limit] = ruleOf(issue)
    return ruleMessage(rule, language).replace('{n}', String(limit))
  },
})
