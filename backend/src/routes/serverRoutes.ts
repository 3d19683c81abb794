import * as server from '../controllers/serverController'
import { route } from './route'

export const serverRoutes = [
  route('health', server.health),
  route('serverInfo', server.info),
]
