import * as properties from '../controllers/propertyController'
import { route } from './route'

export const propertyRoutes = [
  route('listProperties', properties.list),
  route('createProperty', properties.create),
  route('changeProperty', properties.change),
  route('deleteProperty', properties.remove),
  route('getCashFlow', properties.cashFlow),
  route('answerAddress', properties.answerAddress),
  route('listHomes', properties.listHomes),
  route('deleteHome', properties.removeHome),
]
