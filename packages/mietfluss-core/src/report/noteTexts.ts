import type { Language } from '@mietfluss/types'

const en = {
  caveats: {
    running: (year: number) => `${year} is not over yet.`,
    withoutData: (months: string) => `Bank data is missing or incomplete for ${months}.`,
    toReview: (count: number, net: string) =>
      `${count === 1 ? '1 transaction still waits' : `${count} transactions still wait`} for review (${net}), which may change these figures.`,
    unsplitLoan: (amount: string) => `Loan instalments of ${amount} are not yet split, so their interest is missing from the expenses.`,
    unsplitRent: (amount: string) => `${amount} of the base rent may include utilities. Enter the prepayments in the leases to show them apart.`,
    estimated: (amount: string) => `${amount} of the interest is estimated. Compare it with your lender’s yearly statement.`,
  },
  general: [
    'Bank data cannot show depreciation, or how much of the maintenance fees went into the reserve. '
    + 'The association’s yearly statement gives the reserve share.',
    'Payments count on the day they were made. Regular ones that were both due and paid between 22 December and 10 January '
    + 'count for the year that they are for (§ 11 EStG).',
    'This report prepares your tax return. It is not tax advice.',
  ],
  remarks: { sample: 'Sample', estimated: 'Estimated', moved: (year: number) => `Counts for ${year}` },
}

const de: typeof en = {
  caveats: {
    running: (year) => `Das Jahr ${year} ist noch nicht zu Ende.`,
    withoutData: (months) => `Für ${months} fehlen Bankdaten ganz oder teilweise.`,
    toReview: (count, net) =>
      `${count === 1 ? '1 Umsatz ist' : `${count} Umsätze sind`} noch zu prüfen (${net}). Dadurch können sich die Zahlen ändern.`,
    unsplitLoan: (amount) => `Darlehensraten über ${amount} sind noch nicht aufgeteilt. Die darin enthaltenen Zinsen fehlen in den Werbungskosten.`,
    unsplitRent: (amount) => `In ${amount} der Kaltmiete können Umlagen enthalten sein. Tragen Sie die Vorauszahlungen in den Mietverträgen ein.`,
    estimated: (amount) => `${amount} der Schuldzinsen sind geschätzt. Vergleichen Sie sie mit dem Jahreskontoauszug Ihres Darlehens.`,
  },
  general: [
    'Bankdaten zeigen weder die Abschreibung (AfA) noch den Teil des Hausgelds, der in die Erhaltungsrücklage geflossen ist. '
    + 'Diesen Teil nennt die Jahresabrechnung der Eigentümergemeinschaft.',
    'Es zählt der Tag der Zahlung. Regelmäßige Zahlungen, die zwischen dem 22. Dezember und dem 10. Januar fällig waren und '
    + 'geleistet wurden, zählen für das Jahr, zu dem sie wirtschaftlich gehören (§ 11 EStG).',
    'Dieser Bericht bereitet Ihre Steuererklärung vor. Er ist keine Steuerberatung.',
  ],
  remarks: { sample: 'Beispiel', estimated: 'Geschätzt', moved: (year) => `Zählt für ${year}` },
}

/** Shared by the report screen, the PDF and the CSV. */
export const noteTexts: Record<Language, typeof en> = { en, de }
