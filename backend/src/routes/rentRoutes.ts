import * as rent from '../controllers/rentController'
import { route } from './route'

export const rentRoutes = [
  route('getRentBoard', rent.board),
  route('changeRentPeriod', rent.change),
  route('listRentCandidates', rent.candidates),
  route('getLeaseAccount', rent.leaseAccount),
]
