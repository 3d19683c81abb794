import * as reports from '../controllers/reportController'
import { route } from './route'

export const reportRoutes = [
  route('getReport', reports.show),
  route('getReportPdf', reports.pdf),
  route('getReportCsv', reports.csv),
]
