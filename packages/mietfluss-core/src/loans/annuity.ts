export interface LoanParts {
  interestCents: number
  principalCents: number
}

interface Rate {
  interestRatePct: number
  intervalMonths: number
}

const ratePerPeriod = ({ interestRatePct, intervalMonths }: Rate): number => (interestRatePct * intervalMonths) / 1200

/** The parts of the next instalment. Interest that the instalment does not cover is cut off, so that the parts always add up. */
export const loanPartsFrom = (loan: Rate & { installmentCents: number, remainingDebtCents: number }): LoanParts => {
  const interestCents = Math.min(loan.installmentCents, Math.round(loan.remainingDebtCents * ratePerPeriod(loan)))
  return { interestCents, principalCents: loan.installmentCents - interestCents }
}

/** The parts of the same instalment some months later or earlier: each period, repayment grows by the interest that it saved. */
export const rollAnnuity = (parts: LoanParts, rate: Rate, months: number): LoanParts => {
  const installmentCents = parts.interestCents + parts.principalCents
  const growth = (1 + ratePerPeriod(rate)) ** Math.floor(months / rate.intervalMonths)
  const principalCents = Math.min(installmentCents, Math.round(parts.principalCents * growth))
  return { interestCents: installmentCents - principalCents, principalCents }
}
