import { buildReportFileName } from '@mietfluss/core/report/naming'
import type { ReportBooking, ReportBooks, ReportFiling } from '@mietfluss/core/report/ReportBooks'
import { yearlyReport } from '@mietfluss/core/report/yearlyReport'
import type { Language, YearlyReport } from '@mietfluss/types'
import { readFiling, type StoredFiling } from '../models/storedFiling'
import type { Edition } from '../reports/content'
import { renderReportCsv } from '../reports/reportCsv'
import { type BsonBatch, decodeBsonBatch } from '../utils/bsonBatch'
import { type SerializedJson, serializeJson } from '../utils/serializeJson'

/** The fields of a stored transaction that the report reads. */
export type ReportRow = Omit<ReportBooking, 'id'> & { _id: string, filing: StoredFiling<ReportFiling> }

export interface ReportRequest {
  books: Omit<ReportBooks, 'filed'>
  transactions: BsonBatch<ReportRow>[]
  year: number
  propertyId: string | null
}

interface ReportFileRequest extends ReportRequest {
  language: Language
}

interface ReportFile {
  fileName: string
  content: Uint8Array | string
}

const computeReport = ({ books, transactions, year, propertyId }: ReportRequest): YearlyReport => {
  const filed = transactions.flatMap(decodeBsonBatch).map((row) => ({ booking: { id: row._id, ...row }, filing: readFiling(row) }))
  return yearlyReport({ ...books, filed }, year, propertyId)
}

export const buildReport = (request: ReportRequest): SerializedJson<YearlyReport> => serializeJson(computeReport(request))

const buildEdition = (request: ReportFileRequest): Edition =>
  ({ report: computeReport(request), language: request.language, today: request.books.today })

export const buildReportCsv = (request: ReportFileRequest): ReportFile => {
  const edition = buildEdition(request)
  return { fileName: buildReportFileName(edition.report, edition.language, 'csv'), content: renderReportCsv(edition) }
}

export const buildReportPdf = async (request: ReportFileRequest): Promise<ReportFile> => {
  // PDFKit is imported on first use, because it is large and most threads never need it.
  const { renderReportPdf } = await import('../reports/reportPdf')
  const edition = buildEdition(request)
  return { fileName: buildReportFileName(edition.report, edition.language, 'pdf'), content: await renderReportPdf(edition) }
}
