import * as statements from '../controllers/statementController'
import { statementUpload } from '../middlewares/statementUpload'
import { route } from './route'

export const statementRoutes = [
  route('listImports', statements.list),
  route('importStatement', statements.upload, statementUpload),
  route('undoImport', statements.undo),
]
