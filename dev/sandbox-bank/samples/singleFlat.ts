import { digits, directDebit, inventIban, monthFigure, printedSplit, type SampleAccount, standingOrder } from './payments'

interface Flat {
  street: string
  tenant: string
  /** These four are whole euros a month. */
  baseRent: number
  utilities: number
  maintenanceFee: number
  instalment: number
}

/** The account of one more flat, financed by the bank that keeps it. */
export const singleFlat = (bank: { name: string, city: string, blz: string }, flat: Flat): SampleAccount => {
  const { street, tenant, baseRent, utilities } = flat
  const loan = { cents: flat.instalment * 100, debtCents: flat.instalment * 21_000, ratePct: 2.9 }
  return {
    name: 'Hauskonto',
    iban: inventIban(street, bank.blz),
    openingCents: 284_012,
    story: (month) => [
      standingOrder(2, (baseRent + utilities) * 100, tenant, `Miete ${street}, Kaltmiete ${baseRent} + NK ${utilities}`),
      directDebit(4, -flat.maintenanceFee * 100, `WEG ${street}`, `Hausgeld ${monthFigure(month.month)}`),
      directDebit(5, -loan.cents, bank.name, `Darlehen 7${digits(street, 9)} ${street} ${printedSplit(loan, month)}`),
      month.number % 3 === 2 && directDebit(15, -6120, `Stadtkasse ${bank.city}`, `Grundsteuer B ${street}`),
    ],
  }
}
