import * as reports from '../controllers/reportController'
import { route } from './route'

export const reportRoutes = [
  route('getReport', reports.getReport),
  route('getReportPdf', reports.downloadPdf),
  route('getReportCsv', reports.downloadCsv),
]
