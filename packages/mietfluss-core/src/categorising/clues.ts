import type { Sign } from '../evidence/readEvidence'

/** A weight from 1 to 100, and the signs that must all be there. The first sign's words are shown as the reason. */
export type Clue = [weight: number, ...signs: Sign[]]

/** A clue of this weight files a booking by itself. A lighter one needs a series, an address or a letting account beside it. */
export const CONVINCING = 40
/** A series with a clue of this weight needs no question whether it is letting. */
export const HINT = 30

export const LETTING_CLUES = {
  rent: [
    [76, 'rent', 'in', 'atProperty'],
    [65, 'fee', 'welfare', 'in'], // Here "Wohngeld" is housing benefit.
    [64, 'rent', 'out', 'refund'],
    [64, 'rent', 'out', 'returned'],
    [60, 'rent', 'in'],
    [59, 'fee', 'person', 'in'],
    [56, 'rentCode', 'in'],
    [52, 'interest', 'person', 'dwelling', 'in'], // Austria's "Zins" is rent.
    [52, 'interest', 'person', 'month', 'in'],
    [52, 'interest', 'person', 'atAddress', 'in'],
    [50, 'utilities', 'prepayment', 'in'],
    [42, 'utilities', 'month', 'in'],
    [35, 'welfare', 'in'],
    [30, 'atAddress', 'in'],
    [30, 'dwelling', 'in'],
    [30, 'parking', 'in'],
    [30, 'letting', 'in'],
    [15, 'month', 'person', 'in'],
  ],
  settlement: [
    [58, 'utilities', 'statement', 'in'],
    [58, 'utilities', 'backPayment', 'in'],
    [49, 'utilities', 'refund', 'person', 'out'],
    [49, 'utilities', 'credit', 'out'],
    [45, 'utilities', 'year', 'in'],
    [44, 'statement', 'dwelling', 'person', 'in'],
    [44, 'statement', 'atAddress', 'person', 'in'],
  ],
  loan: [
    [96, 'loan', 'atProperty', 'out'],
    [92, 'loan', 'owner', 'out'],
    [92, 'principal', 'owner', 'out'],
    [92, 'specialRepayment', 'owner', 'out'],
    [92, 'mortgage', 'out'],
    [84, 'loan', 'interest', 'out'],
    [84, 'principal', 'interest', 'out'],
    [70, 'loan', 'out'],
    [60, 'loanCode', 'out'],
    [58, 'principal', 'out'],
    [58, 'interest', 'buildingSociety', 'out'],
    [52, 'interest', 'out'],
    [50, 'specialRepayment', 'bank', 'out'],
    [50, 'bank', 'atAddress', 'out'],
    [50, 'buildingSociety', 'atAddress', 'out'],
    [45, 'mortgageLender', 'out'],
    [35, 'instalment', 'bank', 'out'],
    [35, 'instalment', 'buildingSociety', 'out'],
    [35, 'instalment', 'nameless', 'out'],
  ],
  fee: [
    [82, 'levy', 'out'],
    [82, 'fee', 'association'],
    [80, 'association', 'out'],
    [72, 'fee', 'out'],
    [70, 'association', 'statement'],
    [62, 'utilities', 'manager', 'out'], // So Austrian owners pay their share of the house.
    [62, 'charge', 'manager', 'out'],
    [62, 'prepayment', 'manager', 'out'],
    [62, 'ownersCommunity', 'manager'],
    [59, 'statement', 'manager'],
    [58, 'fee', 'in'],
    [55, 'association', 'in'],
    [52, 'ownersCommunity', 'atAddress', 'out'],
    [52, 'charge', 'dwelling', 'out'],
    [52, 'charge', 'atAddress', 'out'],
    [49, 'manager', 'atAddress', 'out'],
    [35, 'manager', 'dwelling', 'out'],
  ],
  cost: [
    [78, 'landlordCost', 'out'],
    [68, 'landlordService', 'out'],
    [66, 'letting', 'out'],
    [66, 'buildingCost', 'municipality'],
    [65, 'atProperty', 'rent', 'firm', 'out'], // Meters and smoke alarms are hired.
    [64, 'buildingCost', 'out'],
    [64, 'municipality', 'atAddress', 'out'],
    [60, 'taxCode', 'out'],
    [57, 'landlordCost', 'in'],
    [56, 'buildingService', 'out'],
    [55, 'invoice', 'manager', 'atAddress', 'out'],
    [54, 'repair', 'out'],
    [54, 'upkeep', 'out'],
    [53, 'insurer', 'buildingCost', 'in'],
    [53, 'insurer', 'repair', 'in'],
    [53, 'insurer', 'atAddress'],
    [53, 'supplier', 'atAddress'],
    [53, 'supply', 'atAddress', 'out'],
    [53, 'trade', 'invoice', 'in'],
    [47, 'atProperty', 'out'],
    [46, 'buildingService', 'in'],
    [46, 'landlordService', 'in'],
    [44, 'utilities', 'out'],
    [42, 'trade', 'out'],
    [42, 'upkeepFirm', 'out'],
    [41, 'supply', 'out'],
    [41, 'supplier', 'firm'],
    [40, 'utilities', 'in'],
    [30, 'supplier', 'out'],
    [25, 'diyStore'],
    [15, 'insurer'],
    [15, 'municipality', 'out'],
  ],
} satisfies Record<string, Clue[]>

/** Named after the reason that the owner is shown. */
export const PRIVATE_CLUES = {
  own_transfer: [[100, 'ownAccount'], [90, 'owner'], [55, 'transfer'], [54, 'savingsContract'], [50, 'broker']],
  deposit: [[98, 'deposit']],
  own_home: [[99, 'ownHome', 'out'], [63, 'rent', 'out'], [56, 'rentCode', 'out']],
  consumer_credit: [[94, 'consumerCredit', 'out'], [94, 'consumerGoods', 'loan'], [88, 'consumerLender', 'out']],
  loan_payout: [[91, 'payout', 'loan', 'in'], [91, 'payout', 'mortgage', 'in'], [54, 'loan', 'in'], [54, 'mortgage', 'in'], [50, 'mortgageLender', 'in']],
  purchase: [[83, 'purchase', 'out'], [55, 'purchase', 'in'], [69, 'conveyancer', 'out']],
  bank_charge: [
    [81, 'bankCharge', 'nameless', 'out'],
    [81, 'bankCharge', 'bank', 'out'],
    [91, 'bankCharge', 'owner'],
    [56, 'interest', 'chargeCode'],
    [55, 'bankCharge'],
    [50, 'interest', 'in'],
    [45, 'chargeCode', 'out'],
    [45, 'income', 'nameless', 'out'],
  ],
  income: [[80, 'income', 'firm', 'in'], [57, 'income', 'in'], [55, 'incomeCode', 'in'], [55, 'incomePayer', 'in'], [28, 'invoice', 'in']],
  household: [
    [93, 'card', 'owner'],
    [79, 'private', 'repair'],
    [79, 'private', 'buildingCost'],
    [75, 'privateBill'],
    [75, 'hire'],
    [74, 'support', 'out'],
    [73, 'consumerGoods', 'out'],
    [62, 'share', 'relative', 'in'],
    [61, 'support'],
    [58, 'card'],
    [58, 'cardCode'],
    [45, 'household'],
    [45, 'residence', 'out'],
    [45, 'private'],
    [45, 'consumerGoods'],
    [43, 'shop', 'out'],
    [43, 'incomePayer', 'out'],
    [20, 'shop', 'in'],
    [20, 'relative'],
  ],
} satisfies Record<string, Clue[]>

export type PrivateNature = keyof typeof PRIVATE_CLUES
export type Nature = keyof typeof LETTING_CLUES | PrivateNature | 'unknown'

export const isPrivate = (nature: Nature): nature is PrivateNature => nature in PRIVATE_CLUES
