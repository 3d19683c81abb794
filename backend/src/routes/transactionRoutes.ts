import * as transactions from '../controllers/transactionController'
import { route } from './route'

export const transactionRoutes = [
  route('listTransactions', transactions.list),
  route('createTransaction', transactions.create),
  route('getTransaction', transactions.get),
  route('changeTransaction', transactions.change),
  route('deleteTransaction', transactions.remove),
  route('listRules', transactions.listRules),
  route('deleteRule', transactions.removeRule),
]
