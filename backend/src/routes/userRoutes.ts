import { exportData } from '../controllers/exportController'
import * as user from '../controllers/userController'
import { route } from './route'

export const userRoutes = [
  route('getUser', user.get),
  route('changeUser', user.change),
  route('deleteUser', user.remove),
  route('changePassword', user.changePassword),
  route('sendEmailCode', user.sendEmailCode),
  route('confirmEmail', user.confirmEmail),
  route('exportData', exportData),
]
