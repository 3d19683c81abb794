import * as accounts from '../controllers/accountController'
import { route } from './route'

export const accountRoutes = [
  route('listAccounts', accounts.list),
  route('changeAccount', accounts.change),
  route('deleteAccount', accounts.remove),
]
