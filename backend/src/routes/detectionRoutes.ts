import * as detections from '../controllers/detectionController'
import { route } from './route'

export const detectionRoutes = [
  route('listDetections', detections.list),
  route('acceptDetections', detections.acceptAll),
  route('changeDetection', detections.assign),
  route('acceptDetection', detections.accept),
  route('dismissDetection', detections.dismiss),
  route('restoreDetection', detections.restore),
  route('listProposals', detections.listProposals),
  route('acceptProposal', detections.acceptProposal),
  route('dismissProposal', detections.declineProposal),
]
