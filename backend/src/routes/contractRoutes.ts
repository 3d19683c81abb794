import * as contracts from '../controllers/contractController'
import { route } from './route'

export const contractRoutes = [
  route('listContracts', contracts.list),
  route('createContract', contracts.create),
  route('changeContract', contracts.change),
  route('deleteContract', contracts.remove),
]
