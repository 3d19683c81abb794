// This module imports no schema at run time, so a bundle that needs only these values, such as the workers', omits zod.
import type { Amounts, ContractType } from './contract'

export const DEFAULT_GRACE_DAYS = 5
export const MAX_STATEMENT_BYTES = 50 * 1024 * 1024

/** In the order in which charts stack them. */
export const CATEGORIES = ['rent', 'utilities', 'maintenance_fee', 'operating_cost', 'interest', 'principal', 'other', 'unassigned'] as const

export const CONTRACT_TYPES = ['lease', 'loan', 'maintenance_fee'] as const

/** The amount fields of each type; the first is required. */
export const AMOUNT_FIELDS = {
  lease: ['baseRentCents', 'utilitiesCents'],
  loan: ['installmentCents', 'interestCents', 'principalCents'],
  maintenance_fee: ['amountCents'],
} as const satisfies Record<ContractType, (keyof Amounts)[]>

/** Most urgent first. */
export const RENT_STATUSES = ['overdue', 'partial', 'expected', 'paid'] as const

/** The first six are what the German tax form Anlage V asks for. The rest is cash flow that is shown apart. */
export const REPORT_GROUPS = [
  'base_rent', 'utilities', 'interest', 'repairs', 'operating_costs', 'maintenance_fees',
  'principal', 'unsplit_loan', 'other', 'unassigned',
] as const

export const REPORT_SECTIONS = ['income', 'expenses', 'apart'] as const
