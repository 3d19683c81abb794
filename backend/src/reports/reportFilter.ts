import { reportDays } from '@mietfluss/core/report/tenDayRule'
import { matchAll, matchDays, matchEither, matchPart, TO_REVIEW, type TransactionFilter } from '../services/blocks/filters'
import { ANY_PROPERTY } from '../services/blocks/partKeys'

/** The transactions that can count for `year` and either belong to the property, or to any if `propertyId` is null, or need review. */
export const buildReportFilter = (year: number, propertyId: string | null): TransactionFilter =>
  matchAll([matchEither(matchPart({ propertyId: propertyId ?? ANY_PROPERTY }), TO_REVIEW), matchDays(reportDays(year))])
