import * as alerts from '../controllers/alertController'
import { route } from './route'

export const alertRoutes = [
  route('listAlerts', alerts.list),
  route('changeAlerts', alerts.changeAll),
  route('changeAlert', alerts.change),
]
