import { buildReportFileName } from '@mietfluss/core/report/naming'
import type { ReportBooks } from '@mietfluss/core/report/ReportBooks'
import { yearlyReport } from '@mietfluss/core/report/yearlyReport'
import type { Language, YearlyReport } from '@mietfluss/types'
import type { BlockContent } from '../models/TransactionBlock'
import type { Edition } from '../reports/content'
import { renderReportCsv } from '../reports/reportCsv'
import { buildReportFilter } from '../reports/reportFilter'
import { decodeMatches } from '../services/blocks/decodeMatches'
import { type SerializedJson, serializeJson } from '../utils/json'

export interface ReportRequest {
  books: Omit<ReportBooks, 'filed'>
  /** The result of `findBlocks` for `buildReportFilter`. */
  blocks: BlockContent[]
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

const computeReport = ({ books, blocks, year, propertyId }: ReportRequest): YearlyReport => {
  const filed = [...decodeMatches(blocks, buildReportFilter(year, propertyId))]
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
